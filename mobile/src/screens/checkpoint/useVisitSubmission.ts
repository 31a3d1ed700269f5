import { useRef, useState } from 'react';

import { showToast } from '../../components/common';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import { recordVisit, type VisitAttempt } from '../../services/captures/visits';
import type { StoredPhoto } from '../../services/photos/PhotoFiles';
import { findInvalidReason } from '../../services/rules/visits';
import { describeInvalidAttempt, describeRepeatedVisit, type VisitNotice } from './visitNotices';

interface VisitSubmission {
  notice: VisitNotice | null;
  /** The attempt that proved presence. It has been recorded unless it still needs a selfie. */
  acceptedAttempt: VisitAttempt | null;
  submitAttempt: AsyncAction<[VisitAttempt]>;
  completeVisit(attempt: VisitAttempt, selfiePhoto: StoredPhoto | null): Promise<void>;
}

export function useVisitSubmission(): VisitSubmission {
  const session = useSession();
  const navigation = useRootNavigation();
  const [notice, setNotice] = useState<VisitNotice | null>(null);
  const [acceptedAttempt, setAcceptedAttempt] = useState<VisitAttempt | null>(null);
  // The scanner reports a code for as long as it is in view, but admins need each failure once.
  const recordedFailuresRef = useRef(new Set<string>());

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
      setNotice(describeRepeatedVisit(checkpoint.name));
      return;
    }
    const reason = findInvalidReason(checkpoint, { ...attempt, hasSelfie: false });
    if (reason === null) {
      await completeVisit(attempt, null);
    }
    if (reason === null || reason === 'selfie_required') {
      setNotice(null);
      setAcceptedAttempt(attempt);
      return;
    }
    setNotice(describeInvalidAttempt(attempt, reason));
    const failureKey = `${checkpoint.id}/${reason}`;
    if (reason !== 'poor_accuracy' && !recordedFailuresRef.current.has(failureKey)) {
      recordedFailuresRef.current.add(failureKey);
      await recordVisit(session, attempt, null);
    }
  });

  return { notice, acceptedAttempt, submitAttempt, completeVisit };
}
