import { useState, type ReactElement } from 'react';

import { Banner, Button, ConfirmSheet } from '../../components/common';
import { formatCount } from '../../formatting/quantities';
import { useServices } from '../../hooks/useServices';
import { useDuty, useHasIncidentDraft, useOutboxCount } from '../../hooks/useStores';

export function SignOutButton(): ReactElement {
  const { auth } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label="Sign out"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Sign out?"
        message="You'll need a network connection to sign in again."
        confirmLabel="Sign out now"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={() => auth.signOut()}
        onCancel={() => setIsSheetVisible(false)}
      >
        <SignOutWarnings />
      </ConfirmSheet>
    </>
  );
}

function SignOutWarnings(): ReactElement {
  const { shift } = useDuty();
  const pendingCount = useOutboxCount('pending');
  const rejectedCount = useOutboxCount('rejected');
  const hasDraft = useHasIncidentDraft();
  return (
    <>
      {shift && (
        <Banner
          tone="warning"
          icon="schedule"
          title="You're still on duty"
          message="Signing out stops tracking, but doesn't check you out."
        />
      )}
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={`${formatCount(pendingCount, 'item')} not sent yet`}
          message="Your work stays on this phone and will send under your name."
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          icon="sync-problem"
          title={`${formatCount(rejectedCount, 'item')} failed to sync`}
          message="You can retry only while you're signed in on this phone."
        />
      )}
      {hasDraft && (
        <Banner
          tone="info"
          icon="edit-note"
          title="Your report isn't submitted"
          message="The draft stays on this phone for you."
        />
      )}
    </>
  );
}
