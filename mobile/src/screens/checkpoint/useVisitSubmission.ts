import { useEffect, useRef, useState } from 'react';

import { showToast } from '../../components/common';
import type { DeviceFix } from '../../device/location';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import { recordVisit, type VisitAttempt } from '../../services/captures/visits';
import type { StoredPhoto } from '../../services/photos/PhotoFiles';
import { findInvalidReason } from '../../services/rules/visits';
import { describeFailedAttempt, type VisitNotice } from './visitNotices';

/** Bounds how far from the checkpoint the user can be when taking its selfie. */
const SELFIE_TIMEOUT_MS = 2 * 60_000;

interface VisitSubmission {
  /** Why the latest failed attempt would still fail at the current fix. */
  notice: VisitNotice | null;
  /** The attempt that proved presence. It has been recorded unless it still needs a selfie. */
  acceptedAttempt: VisitAttempt | null;
  submitAttempt: AsyncAction<[VisitAttempt]>;
  completeVisit(attempt: VisitAttempt, selfiePhoto: StoredPhoto | null): Promise<void>;
}

export function useVisitSubmission(fix: DeviceFix | null): VisitSubmission {
  const session = useSession();
  const navigation = useRootNavigation();
  const [failedAttempt, setFailedAttempt] = useState<VisitAttempt | null>(null);
  const [acceptedAttempt, setAcceptedAttempt] = useState<VisitAttempt | null>(null);
  // The scanner reports a code for as long as it is in view, but admins need each failure once.
  const recordedFailuresRef = useRef(new Set<string>());

  useEffect(() => {
    if (acceptedAttempt === null) {
      return undefined;
    }
    const timer = setTimeout(() => setAcceptedAttempt(null), SELFIE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [acceptedAttempt]);

  async function completeVisit(
    attempt: VisitAttempt,
    selfiePhoto: StoredPhoto | null,
  ): Promise<void> {
    await recordVisit(session, attempt, selfiePhoto);
    showToast('success', `${attempt.checkpoint.name} visited`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submitAttempt = useAsyncAction(async (attempt: VisitAttempt) => {
    const { checkpoint } = attempt;
    if (acceptedAttempt) {
      return;
    }
    if (checkpoint.visit) {
      setFailedAttempt(attempt);
      return;
    }
    const reason = findInvalidReason(checkpoint, { ...attempt, hasSelfie: false });
    if (reason === null) {
      await completeVisit(attempt, null);
    }
    if (reason === null || reason === 'selfie_required') {
      setFailedAttempt(null);
      setAcceptedAttempt(attempt);
      return;
    }
    setFailedAttempt(attempt);
    const failureKey = `${checkpoint.id}/${reason}`;
    if (reason !== 'poor_accuracy' && !recordedFailuresRef.current.has(failureKey)) {
      recordedFailuresRef.current.add(failureKey);
      await recordVisit(session, attempt, null);
    }
  });

  const notice = failedAttempt && describeFailedAttempt({ ...failedAttempt, fix });
  return { notice, acceptedAttempt, submitAttempt, completeVisit };
}
