import { deleteUserData } from '@beatline/api-client';
import { Archive, type LucideIcon, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import type { Tone } from '@/components/ui/tones';
import { useInvalidateResources } from '@/lib/query/invalidation';

import type { AccountConfirmationProps, EmployeeDialogProps } from './dialog-props';

const DELETED_ITEMS = [
  'Name, employee ID, job title, department, phone and email',
  'Every selfie',
  'Location history, zone events and alerts',
  'Where they checked in, patrolled and scanned',
  'Reasons for corrections to their timesheet',
];

const KEPT_ITEMS = [
  'Incidents, with their location, photos and comments',
  'Shift times, patrol results and checkpoint times',
  'Entries in the audit log',
];

interface DataListProps {
  title: string;
  items: string[];
  icon: LucideIcon;
  tone: Tone;
}

function DataList({ title, items, icon, tone }: DataListProps): ReactNode {
  return (
    <Notice icon={icon} tone={tone}>
      <h3 className="font-semibold">{title}</h3>
      <ul className="mt-1 list-disc space-y-0.5 pl-4 text-foreground">
        {items.map(item => (
          <li key={item}>{item}</li>
        ))}
      </ul>
    </Notice>
  );
}

export function DeletionConfirmation({
  userName,
  onConfirm,
  onClose,
}: AccountConfirmationProps): ReactNode {
  const invalidate = useInvalidateResources();

  async function confirmDeletion(): Promise<void> {
    await onConfirm();
    await invalidate('users', 'account-requests', 'alerts', 'attendance', 'incidents', 'patrols');
    toast.success(`The data of ${userName} is deleted`);
  }

  return (
    <ConfirmDialog
      title={`Delete the data of ${userName}?`}
      description="This can't be undone. Their account is closed for good, and anything still waiting to sync on their phone is refused."
      confirmLabel="Delete data"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <DataList title="Deleted" items={DELETED_ITEMS} icon={Trash2} tone="danger" />
      <DataList
        title="Kept under “Former employee”"
        items={KEPT_ITEMS}
        icon={Archive}
        tone="neutral"
      />
    </ConfirmDialog>
  );
}

export function DeleteDataDialog({ user, onClose }: EmployeeDialogProps): ReactNode {
  return (
    <DeletionConfirmation
      userName={user.name}
      onConfirm={() => deleteUserData({ path: { id: user.id } })}
      onClose={onClose}
    />
  );
}
