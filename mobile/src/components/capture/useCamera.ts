import { useRef, useState, type RefObject } from 'react';

import type { PhotoCameraHandle } from '../../device/images';
import { usePermission } from '../../hooks/useStores';

export interface CameraState {
  status: 'denied' | 'starting' | 'ready' | 'failed';
  handleRef: RefObject<PhotoCameraHandle | null>;
  setStatus(status: 'starting' | 'ready' | 'failed'): void;
  /** Returns the URI of a temporary file. Requires the status `ready`. */
  takePhoto(): Promise<string>;
}

/** Holds the state of a `PhotoView` or a `ScannerView`. */
export function useCamera(): CameraState {
  const isPermitted = usePermission('camera') === 'granted';
  const handleRef = useRef<PhotoCameraHandle>(null);
  const [status, setStatus] = useState<CameraState['status']>('starting');

  async function takePhoto(): Promise<string> {
    if (handleRef.current === null) {
      throw new Error('takePhoto requires a mounted PhotoView');
    }
    return handleRef.current.takePhoto();
  }

  return { status: isPermitted ? status : 'denied', handleRef, setStatus, takePhoto };
}
