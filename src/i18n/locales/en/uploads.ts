export const uploads = {
  chooseFromLibrary: 'Choose from your photos',
  takePhoto: 'Take a photo',
  uploading: 'Sending {{name}}',
  retryUpload: '{{name}} was not sent. Retry',
  removeFile: 'Remove {{name}}',
  limitReached_one: 'There was room for only one photo.',
  limitReached_other: 'There was room for only {{count}} photos.',
  unreadableImage: 'A photo could not be opened. Try another one.',
  camera: {
    title: 'Camera',
    capture: 'Take the photo',
    flip: 'Switch camera',
    preview: 'The photo that you took',
    retake: 'Retake',
    confirm: 'Use photo',
    failed: 'The camera isn’t working. Choose from your photos instead.',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Kote Nou uses the camera only when you take a photo. You can allow it in your phone’s settings.',
  },
} as const;
