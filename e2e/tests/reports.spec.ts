import {
  addMinutesToNow,
  createAssignment,
  createAttendance,
  createZone,
  downloadFile,
  endPatrol,
  expect,
  getButton,
  readCsvLines,
  readPdfText,
  reportIncident,
  startPatrol,
  test,
  visitCheckpoint,
  type TestCompany,
  type TestSite,
} from '../support';

// Not the company's time zone, which the page must use for its date range.
test.use({ timezoneId: 'Asia/Kolkata' });

/** Records a patrol of 50 minutes, against 45 expected, that visits 3 of 4 checkpoints. */
async function recordPatrol({ admin, staff }: TestCompany, site: TestSite): Promise<void> {
  const startsAt = addMinutesToNow(-60);
  const assignment = await createAssignment(admin, {
    routeId: site.route.id,
    userId: staff.id,
    startsAt,
  });
  await createAttendance(staff, 'in', { at: addMinutesToNow(-65) });
  const patrol = await startPatrol(staff, assignment.id, { at: startsAt });
  for (const [index, checkpoint] of site.checkpoints.slice(0, 3).entries()) {
    await visitCheckpoint(staff, patrol.id, checkpoint, { at: addMinutesToNow(-50 + 10 * index) });
  }
  await endPatrol(staff, patrol.id, { at: addMinutesToNow(-10) });
}

test('acceptance check 10: 3 of 4 checkpoints in 50 minutes is 75% and on time, on screen and in both files', async ({
  adminPage: page,
  company,
  site,
}) => {
  await recordPatrol(company, site);

  await page.goto('/admin/reports/');
  const csvLines = await readCsvLines(await downloadFile(getButton(page, 'CSV')));
  const pdfText = await readPdfText(await downloadFile(getButton(page, 'PDF')));

  const cells = page.getByRole('row', { name: 'Asha Nair' }).getByRole('cell');
  await expect(cells).toHaveText([/G-1042/, '1', '75%', '100%', '0', '871 m', '–']);
  expect(csvLines.slice(1)).toEqual(['Asha Nair,G-1042,1,75,100,0,0.871,0,0,0,0']);
  expect(pdfText).toContain('Asha Nair G-1042 1 75% 100% 0 871 m');
});

test("an efficiency row opens the employee's patrols", async ({
  adminPage: page,
  company,
  site,
}) => {
  await recordPatrol(company, site);
  await page.goto('/admin/reports/');

  await page.getByRole('cell', { name: '75%' }).click();

  await expect(page).toHaveURL(new RegExp(`/patrols/\\?userId=${company.staff.id}&from=.+&to=`));
  await expect(page.getByRole('link', { name: site.route.name })).toBeVisible();
});

test('the site activity PDF lists the round and its checkpoints', async ({
  adminPage: page,
  company,
  site,
}) => {
  await recordPatrol(company, site);
  await page.goto('/admin/reports/');

  await getButton(page, 'Site activity').click();
  const pdfText = await readPdfText(await downloadFile(getButton(page, 'Download PDF')));

  expect(pdfText).toMatch(/Yard crossing \d\d:\d\d Berth 1 skipped/);
});

test('an incident in the report opens and exports as a PDF', async ({
  adminPage: page,
  company,
}) => {
  await reportIncident(company.staff, {
    title: 'Blocked fire exit',
    description: 'Pallets in front of door 4.',
  });
  await page.goto('/admin/reports/?tab=incidents');

  await page.getByRole('link', { name: 'Blocked fire exit' }).click();
  await expect(page.getByRole('heading', { level: 1, name: 'Blocked fire exit' })).toBeVisible();
  const pdfText = await readPdfText(await downloadFile(getButton(page, 'PDF')));

  expect(pdfText).toContain('Incident report Blocked fire exit Pallets in front of door 4.');
});

test('an empty range shows a sentence and no figures', async ({ adminPage: page, company }) => {
  await createZone(company.admin);
  await createAttendance(company.staff, 'in');
  await page.goto('/admin/reports/');

  await expect(page.getByText('No patrols in this period')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Checkpoint coverage' })).toBeHidden();
});
