import {
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  enqueueIncidents,
  listIncidentTitles,
} from '../../../__tests__/support';

async function createDeactivatedPhone() {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await enqueueIncidents(phone, ['Before', 'After']);
  phone.api.onRequest = ({ method, body }) =>
    method === 'GET' || body.title === 'After'
      ? buildErrorResponse(403, 'account_inactive')
      : undefined;
  await phone.setOnline(true);
  return phone;
}

test('deactivation signs the user out, and the reason survives a restart', async () => {
  const phone = await createDeactivatedPhone();

  await phone.restart();

  expect(phone.services.auth.state).toMatchObject({ session: null, signOutReason: 'inactive' });
});

test('deactivation stops tracking', async () => {
  const phone = await createDeactivatedPhone();

  expect(phone.adapters.location.watchCount).toBe(0);
});

test('captures from before the deactivation are delivered before the token is revoked', async () => {
  const phone = await createDeactivatedPhone();

  expect(listIncidentTitles(phone)).toEqual(['Before']);
  expect(phone.api.userIdsByToken.size).toBe(0);
});
