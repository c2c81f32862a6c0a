import { Camera, type CameraType } from 'expo-camera';
import { create } from 'zustand';

export type CaptureResult =
  { outcome: 'captured'; uri: string } | { outcome: 'library_requested' } | { outcome: 'canceled' };

interface CameraState {
  request: { facing: CameraType; resolve: (result: CaptureResult) => void } | null;
  isPermissionGranted: boolean;
}

export const useCameraStore = create<CameraState>(() => ({
  request: null,
  isPermissionGranted: false,
}));

/** Opens `CameraHost`, which shows the viewfinder or explains the denied permission. */
export async function requestCapture(facing: CameraType): Promise<CaptureResult> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return new Promise((resolve) =>
    useCameraStore.setState({ request: { facing, resolve }, isPermissionGranted: granted }),
  );
}

export async function refreshCameraPermission(): Promise<void> {
  const { granted } = await Camera.getCameraPermissionsAsync();
  useCameraStore.setState({ isPermissionGranted: granted });
}

export function resolveCapture(result: CaptureResult): void {
  useCameraStore.getState().request?.resolve(result);
  useCameraStore.setState({ request: null });
}

export function cancelCapture(): void {
  resolveCapture({ outcome: 'canceled' });
}
