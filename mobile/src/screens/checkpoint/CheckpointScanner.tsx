import { useRef, useState, type ReactElement } from 'react';

import { CameraLayout } from '../../components/capture/CameraLayout';
import { ScannerView } from '../../components/capture/CameraViews';
import { PermissionButtons } from '../../components/capture/PermissionButtons';
import { useCamera } from '../../components/capture/useCamera';
import { Banner, BottomPanel, Button, ButtonRow, ErrorBanner } from '../../components/common';
import { usePermission } from '../../hooks/useStores';
import type { RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import type { Fix } from '../../services/rules/fixes';
import { CheckpointSummary } from './CheckpointSummary';
import type { VisitNotice } from './visitNotices';

/** The camera reports a code on every frame. */
const RESCAN_INTERVAL_MS = 1000;

interface CheckpointScannerProps {
  checkpoint: RouteCheckpoint;
  fix: Fix | null;
  notice: VisitNotice | null;
  error: unknown;
  onScan(content: string): void;
  onVerify(): void;
}

function getPrompt(isScanning: boolean, isVerifyOffered: boolean): string {
  if (isVerifyOffered) {
    return isScanning ? 'Scan its QR code, or verify by GPS.' : 'You can still verify by GPS.';
  }
  return isScanning ? 'Point the camera at its QR code.' : 'You need the camera for its QR code.';
}

export function CheckpointScanner({
  checkpoint,
  fix,
  notice,
  error,
  onScan,
  onVerify,
}: CheckpointScannerProps): ReactElement {
  const camera = useCamera();
  const isLocationGranted = usePermission('location') === 'granted';
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastScanRef = useRef({ content: '', timestampMs: 0 });
  const isScanning = camera.status !== 'denied' && camera.status !== 'failed';
  const isVerifyOffered = checkpoint.verificationMode === 'qrOrGps' && isLocationGranted;

  function handleScan(content: string): void {
    const lastScan = lastScanRef.current;
    if (content !== lastScan.content || Date.now() - lastScan.timestampMs >= RESCAN_INTERVAL_MS) {
      lastScanRef.current = { content, timestampMs: Date.now() };
      onScan(content);
    }
  }

  return (
    <CameraLayout
      title="Checkpoint"
      preview={<ScannerView camera={camera} isTorchOn={isTorchOn} onScan={handleScan} />}
    >
      <BottomPanel
        footer={
          <>
            {(!isLocationGranted || camera.status === 'denied') && (
              <PermissionButtons
                name={isLocationGranted ? 'camera' : 'location'}
                isSecondary={isVerifyOffered}
              />
            )}
            <ButtonRow>
              {isScanning && (
                <Button
                  variant="secondary"
                  icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
                  label={isTorchOn ? 'Torch off' : 'Torch on'}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
              {isVerifyOffered && <Button icon="my-location" label="Verify" onPress={onVerify} />}
            </ButtonRow>
          </>
        }
      >
        {error ? (
          <ErrorBanner error={error} />
        ) : (
          notice && <Banner icon="error-outline" {...notice} />
        )}
        <CheckpointSummary
          checkpoint={checkpoint}
          fix={fix}
          prompt={getPrompt(isScanning, isVerifyOffered)}
        />
      </BottomPanel>
    </CameraLayout>
  );
}
