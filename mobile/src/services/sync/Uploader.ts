import {
  createAccountRequest,
  createAttendance,
  createCheckpointVisit,
  createComment,
  createIncident,
  createLocationPoints,
  endPatrol,
  resolveIssue,
  startPatrol,
  uploadMedia,
} from '@beatline/api-client';
import type { Client } from '@beatline/api-client/client';

import { UnexpectedResponseError } from '../api/errors';
import type { Upload } from '../outbox/Outbox';
import type { PhotoFiles, StoredPhoto } from '../photos/PhotoFiles';

const SOS_TIMEOUT_MS = 10_000;
/** Allows a 2 MB photo at about 55 kbit/s. */
const PHOTO_TIMEOUT_MS = 300_000;

function sendRecord(
  client: Client,
  upload: Upload,
  signal?: AbortSignal,
): Promise<{ data: object }> {
  const options = { client, signal };
  switch (upload.kind) {
    case 'locationBatch':
      return createLocationPoints({ ...options, body: { points: upload.points } });
    case 'checkIn':
    case 'checkOut':
      return createAttendance({ ...options, body: upload.payload });
    case 'patrolStart':
      return startPatrol({ ...options, body: upload.payload });
    case 'patrolEnd':
      return endPatrol({ ...options, path: { id: upload.patrol.id }, body: upload.payload });
    case 'visit':
      return createCheckpointVisit({ ...options, body: upload.payload });
    case 'incident':
      return createIncident({ ...options, body: upload.payload });
    case 'sos':
      return createIncident({ ...options, body: upload.payload, timeout: SOS_TIMEOUT_MS });
    case 'comment':
      return createComment({ ...options, body: upload.payload });
    case 'issueResolution':
      return resolveIssue({ ...options, path: { id: upload.issueId }, body: upload.payload });
    case 'accountRequest':
      return createAccountRequest({ ...options, body: upload.payload });
  }
}

function requireField(responseBody: object, fieldName: string): void {
  if (!(fieldName in responseBody)) {
    throw new UnexpectedResponseError(`the field ${fieldName}`);
  }
}

/** Turns outbox entries into API requests. */
export class Uploader {
  private readonly uploadedPhotoIds = new Set<string>();

  constructor(
    private readonly client: Client,
    private readonly photos: PhotoFiles,
  ) {}

  /** Sends the photos and then the record. Resolves only on the API's acknowledgement. */
  async sendUpload(upload: Upload, signal?: AbortSignal): Promise<void> {
    const isBatch = upload.kind === 'locationBatch';
    for (const photo of isBatch ? [] : upload.photos) {
      await this.sendPhoto(photo, signal);
    }
    const { data } = await sendRecord(this.client, upload, signal);
    requireField(data, isBatch ? 'storedCount' : 'id');
  }

  private async sendPhoto(photo: StoredPhoto, signal?: AbortSignal): Promise<void> {
    if (this.uploadedPhotoIds.has(photo.id)) {
      return;
    }
    const formData = await this.photos.buildFormData(photo);
    // Without the file, the server rejects the record unless an earlier attempt delivered the photo.
    if (formData === null) {
      return;
    }
    const { data } = await uploadMedia({
      client: this.client,
      // The generated serialiser needs a Blob, but React Native streams a file part from its URI.
      body: { id: photo.id, kind: photo.kind, file: new Blob() },
      bodySerializer: () => formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: PHOTO_TIMEOUT_MS,
      signal,
    });
    requireField(data, 'url');
    this.uploadedPhotoIds.add(photo.id);
  }
}
