import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, ConfirmSheet } from '../../components/common';
import { useSession } from '../../hooks/useServices';
import { hasUserInput } from '../../services/incidents/draftRules';

export function DiscardDraftButton(): ReactElement | null {
  const { incidentDraft } = useSession();
  const isDiscardable = useStore(
    incidentDraft.store,
    state => hasUserInput(state.draft) && state.pendingPhotoCount === 0,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isDiscardable) {
    return null;
  }
  return (
    <>
      <Button variant="link" label="Discard" onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Discard this report?"
        message="Its text and photos will be deleted. To finish it later, close the screen instead."
        confirmLabel="Discard report"
        cancelLabel="Keep"
        isDestructive
        onConfirm={() => incidentDraft.discardDraft()}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
