import type { PhotoLibraryAdapter } from '@beatline/mobile/src/device/images';

import { getSceneUrl, renderJpegDataUrl } from './photos';

/** Picks one drawn scene on each call, without showing a picker. */
export class FakeBrowserPhotoLibraryAdapter implements PhotoLibraryAdapter {
  private pickCount = 0;

  async pickPhotos(): Promise<string[]> {
    this.pickCount += 1;
    return [await renderJpegDataUrl(getSceneUrl(this.pickCount))];
  }
}
