export { uploadFile } from './api/uploadFile';
export { CameraHost } from './components/CameraHost';
export { UploadProgress } from './components/UploadProgress';
export { UploadThumbnail } from './components/UploadThumbnail';
export { useImageUploads, type ImageUpload, type ImageUploads } from './hooks/useImageUploads';
export { pickImages } from './pickImages';
export { resizeImage } from './resizeImage';
export type { LocalFile, LocalImage, StoredImage, Upload } from './types';
