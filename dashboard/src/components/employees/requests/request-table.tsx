import type { AccountRequestResponse, AccountRequestStatus } from '@beatline/api-client';
import { listAccountRequestsOptions } from '@beatline/api-client/queries';
import { Inbox, Trash2, UserX } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { type Column, DataTable } from '@/components/ui/data-table';
import { EmptyState } from '@/components/ui/empty-state';
import { UserLabel } from '@/components/ui/user-label';
import { formatDateTime } from '@/lib/format';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useTimeZone } from '@/lib/session';

import { ApprovalDialog, RejectionDialog } from './decision-dialogs';
import { useRequestStatusFilter } from './request-filters';

const EMPTY_TITLES: Record<AccountRequestStatus, string> = {
  pending: 'No requests waiting',
  done: 'No approved requests',
  rejected: 'No rejected requests',
};

function RequestTypeBadge({ request }: { request: AccountRequestResponse }): ReactNode {
  return request.type === 'deleteData' ? (
    <Badge tone="danger" icon={Trash2}>
      Data deletion
    </Badge>
  ) : (
    <Badge tone="warning" icon={UserX}>
      Deactivation
    </Badge>
  );
}

function buildColumns(timeZone: string): Column<AccountRequestResponse>[] {
  return [
    {
      header: 'Employee',
      renderCell: request => <UserLabel name={request.userName} detail={request.employeeId} />,
      className: 'max-xl:max-w-48',
    },
    { header: 'Request', renderCell: request => <RequestTypeBadge request={request} /> },
    { header: 'Asked', renderCell: request => formatDateTime(request.at, timeZone) },
  ];
}

export function RequestTable(): ReactNode {
  // Held here, not in the row: a decision removes its row from the list.
  const [requestToApprove, setRequestToApprove] = useState<AccountRequestResponse>();
  const [requestToReject, setRequestToReject] = useState<AccountRequestResponse>();
  const timeZone = useTimeZone();
  const status = useRequestStatusFilter();
  const requests = usePagedQuery(page =>
    listAccountRequestsOptions({ query: { status, ...page } }),
  );

  const actionColumn: Column<AccountRequestResponse> = {
    header: 'Actions',
    isHeaderHidden: true,
    renderCell: request => (
      <div className="flex gap-2">
        <Button variant="secondary" size="sm" onClick={() => setRequestToReject(request)}>
          Reject
        </Button>
        <Button size="sm" onClick={() => setRequestToApprove(request)}>
          Approve
        </Button>
      </div>
    ),
    className: 'w-0 pl-0',
  };
  const decisionColumn: Column<AccountRequestResponse> = {
    header: status === 'done' ? 'Approved' : 'Rejected',
    renderCell: request => request.decidedAt && formatDateTime(request.decidedAt, timeZone),
  };

  return (
    <>
      <DataTable
        label="Requests"
        columns={[...buildColumns(timeZone), status === 'pending' ? actionColumn : decisionColumn]}
        getRowKey={request => request.id}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={EMPTY_TITLES[status]}
            description="Employees ask for deactivation or data deletion under Profile in the phone app."
          />
        }
        {...requests}
      />
      {requestToApprove && (
        <ApprovalDialog request={requestToApprove} onClose={() => setRequestToApprove(undefined)} />
      )}
      {requestToReject && (
        <RejectionDialog request={requestToReject} onClose={() => setRequestToReject(undefined)} />
      )}
    </>
  );
}
