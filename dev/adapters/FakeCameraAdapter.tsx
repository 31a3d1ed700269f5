import type {
  CameraAdapter,
  PhotoCameraProps,
  QrScannerProps,
} from '@beatline/mobile/src/device/images';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

type QrCodeStore = StoreApi<{ content: string | null }>;

function FakePhotoCamera({ ref, facing, onReady }: PhotoCameraProps): ReactElement {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => `file:///temporary/${facing}.jpg` }));
  return <View testID={`${facing}-camera`} />;
}

function FakeQrScanner(props: QrScannerProps & { qrCodeStore: QrCodeStore }): ReactElement {
  const { content } = useStore(props.qrCodeStore);
  const reportScan = useEffectEvent(props.onScan);
  useEffect(() => {
    if (content !== null) {
      reportScan(content);
    }
  }, [content]);
  return <View testID="qr-scanner">{props.isTorchOn && <View testID="torch" />}</View>;
}

/** Draws nothing. Tests find its views by `front-camera`, `back-camera`, `qr-scanner`, `torch`. */
export class FakeCameraAdapter implements CameraAdapter {
  private readonly qrCodeStore: QrCodeStore = createStore<{ content: string | null }>(() => ({
    content: null,
  }));

  PhotoCamera = FakePhotoCamera;

  QrScanner = (props: QrScannerProps): ReactElement => (
    <FakeQrScanner {...props} qrCodeStore={this.qrCodeStore} />
  );

  /** Puts a QR code with `content` in view of the scanner, or removes it when null. */
  setQrCodeInView(content: string | null): void {
    this.qrCodeStore.setState({ content });
  }
}
