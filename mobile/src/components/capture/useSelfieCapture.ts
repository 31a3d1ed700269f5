import { useEffect, useRef, useState } from 'react';

import type { Position } from '../../device/location';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import type { Selfie } from '../../services/captures/evidence';
import { useCamera, type CameraState } from './useCamera';

/** Lets auto-exposure adapt to the white screen. */
const SCREEN_FLASH_LEAD_MS = 350;
/** Bounds how far a capture can be backdated by leaving its selfie unconfirmed. */
const REVIEW_TIMEOUT_MS = 2 * 60_000;

export interface SelfieContext {
  fix: Position | null;
}

export interface SelfieCaptureOptions<Context extends SelfieContext> {
  /** What the capture needs besides the selfie, or null while it is blocked. Read at the shutter. */
  context: Context | null;
  /** If set, the user reviews the selfie and submits it with a button that has this label. */
  confirmLabel?: string;
  /** Must reject unless the capture is durable. */
  onSubmit(selfie: Selfie, context: Context): Promise<void>;
}

interface SelfieCaptureState {
  camera: CameraState;
  isFlashOn: boolean;
  /** The selfie that awaits confirmation, or another attempt after a failure. */
  pendingSelfie: Selfie | null;
  /** Takes a selfie, or submits `pendingSelfie`. */
  primaryAction: AsyncAction<[]>;
  discardSelfie(): void;
}

export function useSelfieCapture<Context extends SelfieContext>({
  context,
  confirmLabel,
  onSubmit,
}: SelfieCaptureOptions<Context>): SelfieCaptureState {
  const { photos } = useSession();
  const camera = useCamera();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [draft, setDraft] = useState<{ selfie: Selfie; context: Context } | null>(null);
  // While true, the photo file belongs to the outbox.
  const isSubmittedRef = useRef(false);

  useEffect(() => {
    if (draft === null) {
      return undefined;
    }
    const timer = setTimeout(() => setDraft(null), REVIEW_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      if (!isSubmittedRef.current) {
        void photos.deletePhotos([draft.selfie.photo]);
      }
    };
  }, [draft, photos]);

  async function takeSelfie(position: Position | null): Promise<Selfie> {
    setIsFlashOn(true);
    await new Promise<void>(resolve => setTimeout(resolve, SCREEN_FLASH_LEAD_MS));
    const takenAt = new Date();
    const uri = await camera.takePhoto().finally(() => setIsFlashOn(false));
    return { photo: await photos.saveSelfie(uri, takenAt, position), at: takenAt.toISOString() };
  }

  async function submitDraft(submittedDraft: NonNullable<typeof draft>): Promise<void> {
    isSubmittedRef.current = true;
    try {
      await onSubmit(submittedDraft.selfie, submittedDraft.context);
    } catch (error) {
      isSubmittedRef.current = false;
      setDraft(submittedDraft);
      throw error;
    }
  }

  const primaryAction = useAsyncAction(async () => {
    // The screen still takes taps during its closing transition.
    if (isSubmittedRef.current) {
      return;
    }
    if (draft) {
      await submitDraft(draft);
    } else if (context && confirmLabel === undefined) {
      await submitDraft({ selfie: await takeSelfie(context.fix), context });
    } else if (context) {
      setDraft({ selfie: await takeSelfie(context.fix), context });
    }
  });

  return {
    camera,
    isFlashOn,
    pendingSelfie: draft?.selfie ?? null,
    primaryAction,
    discardSelfie: () => setDraft(null),
  };
}
