import type { AlertResponse, AlertType } from '@beatline/api-client';
import { expect, test } from 'vitest';

import { buildAlert } from '../testing/builders';
import { type AlertText, getAlertText } from './alert-text';

const AT = '2027-01-09T09:39:00Z';

function describeAlert(fields: Partial<AlertResponse>): AlertText {
  const alert = buildAlert({
    userName: 'Asha',
    subjectName: 'Yard',
    at: AT,
    raisedAt: AT,
    ...fields,
  });
  return getAlertText(alert, 'Europe/Berlin', AT);
}

test.each<[AlertType, string, string]>([
  ['zoneEnter', 'Asha entered Yard', '10:39'],
  ['zoneExit', 'Asha left Yard', '10:39'],
  ['sos', 'SOS from Asha', 'Sent 10:39'],
  ['criticalIncident', 'Critical incident: Yard', 'Asha · 10:39'],
  ['missedPatrol', 'Yard round missed', 'Asha · due by 10:39'],
  ['overduePatrol', 'Yard patrol overdue', 'Asha · not ended by 10:39'],
  ['signalLost', 'No signal from Asha', 'Yard · 10:39'],
])('%s has the title "%s"', (type, title, detail) => {
  expect(describeAlert({ type })).toEqual({ title, detail });
});

test('the title does not repeat the noun in a route name', () => {
  const { title } = describeAlert({ type: 'missedPatrol', subjectName: 'Night round' });

  expect(title).toBe('Night round missed');
});

test('the detail marks a restricted zone', () => {
  expect(describeAlert({ type: 'zoneEnter', isRestrictedZone: true }).detail).toBe(
    'Restricted zone · 10:39',
  );
});

test.each<AlertType>(['zoneEnter', 'zoneExit', 'sos', 'criticalIncident'])(
  '%s from a delayed upload shows both times',
  type => {
    const { detail } = describeAlert({ type, at: '2027-01-08T22:10:00Z' });

    expect(detail).toContain('8 Jan, 23:10, received 9 Jan, 10:39');
  },
);
