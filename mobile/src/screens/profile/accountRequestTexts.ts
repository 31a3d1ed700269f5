import type { BadgeProps } from '../../components/common';
import type { AccountRequestRecord } from '../../services/records/accountRequests';

export const REQUEST_TEXTS = {
  deactivate: {
    name: 'Deactivation',
    action: 'Request deactivation',
    icon: 'person-off',
    consequence:
      "If your admin approves, you'll be signed out and can't sign in again. Your records are kept.",
  },
  deleteData: {
    name: 'Data deletion',
    action: 'Request data deletion',
    icon: 'delete-outline',
    consequence:
      'If your admin approves, your account is closed, and your selfies, locations and personal details are deleted for good. Your reports and comments stay, without your name.',
  },
} as const;

const STATUS_BADGES: Record<AccountRequestRecord['status'], BadgeProps> = {
  pending: { label: 'With your admin', tone: 'info' },
  done: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Declined', tone: 'neutral' },
};

export function describeRequestStatus({
  status,
  deliveryStatus,
}: AccountRequestRecord): BadgeProps {
  switch (deliveryStatus) {
    case 'pending':
      return { label: 'Waiting to sync', tone: 'warning' };
    case 'rejected':
      return { label: 'Failed to sync', tone: 'danger' };
    case 'acknowledged':
      return STATUS_BADGES[status];
  }
}
