import { v4 as createUuid } from 'uuid';

import type { ImageFilesAdapter } from '../../device/images';
import type { Position } from '../../device/location';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import { StorageWriteError } from '../storage/StorageWriteError';
import { encodeWithinLimits, INCIDENT_PHOTO_LIMITS, SELFIE_LIMITS } from './compression';
import { removeExif, replaceExif } from './exif';

const LIMITS_BY_KIND = { selfie: SELFIE_LIMITS, incidentPhoto: INCIDENT_PHOTO_LIMITS };

export interface StoredPhoto {
  id: string;
  kind: keyof typeof LIMITS_BY_KIND;
  fileName: string;
  /** The path that the server gives the photo when it is uploaded. */
  url: string;
}

/** One user's compressed photos, in durable storage until they have been uploaded. */
export class PhotoFiles {
  constructor(
    private readonly imageFiles: ImageFilesAdapter,
    private readonly userId: string,
  ) {}

  /** Also deletes the temporary file at `sourceUri`. */
  saveSelfie(sourceUri: string, takenAt: Date, position: Position | null): Promise<StoredPhoto> {
    return this.savePhoto('selfie', sourceUri, base64 => replaceExif(base64, takenAt, position));
  }

  /** Also deletes the temporary file at `sourceUri`. */
  saveIncidentPhoto(sourceUri: string): Promise<StoredPhoto> {
    return this.savePhoto('incidentPhoto', sourceUri, removeExif);
  }

  async deletePhotos(photos: Pick<StoredPhoto, 'fileName'>[]): Promise<void> {
    await Promise.all(
      photos.map(photo => ignoreFailure(this.imageFiles.deleteFile(photo.fileName))),
    );
  }

  /** Deletes the photos of captures that were interrupted before anything referred to them. */
  deleteOrphanedPhotos(kind: StoredPhoto['kind'], referencedPhotos: StoredPhoto[]): Promise<void> {
    return this.deleteFiles(this.getFilePrefix(kind), referencedPhotos);
  }

  /** Also deletes the user's cached images. */
  deleteAllFiles(retainedPhotos: StoredPhoto[] = []): Promise<void> {
    return this.deleteFiles(`${this.userId}-`, retainedPhotos);
  }

  async findFileUri(photoId: string): Promise<string | null> {
    return (
      (await this.imageFiles.getFileUri(this.getFileName('selfie', photoId))) ??
      this.imageFiles.getFileUri(this.getFileName('incidentPhoto', photoId))
    );
  }

  /** Returns the body of `POST /media`, or null when the photo's file no longer exists. */
  async buildFormData(photo: StoredPhoto): Promise<FormData | null> {
    if ((await this.imageFiles.getFileUri(photo.fileName)) === null) {
      return null;
    }
    const formData = new FormData();
    formData.append('id', photo.id);
    formData.append('kind', photo.kind);
    await this.imageFiles.appendFilePart(formData, 'file', photo.fileName);
    return formData;
  }

  private async savePhoto(
    kind: StoredPhoto['kind'],
    sourceUri: string,
    setMetadata: (jpegBase64: string) => string,
  ): Promise<StoredPhoto> {
    const base64 = await encodeWithinLimits(
      async options => setMetadata(await this.imageFiles.encodeJpeg(sourceUri, options)),
      LIMITS_BY_KIND[kind],
    ).finally(() => ignoreFailure(this.imageFiles.deleteTemporaryFile(sourceUri)));

    const id = createUuid();
    const photo = { id, kind, fileName: this.getFileName(kind, id), url: `/media/${id}` };
    try {
      await this.imageFiles.writeFile(photo.fileName, base64);
    } catch (error) {
      await this.deletePhotos([photo]);
      throw new StorageWriteError(`file ${photo.fileName}`, error);
    }
    return photo;
  }

  private async deleteFiles(prefix: string, retainedPhotos: StoredPhoto[]): Promise<void> {
    const retainedFileNames = new Set(retainedPhotos.map(photo => photo.fileName));
    const fileNames = (await this.imageFiles.listFileNames()).filter(
      fileName => fileName.startsWith(prefix) && !retainedFileNames.has(fileName),
    );
    await this.deletePhotos(fileNames.map(fileName => ({ fileName })));
  }

  private getFilePrefix(kind: StoredPhoto['kind']): string {
    return `${this.userId}-${kind}-`;
  }

  private getFileName(kind: StoredPhoto['kind'], photoId: string): string {
    return `${this.getFilePrefix(kind)}${photoId}.jpg`;
  }
}
