import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '../../images';

// The output is recreated whenever the identity of this array changes.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes with AVFoundation, so ML Kit is not linked on iOS. */
export function useQrCodeOutput({ onScan }: Pick<QrScannerProps, 'onScan'>): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
