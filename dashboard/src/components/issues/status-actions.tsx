import type { IncidentResponse, IncidentStatus } from '@beatline/api-client';
import { Archive, Check, type LucideIcon, RotateCcw } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

import { useIssueUpdate } from './use-issue-update';

interface StatusAction {
  label: string;
  icon: LucideIcon;
  status: IncidentStatus;
  isPrimary?: boolean;
}

const CLOSE_ACTION: StatusAction = { label: 'Close issue', icon: Archive, status: 'closed' };

function getStatusActions({ status, assigneeId }: IncidentResponse): StatusAction[] {
  const reopenAction: StatusAction = {
    label: 'Reopen',
    icon: RotateCcw,
    status: assigneeId ? 'assigned' : 'open',
  };
  if (status === 'closed') {
    return [reopenAction];
  }
  if (status === 'resolved') {
    return [reopenAction, { ...CLOSE_ACTION, isPrimary: true }];
  }
  return [
    CLOSE_ACTION,
    { label: 'Mark resolved', icon: Check, status: 'resolved', isPrimary: true },
  ];
}

export function StatusActions({ issue }: { issue: IncidentResponse }): ReactNode {
  const { mutate, isPending, variables } = useIssueUpdate(issue.id);
  return getStatusActions(issue).map(({ label, icon: Icon, status, isPrimary }) => (
    <Button
      key={label}
      variant={isPrimary ? 'primary' : 'secondary'}
      disabled={isPending}
      isLoading={isPending && variables.status === status}
      onClick={() => mutate({ status })}
    >
      <Icon />
      {label}
    </Button>
  ));
}
