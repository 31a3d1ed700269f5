import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { FakeBatteryAdapter } from '@beatline/dev/adapters/FakeBatteryAdapter';
import { FakeConnectivityAdapter } from '@beatline/dev/adapters/FakeConnectivityAdapter';
import { FakeImageFilesAdapter } from '@beatline/dev/adapters/FakeImageFilesAdapter';
import { FakeKeyValueStorage } from '@beatline/dev/adapters/FakeKeyValueStorage';
import { FakeLocationAdapter } from '@beatline/dev/adapters/FakeLocationAdapter';
import { FakeNotificationsAdapter } from '@beatline/dev/adapters/FakeNotificationsAdapter';
import { FakePermissionsAdapter } from '@beatline/dev/adapters/FakePermissionsAdapter';
import { FakePhotoLibraryAdapter } from '@beatline/dev/adapters/FakePhotoLibraryAdapter';
import { FakeSecureStorage } from '@beatline/dev/adapters/FakeSecureStorage';
import { POSITIONS, type Position } from '@beatline/dev/demo';
import type { SelfieEvidence } from '@beatline/mobile/src/services/captures/evidence';
import {
  createServices,
  stopServices,
  type Services,
} from '@beatline/mobile/src/services/createServices';
import type { UserSession } from '@beatline/mobile/src/services/session/UserSession';
import { onTestFinished } from 'vitest';

import { FakePushGateway } from '../../dev/FakePushGateway';
import type { Credentials } from '../support/company';

const PHOTO_URI = 'file:///temporary/photo.jpg';

/** The phone app's services under Node, without screens, for work that needs many captures. */
export class HeadlessPhone {
  readonly adapters = {
    battery: new FakeBatteryAdapter(),
    camera: { PhotoCamera: (): null => null, QrScanner: (): null => null },
    connectivity: new FakeConnectivityAdapter(),
    imageFiles: new FakeImageFilesAdapter(),
    keyValueStorage: new FakeKeyValueStorage(),
    location: new FakeLocationAdapter(),
    map: { MapView: (): null => null },
    notifications: new FakeNotificationsAdapter(),
    permissions: new FakePermissionsAdapter(),
    photoLibrary: new FakePhotoLibraryAdapter(),
    pushGateway: new FakePushGateway(),
    secureStorage: new FakeSecureStorage(),
  };
  services: Services;

  constructor(serverUrl: string) {
    this.services = createServices(this.adapters, serverUrl);
  }

  get session(): UserSession {
    const { session } = this.services.auth.state;
    assert(session, 'No user is signed in');
    return session;
  }

  async restartApp(): Promise<void> {
    stopServices(this.services);
    this.services = createServices(this.adapters, this.services.serverUrl);
    await this.services.auth.restoreSession();
  }

  async takeSelfie({ lat, lng }: Position): Promise<SelfieEvidence> {
    const snapshot = this.session.snapshot.current;
    assert(snapshot, 'The first snapshot has not been downloaded');
    const takenAt = new Date();
    const fix = {
      lat,
      lng,
      accuracyM: 8,
      timestampMs: takenAt.getTime(),
      speed: null,
      mocked: false,
    };
    const photo = await this.session.photos.saveSelfie(PHOTO_URI, takenAt, fix);
    return { snapshot, fix, selfie: { photo, at: takenAt.toISOString() } };
  }

  async reportIncident(title: string, photoCount = 0): Promise<void> {
    const photos = await Promise.all(
      Array.from({ length: photoCount }, () => this.session.photos.saveIncidentPhoto(PHOTO_URI)),
    );
    await this.session.outbox.enqueueCapture(
      {
        kind: 'incident',
        payload: {
          id: randomUUID(),
          title,
          description: '',
          category: 'security',
          severity: 'low',
          photoUrls: photos.map(photo => photo.url),
          createdAt: new Date().toISOString(),
          ...POSITIONS.gate,
        },
      },
      { photos },
    );
  }
}

/** Resolves once the first snapshot has been downloaded. The app stops when the test ends. */
export async function createSignedInPhone(
  serverUrl: string,
  { companyCode, employeeId, password }: Credentials,
): Promise<HeadlessPhone> {
  const phone = new HeadlessPhone(serverUrl);
  onTestFinished(() => stopServices(phone.services));
  await phone.services.device.checkPermissions();
  await phone.services.auth.signIn({ companyCode, employeeId, password });
  await phone.session.refreshData();
  return phone;
}
