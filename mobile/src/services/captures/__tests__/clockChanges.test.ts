import {
  advanceTime,
  checkIn,
  checkOut,
  createSignedInPhone,
  endPatrol,
  MINUTE_MS,
  startPatrol,
  visitCheckpoint,
  type TestPhone,
} from '../../../__tests__/support';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await checkIn(phone);
});

function setClockBack() {
  jest.setSystemTime(Date.now() - 40 * MINUTE_MS);
}

describe('after the clock is set back', () => {
  test('a check-out is not dated before its check-in', async () => {
    setClockBack();

    await checkOut(phone);

    expect(phone.api.listRecords('/attendance')[1].at).toBe(
      phone.api.listRecords('/attendance')[0].at,
    );
  });

  test('a patrol still starts inside the shift', async () => {
    await phone.setOnline(false);
    setClockBack();

    await startPatrol(phone);

    expect(phone.session.duty.state.patrol).not.toBeNull();
  });

  test('a visit is not dated before its patrol', async () => {
    await startPatrol(phone);
    setClockBack();

    await visitCheckpoint(phone);

    const [patrol] = phone.api.listRecords('/patrols');
    expect(phone.api.listRecords('/checkpoint-visits')).toMatchObject([{ at: patrol.startedAt }]);
  });

  test('a patrol does not end before its last visit', async () => {
    await startPatrol(phone);
    await advanceTime(MINUTE_MS);
    await visitCheckpoint(phone);
    setClockBack();

    await endPatrol(phone);

    const [visit] = phone.api.listRecords('/checkpoint-visits');
    expect(phone.api.uploads.at(-1)?.body.endedAt).toBe(visit.at);
  });
});
