jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn((uri: string) => ({
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async (options: { format: string }) => ({
          uri: `${uri}.${options.format}`,
          width: 1600,
          height: 1200,
        }),
      }),
    })),
  },
}));

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: {
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
    CameraView: function FakeCameraView({
      ref,
      onCameraReady,
    }: {
      ref: unknown;
      onCameraReady: () => void;
    }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///camera/1' }),
      }));
      useEffect(onCameraReady, [onCameraReady]);
      return null;
    },
  };
});
