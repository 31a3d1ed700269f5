import type { CameraOutput } from 'react-native-vision-camera';

import type { QrScannerProps } from '../../images';

/** Returns a camera output that decodes QR codes. Metro selects the platform's implementation. */
export function useQrCodeOutput(handlers: Pick<QrScannerProps, 'onScan' | 'onError'>): CameraOutput;
