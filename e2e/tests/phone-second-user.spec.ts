import * as api from '@beatline/api-client';

import { createZone, expect, test } from '../support';

test("a second user sees nothing of the first, whose items arrive under the first user's name", async ({
  company,
  phone,
}) => {
  const listAttendance = async () =>
    (await api.listAttendance({ client: company.admin.client })).data.items;
  await createZone(company.admin);
  // Blocking the selfie keeps the check-in in the outbox, while signing in still works.
  await phone.page.route('**/media', route => route.abort());
  await phone.signIn(company.staff);
  await phone.checkIn();
  await phone.signOut();

  await phone.signIn(company.secondStaff);

  await expect(phone.getText('Off duty')).toBeVisible();
  await expect(phone.getText(/Asha|waiting to sync/)).toHaveCount(0);
  await phone.openTab('History');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
  expect(await listAttendance()).toEqual([]);

  await phone.page.unroute('**/media');
  await phone.restartApp();

  await expect.poll(listAttendance).toMatchObject([{ type: 'in', userId: company.staff.id }]);
});
