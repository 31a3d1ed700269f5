import type { IconName } from '../../components/common';
import { formatPatrolName } from '../../formatting/patrols';
import type { OutboxItem } from '../../services/outbox/items';

interface ItemDescription {
  icon: IconName;
  title: string;
  subject: string;
}

const REJECTION_REASONS: Record<string, string> = {
  account_inactive: 'Your account was inactive at that time.',
  already_checked_in: 'You were already checked in at that time, perhaps on another phone.',
  assignment_used: 'This round had already been started, perhaps on another phone.',
  forbidden: "You aren't allowed to do this.",
  future_capture: "Your phone's clock was more than a day fast.",
  not_checked_in: "You weren't checked in at that time.",
  not_found: "The patrol, issue or photo that it belongs to isn't on the server.",
  outside_zone: 'You were outside your site.',
  patrol_active: 'Another patrol was running at that time.',
  payload_too_large: 'It is too large for the server.',
  poor_accuracy: "The GPS position wasn't accurate enough.",
  validation_error: "The server couldn't read some of its details.",
};

export function describeRejection(rejectionCode: string | null): string {
  return (
    REJECTION_REASONS[rejectionCode ?? ''] ?? 'The server refused it. Retry, or ask your admin.'
  );
}

export function describeItem(item: OutboxItem): ItemDescription {
  switch (item.kind) {
    case 'checkIn':
      return { icon: 'login', title: 'Check-in', subject: item.shift.siteName };
    case 'checkOut':
      return { icon: 'logout', title: 'Check-out', subject: item.shift.siteName };
    case 'patrolStart':
      return {
        icon: 'directions-walk',
        title: 'Patrol start',
        subject: formatPatrolName(item.patrol),
      };
    case 'patrolEnd':
      return { icon: 'outlined-flag', title: 'Patrol end', subject: formatPatrolName(item.patrol) };
    case 'visit':
      return {
        icon: 'qr-code-scanner',
        title: item.invalidReason ? 'Checkpoint attempt' : 'Checkpoint visit',
        subject: item.checkpointName,
      };
    case 'incident':
      return { icon: 'warning-amber', title: 'Incident report', subject: item.payload.title };
    case 'sos':
      return { icon: 'crisis-alert', title: 'SOS', subject: 'Top priority' };
    case 'comment':
      return { icon: 'chat-bubble-outline', title: 'Comment', subject: item.issueTitle };
    case 'issueResolution':
      return { icon: 'task-alt', title: 'Issue resolved', subject: item.issueTitle };
    case 'accountRequest':
      return {
        icon: 'manage-accounts',
        title: 'Account request',
        subject: item.payload.type === 'deactivate' ? 'Deactivation' : 'Data deletion',
      };
  }
}

export function describeDiscardConsequence(item: OutboxItem): string {
  const deletion = 'It will be deleted from this phone and will never reach your admin.';
  return item.kind === 'checkIn' || item.kind === 'patrolStart'
    ? `${deletion} The items on hold will then be sent, and may be refused too.`
    : deletion;
}
