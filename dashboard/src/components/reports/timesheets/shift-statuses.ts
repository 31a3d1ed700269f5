import type { EvidenceFlag, TimesheetRow, TimesheetStatus } from '@beatline/api-client';

import type { Tone } from '@/components/ui/tones';

interface StatusText {
  label: string;
  tone: Tone;
  /** Shown above the correction form. */
  hint?: string;
}

export const SHIFT_STATUS_TEXTS: Record<TimesheetStatus, StatusText> = {
  complete: { label: 'Complete', tone: 'neutral' },
  corrected: { label: 'Corrected', tone: 'info' },
  added: { label: 'Added by admin', tone: 'info' },
  open: {
    label: 'On duty',
    tone: 'success',
    hint: 'This shift is still open. Times that you save now count instead of the check-out, if one arrives.',
  },
  overlong: {
    label: 'Unusually long',
    tone: 'warning',
    hint: "The check-out came after your company's longest shift. All of its hours count unless you correct them.",
  },
  missingCheckOut: {
    label: 'No check-out',
    tone: 'warning',
    hint: 'This shift has no check-out. It counts no hours until you enter when it ended.',
  },
  overlapping: {
    label: 'Overlaps another shift',
    tone: 'warning',
    hint: 'The phone sent this shift after an admin had entered some of the same hours, so it counts none. Exclude one of the two shifts, or give this one times that do not overlap.',
  },
  excluded: {
    label: 'Excluded',
    tone: 'neutral',
    hint: 'This shift is excluded and counts no hours. Save its times to count it again.',
  },
};

/** The shift's flags, without the one that its status already states. */
export function getAdditionalFlags({ flags, status }: TimesheetRow): EvidenceFlag[] {
  return flags.filter(flag => flag !== status);
}
