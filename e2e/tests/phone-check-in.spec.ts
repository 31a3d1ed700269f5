import { listAttendance } from '@beatline/api-client';

import { expect, POSITIONS, test } from '../support';

test('acceptance check 3: a check-in inside the site is stored and shown on the dashboard', async ({
  adminPage,
  company,
  site,
  phone,
}) => {
  await phone.signIn(company.staff);
  await phone.panel.setAccuracy(10);
  await adminPage.goto('/admin/attendance/');

  await phone.checkIn();

  await expect(adminPage.getByRole('row', { name: company.staff.name })).toContainText(
    site.zone.name,
  );
  const { data } = await listAttendance({ client: company.admin.client });
  expect(data.items).toMatchObject([{ type: 'in', insideZone: true, accuracyM: 10 }]);
});

test('acceptance check 4: a check-in 300 m outside the site is blocked', async ({
  company,
  site,
  phone,
}) => {
  await phone.signIn(company.staff);
  await phone.panel.setPosition(POSITIONS.outside300M);

  await phone.getButton('Check in').click();

  await expect(phone.getText(`You're 300 m outside ${site.zone.name}`)).toBeVisible();
  await expect(phone.getButton('Take selfie')).toBeDisabled();
});
