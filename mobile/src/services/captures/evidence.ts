import type { FixFields, Snapshot } from '@beatline/api-client';
import { max } from 'date-fns/max';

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

/** Keeps a capture from preceding the ones that it follows, after the clock has been set back. */
export function clampCaptureTime(at: string, precedingTimes: (string | undefined)[]): string {
  return max([at, ...precedingTimes.filter(time => time !== undefined)]).toISOString();
}
