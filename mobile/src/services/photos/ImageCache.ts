import type { ImageFilesAdapter } from '../../device/images';
import type { Account } from '../session/Account';

const MAX_FILE_COUNT = 200;

function getMediaId(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

/** Downloads one user's protected images once and keeps them for offline use. */
export class ImageCache {
  private readonly pendingUris = new Map<string, Promise<string>>();
  private readonly filePrefix: string;

  constructor(
    private readonly imageFiles: ImageFilesAdapter,
    private readonly account: Account,
  ) {
    this.filePrefix = `${account.userId}-cache-`;
  }

  /** Returns a URI for `<Image>`. `url` is a media path, `/media/{id}`. */
  getImageUri(url: string): Promise<string> {
    const pendingUri =
      this.pendingUris.get(url) ?? this.loadImage(url).finally(() => this.pendingUris.delete(url));
    this.pendingUris.set(url, pendingUri);
    return pendingUri;
  }

  /** Once the cache exceeds `MAX_FILE_COUNT`, deletes all images except `retainedUrls`. */
  async evictImages(retainedUrls: string[]): Promise<void> {
    if ((await this.listFileNames()).length > MAX_FILE_COUNT) {
      await this.deleteImages(retainedUrls);
    }
  }

  async deleteImages(retainedUrls: string[] = []): Promise<void> {
    const retainedFileNames = retainedUrls.map(url => this.getFileName(url));
    const fileNames = (await this.listFileNames()).filter(
      fileName => !retainedFileNames.includes(fileName),
    );
    await Promise.all(fileNames.map(fileName => this.imageFiles.deleteFile(fileName)));
  }

  private async loadImage(url: string): Promise<string> {
    const { photos, serverUrl, token } = this.account;
    const fileName = this.getFileName(url);
    const storedUri =
      (await this.imageFiles.getFileUri(fileName)) ?? (await photos.findFileUri(getMediaId(url)));
    if (storedUri !== null) {
      return storedUri;
    }
    await this.imageFiles.downloadFile(
      serverUrl + url,
      { Authorization: `Bearer ${token}` },
      fileName,
    );
    const downloadedUri = await this.imageFiles.getFileUri(fileName);
    if (downloadedUri === null) {
      throw new Error(`File ${fileName} does not exist after downloading ${url}`);
    }
    return downloadedUri;
  }

  private async listFileNames(): Promise<string[]> {
    return (await this.imageFiles.listFileNames()).filter(fileName =>
      fileName.startsWith(this.filePrefix),
    );
  }

  /** Image decoders read the format from the content, so a PNG may have this extension too. */
  private getFileName(url: string): string {
    return `${this.filePrefix}${getMediaId(url)}.jpg`;
  }
}
