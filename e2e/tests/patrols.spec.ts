import {
  addMinutesToNow,
  createAttendance,
  endPatrol,
  expect,
  formatLocalTime,
  getRegion,
  POSITIONS,
  startPatrol,
  test,
  visitCheckpoint,
} from '../support';

test.describe('a completed patrol', () => {
  let visitAt: Date;

  test.beforeEach(async ({ adminPage, company: { staff }, site, assignment }) => {
    visitAt = addMinutesToNow(-4);
    const offsetVisitTime = (seconds: number) => new Date(visitAt.getTime() + seconds * 1000);
    await createAttendance(staff, 'in', { at: offsetVisitTime(-120) });
    const patrol = await startPatrol(staff, assignment.id, { at: offsetVisitTime(-60) });
    await visitCheckpoint(staff, patrol.id, site.checkpoints[0], { at: visitAt });
    await visitCheckpoint(staff, patrol.id, site.checkpoints[1], {
      at: offsetVisitTime(30),
      position: POSITIONS.gate,
    });
    await endPatrol(staff, patrol.id, { at: offsetVisitTime(60) });
    await adminPage.goto('/admin/patrols/');
    await adminPage.getByRole('link', { name: 'Yard and quay' }).click();
  });

  test('lists its visits, invalid attempts and missed checkpoints', async ({ adminPage }) => {
    await expect(getRegion(adminPage, 'Timeline').getByRole('listitem')).toHaveText([
      /Patrol started/,
      /Warehouse A.*QR code scanned/,
      /Workshop.*Not counted: too far from the checkpoint/,
      /Patrol ended/,
    ]);
    await expect(
      adminPage.getByRole('list', { name: 'Missed checkpoints' }).getByRole('listitem'),
    ).toHaveText(['2. Workshop', '3. Yard crossing', '4. Berth 1']);
  });

  test("steps to a fix at the fix's own time", async ({ adminPage }) => {
    await adminPage.getByRole('slider', { name: 'Replay time' }).fill('0');

    await adminPage.getByRole('button', { name: 'Next fix' }).click();

    await expect(getRegion(adminPage, 'Replay')).toContainText(
      `Fix 2 of 4 at ${formatLocalTime(visitAt)}`,
    );
  });

  test('plays to its last fix and stops', async ({ adminPage }) => {
    await adminPage.getByRole('slider', { name: 'Replay time' }).fill('0');

    await adminPage.getByRole('button', { name: 'Play' }).click();

    await expect(getRegion(adminPage, 'Replay')).toContainText('Fix 4 of 4');
    await expect(adminPage.getByRole('button', { name: 'Play' })).toBeVisible();
  });
});
