import type { ComponentType, Ref } from 'react';

export interface PhotoCameraHandle {
  /** Returns the URI of a temporary, unmirrored JPEG file. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  facing: 'front' | 'back';
  onReady(): void;
  onError(error: Error): void;
}

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan(content: string): void;
  onError(error: Error): void;
}

/** Both components fill their parent view. */
export interface CameraAdapter {
  PhotoCamera: ComponentType<PhotoCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
}

export interface PhotoLibraryAdapter {
  /** Returns the URIs of temporary copies, or an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface JpegEncodingOptions {
  maxDimensionPx: number;
  /** From 0 to 1. */
  quality: number;
}

/**
 * Image files in durable storage. Files are addressed by relative name, because the absolute path
 * of the iOS container changes when the app is updated.
 */
export interface ImageFilesAdapter {
  /** Returns the image at `sourceUri` as an upright JPEG, in base64. */
  encodeJpeg(sourceUri: string, options: JpegEncodingOptions): Promise<string>;
  /** Deletes a file that the camera or the photo library returned. */
  deleteTemporaryFile(uri: string): Promise<void>;
  writeFile(fileName: string, base64: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns a URI for `<Image>`, or null when the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Stores the response body as `fileName`. Rejects, and stores nothing, unless it is an image. */
  downloadFile(url: string, headers: Record<string, string>, fileName: string): Promise<void>;
  /** Appends the stored JPEG file to `formData` as the multipart field `fieldName`. */
  appendFilePart(formData: FormData, fieldName: string, fileName: string): Promise<void>;
}
