import type { EvidenceFlag } from '@beatline/api-client';

export const FLAG_TEXTS: Record<EvidenceFlag, { label: string; explanation: string }> = {
  borderline: {
    label: 'Near the boundary',
    explanation: 'The position was inside, but so close to the edge that GPS cannot be sure.',
  },
  mockLocation: {
    label: 'Simulated location',
    explanation: 'The phone reported that an app supplied this position, not its GPS.',
  },
  clockSkew: {
    label: 'Phone clock wrong',
    explanation: "The phone's clock was more than 5 minutes out, so the times may be wrong.",
  },
  staleConfiguration: {
    label: 'Outdated set-up',
    explanation:
      'The phone had not yet received a change to the zone, checkpoint or route, so the earlier version was used.',
  },
  receivedAfterDeactivation: {
    label: 'Sent after deactivation',
    explanation: 'This is dated before the account was deactivated, but arrived afterwards.',
  },
  earlyStart: {
    label: 'Started early',
    explanation: 'The patrol started more than 15 minutes before its scheduled time.',
  },
  noGpsCheck: {
    label: 'No GPS check',
    explanation: "This checkpoint needs only its QR code, so the guard's position was not checked.",
  },
  missingCheckOut: {
    label: 'No check-out',
    explanation:
      'The shift ended without a check-out. It counts no hours until an admin corrects the timesheet.',
  },
};
