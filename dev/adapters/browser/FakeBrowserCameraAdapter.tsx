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

function FakeUnavailableCamera({ onError }: Pick<PhotoCameraProps, 'onError'>): null {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    reportError(new Error('The camera is in use by another process'));
  }, []);
  return null;
}

/** Shows a drawn portrait, a drawn site scene, or a wall with the code in `qrCodeStore`. */
export class FakeBrowserCameraAdapter implements CameraAdapter {
  readonly PhotoCamera: CameraAdapter['PhotoCamera'];
  readonly QrScanner: CameraAdapter['QrScanner'];

  constructor(qrCodeStore: QrCodeStore, isInUse: () => boolean) {
    this.PhotoCamera = props =>
      isInUse() ? <FakeUnavailableCamera {...props} /> : <FakePhotoCamera {...props} />;
    this.QrScanner = props =>
      isInUse() ? (
        <FakeUnavailableCamera {...props} />
      ) : (
        <FakeQrScanner {...props} qrCodeStore={qrCodeStore} />
      );
  }
}
