import type { AccountRequestType } from '@beatline/api-client';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Badge,
  Button,
  ConfirmSheet,
  ErrorBanner,
  ListRow,
  showToast,
} from '../../components/common';
import { formatFullDateTime } from '../../formatting/time';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import { recordAccountRequest } from '../../services/captures/accountRequests';
import type { AccountRequestRecord } from '../../services/records/accountRequests';
import { describeRequestStatus, REQUEST_TEXTS } from './accountRequestTexts';

interface AccountRequestCardProps {
  type: AccountRequestType;
  latestRequest: AccountRequestRecord | undefined;
}

export function AccountRequestCard({ type, latestRequest }: AccountRequestCardProps): ReactElement {
  const { outbox } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { name, action, icon, consequence } = REQUEST_TEXTS[type];
  const isPending = latestRequest?.status === 'pending';

  const submit = useAsyncAction(async () => {
    await recordAccountRequest(outbox, type);
    setIsSheetVisible(false);
    showToast('success', 'Request saved', { isFullWidth: true });
  });

  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={name}
      subtitle={latestRequest && formatFullDateTime(latestRequest.at)}
      trailing={latestRequest && <Badge {...describeRequestStatus(latestRequest)} />}
    >
      <AppText color="muted">{consequence}</AppText>
      {!isPending && (
        <Button variant="secondary" label={action} onPress={() => setIsSheetVisible(true)} />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={`${action}?`}
        message={consequence}
        confirmLabel="Send request"
        isDestructive
        isLoading={submit.isRunning || isPending}
        onConfirm={submit.run}
        onCancel={() => setIsSheetVisible(false)}
      >
        <ErrorBanner error={submit.error} />
      </ConfirmSheet>
    </ListRow>
  );
}
