import type { FixFields, Snapshot } from '@beatline/api-client';

import type { DeviceFix } from '../../device/location';
import type { StoredPhoto } from '../photos/PhotoFiles';

export interface Selfie {
  photo: StoredPhoto;
  /** The moment of the shutter, which is also the time of the capture. */
  at: string;
}

export interface SelfieEvidence {
  selfie: Selfie;
  fix: DeviceFix;
  /** The configuration that the phone validated the capture against. */
  snapshot: Snapshot;
}

export function buildFixFields({ lat, lng, accuracyM, mocked }: DeviceFix): FixFields {
  return { lat, lng, accuracyM, mocked };
}
