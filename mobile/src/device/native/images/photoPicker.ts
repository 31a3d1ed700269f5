import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';

export function buildPickerOptions(maxCount: number): ImageLibraryOptions {
  // The picker reads a selectionLimit of 0 as unlimited.
  if (maxCount < 1) {
    throw new RangeError(`maxCount must be at least 1, got ${maxCount}`);
  }
  // With the default quality of 1, iOS returns HEIC data in a file named .jpg.
  return { mediaType: 'photo', selectionLimit: maxCount, quality: 0.9 };
}

export function getPickedUris(response: ImagePickerResponse, maxCount: number): string[] {
  if (response.errorCode) {
    throw new Error(`Photo picker failed with code ${response.errorCode}`, {
      cause: response.errorMessage,
    });
  }
  const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []);
  // Android's document picker, used where the photo picker is missing, ignores selectionLimit.
  return uris.slice(0, maxCount);
}
