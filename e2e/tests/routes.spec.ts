import * as api from '@beatline/api-client';

import { expect, getRecordRow, saveRecord, selectOption, test } from '../support';

test("a route's checkpoints can be reordered", async ({ adminPage, company, site }) => {
  const [first, second, ...others] = site.checkpoints;
  await adminPage.goto('/admin/routes/');
  await getRecordRow(adminPage, site.route.name).click();

  await adminPage.getByRole('button', { name: `Move ${first.name} down` }).click();
  await saveRecord(adminPage, site.route.name);

  const { data } = await api.getRoute({ client: company.admin.client, path: site.route });
  expect(data.checkpointIds).toEqual([second, first, ...others].map(({ id }) => id));
});

test('a route is assigned from its editor', async ({ adminPage, company, site }) => {
  await adminPage.goto('/admin/routes/');
  await getRecordRow(adminPage, site.route.name).click();

  await adminPage.getByRole('button', { name: 'Assign' }).click();
  await selectOption(adminPage, 'Employee', company.staff.name);
  await adminPage.getByLabel('From').fill('19:00');
  await adminPage.getByLabel('Until').fill('20:00');
  await adminPage.getByRole('button', { name: 'Save schedule' }).click();

  await expect(adminPage.getByText('Schedule saved')).toBeVisible();
  const { data } = await api.listSchedules({ client: company.admin.client });
  expect(data.items).toMatchObject([{ routeId: site.route.id, userId: company.staff.id }]);
});
