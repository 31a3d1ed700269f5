import {
  addMinutesToNow,
  COMPANY_TIMEZONE,
  createAttendance,
  createZone,
  endPatrol,
  expect,
  formatLocalTime,
  sendLocationPoints,
  startPatrol,
  test,
  visitCheckpoint,
} from '../support';

test('acceptance check 9: a completed patrol is replayed with its path and the times of its points', async ({
  assignment,
  company,
  phone,
  site,
}) => {
  const { staff } = company;
  const [first, second, third, fourth] = site.checkpoints;
  const times = [-20, -15, -10, -5].map(addMinutesToNow);
  await createAttendance(staff, 'in', { at: addMinutesToNow(-30) });
  const patrol = await startPatrol(staff, assignment.id, { at: times[0], position: first });
  await visitCheckpoint(staff, patrol.id, second, { at: times[1] });
  await sendLocationPoints(staff, [{ at: times[2], position: third }]);
  await endPatrol(staff, patrol.id, { at: times[3], position: fourth });
  await phone.signIn(staff);

  await phone.openTab('History');
  await phone.getButton(/Yard and quay/).click();

  const slider = phone.screen.getByRole('slider', { name: 'Replay time' });
  const trail = phone.screen.getByLabel('Replay map').locator('.map-shape-trail');
  const countTrailSteps = () =>
    trail.evaluateAll(paths => paths[0]?.getAttribute('d')?.match(/L/g)?.length ?? 0);
  await expect.poll(countTrailSteps).toBe(3);
  await expect(phone.getText(`QR · ${formatLocalTime(times[1])}`)).toBeVisible();
  const width = await slider.evaluate(element => element.clientWidth);
  for (const [index, fraction] of [0.05, 0.3, 0.7, 0.95].entries()) {
    await slider.click({ position: { x: width * fraction, y: 20 } });
    await expect(slider).toContainText(
      times[index].toLocaleTimeString('en-GB', { timeZone: COMPANY_TIMEZONE }),
    );
    await expect.poll(countTrailSteps).toBe(index);
  }
});

test('a synced check-in is in a history that is first opened offline', async ({
  company,
  phone,
}) => {
  await createZone(company.admin);
  await phone.signIn(company.staff);
  const shiftDownload = phone.page.waitForResponse(
    async response =>
      response.url().includes('/shifts?') && (await response.text()).includes('checkInAt'),
  );
  await phone.checkIn();
  await shiftDownload;

  await phone.panel.setAirplaneMode(true);
  await phone.openTab('History');
  await phone.getButton(/Checked in/).click();

  await expect(phone.getText('Inside the site')).toBeVisible();
});
