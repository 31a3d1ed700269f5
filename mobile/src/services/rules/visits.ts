import type { InvalidReason, SnapshotCheckpoint, VisitMethod } from '@beatline/api-client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { isAccurate, type Fix } from './fixes';
import { evaluateGeofence } from './geofence';

export interface VisitEvidence {
  method: VisitMethod;
  qrToken: string | null;
  fix: Fix | null;
  hasSelfie: boolean;
}

export function hashQrToken(qrToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(qrToken)));
}

/** Returns why the server will store the visit as invalid, or null when it is valid. */
export function findInvalidReason(
  checkpoint: SnapshotCheckpoint,
  { method, qrToken, fix, hasSelfie }: VisitEvidence,
): InvalidReason | null {
  if (method === 'gps' && checkpoint.verificationMode !== 'qrOrGps') {
    return 'qr_required';
  }
  if (method === 'qr' && (qrToken === null || hashQrToken(qrToken) !== checkpoint.qrTokenHash)) {
    return 'token_mismatch';
  }
  if (checkpoint.verificationMode !== 'qrOnly') {
    if (fix === null || !isAccurate(fix)) {
      return 'poor_accuracy';
    }
    if (!evaluateGeofence({ center: checkpoint, radiusM: checkpoint.radiusM }, fix).isInside) {
      return 'outside_radius';
    }
  }
  return checkpoint.selfieRequired && !hasSelfie ? 'selfie_required' : null;
}
