import { expect, reportIncident, test } from '../support';

test("acceptance check 11: an admin does not find another company's incident", async ({
  adminPage,
  companyFactory,
}) => {
  const otherCompany = await companyFactory.createCompany();
  const incident = await reportIncident(otherCompany.staff);

  await adminPage.goto(`/admin/issues/detail/?id=${incident.id}`);

  await expect(adminPage.getByText('Issue not found')).toBeVisible();
  expect((await adminPage.request.get(`/incidents/${incident.id}`)).status()).toBe(404);
});
