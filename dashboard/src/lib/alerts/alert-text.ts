import type { AlertResponse, AlertType } from '@beatline/api-client';

import { formatShortDateTime, getLocalDate, type Instant } from '@/lib/format';
import { getIssuePath, getLiveStaffPath, getPatrolPath } from '@/lib/paths';
import { isDelayedUpload } from '@/lib/upload-delay';

export const ALERT_TYPE_OPTIONS: { value: AlertType; label: string }[] = [
  { value: 'sos', label: 'SOS' },
  { value: 'criticalIncident', label: 'Critical incident' },
  { value: 'zoneEnter', label: 'Entered a zone' },
  { value: 'zoneExit', label: 'Left a zone' },
  { value: 'missedPatrol', label: 'Missed round' },
  { value: 'overduePatrol', label: 'Overdue patrol' },
  { value: 'signalLost', label: 'No signal' },
];

export interface AlertText {
  title: string;
  detail: string;
}

/** A `routeName` such as "Night round" already has its noun. */
function appendRouteNoun(routeName: string | null, noun: 'round' | 'patrol'): string {
  const name = routeName ?? 'Scheduled';
  return /\b(round|patrol)\b/i.test(name) ? name : `${name} ${noun}`;
}

/** Describe `alert`. A time that is not on the day of `now` includes its date. */
export function getAlertText(alert: AlertResponse, timeZone: string, now: Instant): AlertText {
  const { userName, subjectName } = alert;
  const time = formatShortDateTime(alert.at, timeZone, now);
  const captureTimes = isDelayedUpload(alert.at, alert.raisedAt)
    ? `${time}, received ${formatShortDateTime(alert.raisedAt, timeZone, alert.at)}`
    : time;
  const zoneDetail = alert.isRestrictedZone ? `Restricted zone · ${captureTimes}` : captureTimes;

  switch (alert.type) {
    case 'zoneEnter':
      return { title: `${userName} entered ${subjectName ?? 'a zone'}`, detail: zoneDetail };
    case 'zoneExit':
      return { title: `${userName} left ${subjectName ?? 'a zone'}`, detail: zoneDetail };
    case 'sos':
      return { title: `SOS from ${userName}`, detail: `Sent ${captureTimes}` };
    case 'criticalIncident':
      return {
        title: `Critical incident: ${subjectName ?? 'no title'}`,
        detail: `${userName} · ${captureTimes}`,
      };
    case 'missedPatrol':
      return {
        title: `${appendRouteNoun(subjectName, 'round')} missed`,
        detail: `${userName} · due by ${time}`,
      };
    case 'overduePatrol':
      return {
        title: `${appendRouteNoun(subjectName, 'patrol')} overdue`,
        detail: `${userName} · not ended by ${time}`,
      };
    case 'signalLost':
      return {
        title: `No signal from ${userName}`,
        detail: subjectName ? `${subjectName} · ${time}` : time,
      };
  }
}

/** Return the path of the most specific record that `alert` references. */
export function getAlertPath(alert: AlertResponse, timeZone: string): string {
  if (alert.incidentId) {
    return getIssuePath(alert.incidentId);
  }
  if (alert.patrolId) {
    return getPatrolPath(alert.patrolId);
  }
  return alert.assignmentId
    ? `/schedule/?userId=${alert.userId}&week=${getLocalDate(alert.at, timeZone)}`
    : getLiveStaffPath(alert.userId);
}
