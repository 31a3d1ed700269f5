import {
  type AccountRequestResponse,
  approveAccountRequest,
  rejectAccountRequest,
} from '@beatline/api-client';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { DeactivationConfirmation } from '../deactivate-dialog';
import { DeletionConfirmation } from '../delete-data-dialog';

interface DecisionDialogProps {
  request: AccountRequestResponse;
  onClose: () => void;
}

export function ApprovalDialog({ request, onClose }: DecisionDialogProps): ReactNode {
  const Confirmation =
    request.type === 'deleteData' ? DeletionConfirmation : DeactivationConfirmation;
  return (
    <Confirmation
      userName={request.userName}
      onConfirm={() => approveAccountRequest({ path: { id: request.id } })}
      onClose={onClose}
    />
  );
}

export function RejectionDialog({ request, onClose }: DecisionDialogProps): ReactNode {
  const invalidate = useInvalidateResources();

  async function confirmRejection(): Promise<void> {
    await rejectAccountRequest({ path: { id: request.id } });
    await invalidate('account-requests');
    toast.success('Request rejected');
  }

  return (
    <ConfirmDialog
      title={`Reject the request from ${request.userName}?`}
      description="Their account and data stay as they are. They see in the app that the request was rejected, and can ask again."
      confirmLabel="Reject request"
      variant="primary"
      onConfirm={confirmRejection}
      onClose={onClose}
    />
  );
}
