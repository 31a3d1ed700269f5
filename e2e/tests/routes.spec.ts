import * as api from '@beatline/api-client';

import { expect, getRecordRow, saveRecord, test } from '../support';

test("a route's checkpoints can be reordered", async ({ adminPage, company, site }) => {
  const [first, second, ...others] = site.checkpoints;
  await adminPage.goto('/admin/routes/');
  await getRecordRow(adminPage, site.route.name).click();

  await adminPage.getByRole('button', { name: `Move ${first.name} down` }).click();
  await saveRecord(adminPage, site.route.name);

  const { data } = await api.getRoute({ client: company.admin.client, path: site.route });
  expect(data.checkpointIds).toEqual([second, first, ...others].map(({ id }) => id));
});
