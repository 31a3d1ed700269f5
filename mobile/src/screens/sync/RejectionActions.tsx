import { useState, type ReactElement } from 'react';

import { AppText, Button, ButtonRow, ConfirmSheet, ErrorBanner } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';

interface RejectionActionsProps {
  /** Names the rejected entry in the buttons' accessible names. */
  entryName: string;
  reason: string;
  discardConsequence: string;
  onRetry(): void;
  onDiscard(): Promise<void>;
}

export function RejectionActions({
  entryName,
  reason,
  discardConsequence,
  onRetry,
  onDiscard,
}: RejectionActionsProps): ReactElement {
  const { sync } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const discard = useAsyncAction(onDiscard);

  function retryNow(): void {
    onRetry();
    void sync.syncNow();
  }

  return (
    <>
      <AppText color="danger">{reason}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="refresh"
          label="Retry"
          accessibilityLabel={`Retry: ${entryName}`}
          onPress={retryNow}
        />
        <Button
          variant="secondary"
          icon="delete-outline"
          label="Discard"
          accessibilityLabel={`Discard: ${entryName}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Discard this item?"
        message={discardConsequence}
        confirmLabel="Discard for good"
        cancelLabel="Keep"
        isDestructive
        isLoading={discard.isRunning}
        onConfirm={discard.run}
        onCancel={() => setIsSheetVisible(false)}
      >
        <ErrorBanner error={discard.error} />
      </ConfirmSheet>
    </>
  );
}
