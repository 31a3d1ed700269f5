import type {
  CameraAdapter,
  PhotoCameraProps,
  QrScannerProps,
} from '@beatline/mobile/src/device/images';
import { QRCodeSVG } from 'qrcode.react';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import styles from './camera.module.css';
import { getSceneUrl, PORTRAIT_URL, renderJpegDataUrl } from './photos';

/** Long enough to see the code before the scanner reports it. */
const SCAN_INTERVAL_MS = 900;

export interface QrCode {
  content: string;
  label: string;
}

type QrCodeStore = StoreApi<{ qrCode: QrCode | null }>;

let scenePhotoCount = 0;

function FakePhotoCamera({ ref, facing, onReady }: PhotoCameraProps): ReactElement {
  const [sceneIndex] = useState(scenePhotoCount);
  const imageUrl = facing === 'front' ? PORTRAIT_URL : getSceneUrl(sceneIndex);

  function takePhoto(): Promise<string> {
    if (facing === 'back') {
      scenePhotoCount += 1;
    }
    return renderJpegDataUrl(imageUrl);
  }

  useImperativeHandle(ref, () => ({ takePhoto }));
  return <img className={styles.viewfinder} src={imageUrl} alt="" onLoad={() => onReady()} />;
}

function FakeQrScanner(props: QrScannerProps & { qrCodeStore: QrCodeStore }): ReactElement {
  const { qrCode } = useStore(props.qrCodeStore);
  const content = qrCode?.content;
  const reportScan = useEffectEvent(props.onScan);

  useEffect(() => {
    if (content === undefined) {
      return;
    }
    const timer = setInterval(() => reportScan(content), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [content]);

  return (
    <div className={styles.wall} data-torch={props.isTorchOn} aria-hidden>
      {qrCode && (
        <div className={styles.sign} data-label={qrCode.label}>
          <QRCodeSVG value={qrCode.content} size={132} level="M" fgColor="#0f172a" />
        </div>
      )}
    </div>
  );
}

/** Shows a drawn portrait, a drawn site scene, or a wall with the code in `qrCodeStore`. */
export class FakeBrowserCameraAdapter implements CameraAdapter {
  readonly PhotoCamera = FakePhotoCamera;
  readonly QrScanner: CameraAdapter['QrScanner'];

  constructor(qrCodeStore: QrCodeStore) {
    this.QrScanner = props => <FakeQrScanner {...props} qrCodeStore={qrCodeStore} />;
  }
}
