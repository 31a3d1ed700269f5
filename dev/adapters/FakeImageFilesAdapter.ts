import { Buffer } from 'node:buffer';

import type { ImageFilesAdapter } from '@beatline/mobile/src/device/images';

import { fetchImage } from './fetchImage';

/** A valid 8 x 8 px JPEG, which the EXIF writer and the server both accept. */
export const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1' +
  'tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSk' +
  'pKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xA' +
  'AUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAgP/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oA' +
  'DAMBAAIRAxEAPwCYCgP/2Q==';

/** In-memory files for tests under Node. */
export class FakeImageFilesAdapter implements ImageFilesAdapter {
  /** Base64 content by file name. */
  readonly files = new Map<string, string>();
  readonly deletedTemporaryUris: string[] = [];
  /** The result of every `encodeJpeg` call. */
  encodedJpegBase64 = SAMPLE_JPEG_BASE64;
  /** While true, `writeFile` and `downloadFile` reject. */
  isFull = false;

  encodeJpeg: ImageFilesAdapter['encodeJpeg'] = async () => this.encodedJpegBase64;

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.deletedTemporaryUris.push(uri);
  }

  async writeFile(fileName: string, base64: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`Cannot write file ${fileName}: storage is full`);
    }
    this.files.set(fileName, base64);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async getFileUri(fileName: string): Promise<string | null> {
    return this.files.has(fileName) ? `file:///documents/${fileName}` : null;
  }

  async downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<void> {
    const image = await fetchImage(url, headers);
    await this.writeFile(fileName, Buffer.from(await image.arrayBuffer()).toString('base64'));
  }

  async appendFilePart(formData: FormData, fieldName: string, fileName: string): Promise<void> {
    const base64 = this.files.get(fileName);
    if (base64 === undefined) {
      throw new Error(`File ${fileName} does not exist`);
    }
    const image = new Blob([Buffer.from(base64, 'base64')], { type: 'image/jpeg' });
    formData.append(fieldName, image, fileName);
  }
}
