import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerProps } from '../../images';

// The output is recreated whenever the identity of this array changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Decodes with ML Kit's bundled model. AndroidManifest.xml removes its metrics transport. */
export function useQrCodeOutput({
  onScan,
  onError,
}: Pick<QrScannerProps, 'onScan' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    onError,
  });
}
