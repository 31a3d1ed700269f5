import {
  buildErrorResponse,
  checkIn,
  checkOut,
  createOfflinePhone,
  createSignedInPhone,
  formatInstant,
  HOUR_MS,
  SITE,
} from '../../../__tests__/support';

async function createOfflinePhoneWithExpiredShift() {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  jest.setSystemTime(Date.now() + 17 * HOUR_MS);
  await phone.refreshData();
  return phone;
}

test('a shift that ended automatically awaits its check-out while offline', async () => {
  const phone = await createOfflinePhoneWithExpiredShift();

  expect(phone.session.duty.state).toMatchObject({
    shift: null,
    expiredShift: { siteId: SITE.id },
  });
});

test("the snapshot's expired shift awaits its check-out", async () => {
  const phone = await createSignedInPhone();
  const expiredShift = {
    id: 'shift-1',
    siteId: SITE.id,
    siteName: SITE.name,
    checkInAt: formatInstant(-17 * HOUR_MS),
    autoEndAt: formatInstant(-HOUR_MS),
  };
  phone.api.snapshot.expiredShift = expiredShift;

  await phone.refreshData();

  expect(phone.session.duty.state).toMatchObject({ shift: null, expiredShift });
});

test('a late check-out closes the expired shift', async () => {
  const phone = await createOfflinePhoneWithExpiredShift();

  await checkOut(phone);

  expect(phone.session.duty.state).toMatchObject({ shift: null, expiredShift: null });
});

test('work continues after a rejected check-in that follows an expired shift', async () => {
  const phone = await createOfflinePhoneWithExpiredShift();
  await phone.setOnline(true);
  phone.api.onRequest = ({ path }) =>
    path === '/attendance' ? buildErrorResponse(422, 'outside_zone') : undefined;

  await checkIn(phone);

  expect(phone.session.duty.state.shift).not.toBeNull();
});
