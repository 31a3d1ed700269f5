import type { PhotoLibraryAdapter } from '@beatline/mobile/src/device/images';

export class FakePhotoLibraryAdapter implements PhotoLibraryAdapter {
  /** The photos that the user selects. An empty array cancels the picker. */
  selectedUris = ['file:///temporary/library-1.jpg'];

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.selectedUris.slice(0, maxCount);
  }
}
