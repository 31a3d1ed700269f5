import type { StaffStatus } from '@/lib/live/staff';

/** `tone` styles an avatar, and `color` names the token that fills a marker. */
export const STAFF_STYLES = {
  sos: { tone: 'danger', color: 'danger' },
  onPatrol: { tone: 'info', color: 'primary' },
  onDuty: { tone: 'success', color: 'success' },
  noSignal: { tone: 'warning', color: 'warning' },
} as const satisfies Record<StaffStatus, object>;
