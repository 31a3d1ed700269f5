import type { ImageFilesAdapter, JpegEncodingOptions } from '@beatline/mobile/src/device/images';
import * as indexedDb from 'idb-keyval';

import { fetchImage } from '../fetchImage';
import { renderJpegDataUrl } from './photos';

const JPEG_DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** Persists files in IndexedDB and encodes images with a canvas. */
export class FakeBrowserImageFilesAdapter implements ImageFilesAdapter {
  private readonly store: indexedDb.UseStore;
  private readonly isFull: () => boolean;
  private readonly objectUrlsByFileName = new Map<string, string>();

  constructor(databaseName: string, isFull: () => boolean) {
    this.store = indexedDb.createStore(databaseName, 'files');
    this.isFull = isFull;
  }

  async encodeJpeg(sourceUri: string, options: JpegEncodingOptions): Promise<string> {
    const dataUrl = await renderJpegDataUrl(sourceUri, options);
    return dataUrl.slice(JPEG_DATA_URL_PREFIX.length);
  }

  async deleteTemporaryFile(): Promise<void> {
    // The stand-in camera and photo library return data URLs, which occupy no storage.
  }

  async writeFile(fileName: string, base64: string): Promise<void> {
    await this.storeImage(fileName, await fetchImage(JPEG_DATA_URL_PREFIX + base64));
  }

  async deleteFile(fileName: string): Promise<void> {
    await indexedDb.del(fileName, this.store);
    this.revokeObjectUrl(fileName);
  }

  listFileNames(): Promise<string[]> {
    return indexedDb.keys<string>(this.store);
  }

  async getFileUri(fileName: string): Promise<string | null> {
    const image = await indexedDb.get<Blob>(fileName, this.store);
    if (image === undefined) {
      return null;
    }
    const objectUrl = this.objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(image);
    this.objectUrlsByFileName.set(fileName, objectUrl);
    return objectUrl;
  }

  async downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<void> {
    await this.storeImage(fileName, await fetchImage(url, headers));
  }

  async appendFilePart(formData: FormData, fieldName: string, fileName: string): Promise<void> {
    const image = await indexedDb.get<Blob>(fileName, this.store);
    if (image === undefined) {
      throw new Error(`File ${fileName} does not exist`);
    }
    formData.append(fieldName, image, fileName);
  }

  private async storeImage(fileName: string, image: Blob): Promise<void> {
    if (this.isFull()) {
      throw new Error(`Cannot write file ${fileName}: storage is full`);
    }
    await indexedDb.set(fileName, image, this.store);
    this.revokeObjectUrl(fileName);
  }

  private revokeObjectUrl(fileName: string): void {
    const objectUrl = this.objectUrlsByFileName.get(fileName);
    if (objectUrl !== undefined) {
      URL.revokeObjectURL(objectUrl);
      this.objectUrlsByFileName.delete(fileName);
    }
  }
}
