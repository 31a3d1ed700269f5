import {
  advanceTime,
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  enqueueIncidents,
  HOUR_MS,
  listIncidentTitles,
  listItemStatuses,
  MINUTE_MS,
  runAction,
  SECOND_MS,
} from '../../../__tests__/support';
import { getRetryDelayMs } from '../retryPolicy';

/** Leaves incident A queued, with a retry delay of several minutes and a working network. */
async function createPhoneInRetryDelay() {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/incidents' ? buildErrorResponse(503, 'service_unavailable') : undefined;
  await enqueueIncidents(phone, ['A']);
  await advanceTime(10 * MINUTE_MS);
  phone.api.onRequest = () => undefined;
  return phone;
}

test('the retry delay doubles up to one hour', () => {
  expect([1, 2, 3, 12, 5000].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, HOUR_MS, HOUR_MS]);
});

test.each([
  { name: 'status 408', response: buildErrorResponse(408, 'request_timeout') },
  { name: 'status 429', response: buildErrorResponse(429, 'too_many_attempts') },
  { name: 'status 503', response: buildErrorResponse(503, 'service_unavailable') },
  {
    name: 'password_change_required',
    response: buildErrorResponse(403, 'password_change_required'),
  },
  { name: "a captive portal's HTML 200", response: { status: 200, data: '<h1>Wi-Fi</h1>' } },
  { name: "a captive portal's JSON 200", response: { status: 200, data: { captive: true } } },
  { name: "a captive portal's 204", response: { status: 204 } },
  { name: "a captive portal's 401", response: { status: 401, data: '<h1>Wi-Fi</h1>' } },
  { name: "a proxy's 404", response: { status: 404, data: 'Not Found' } },
])('a capture is retried after $name', async ({ response }) => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = () => response;
  await enqueueIncidents(phone, ['A']);
  expect(listItemStatuses(phone)).toEqual(['pending']);

  phone.api.onRequest = () => undefined;
  await advanceTime(2 * SECOND_MS);

  expect(listIncidentTitles(phone)).toEqual(['A']);
});

test('a capture whose response is lost is sent again unchanged', async () => {
  const phone = await createSignedInPhone();
  phone.api.fault = 'droppedResponse';
  await enqueueIncidents(phone, ['A']);

  phone.api.fault = 'none';
  await advanceTime(2 * SECOND_MS);

  const [firstRequest, secondRequest] = phone.api.listRequests('POST', '/incidents');
  expect(secondRequest.body).toEqual(firstRequest.body);
  expect(phone.session.outbox.items).toEqual([]);
});

test('a retry does not upload an acknowledged photo again', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/attendance' ? buildErrorResponse(500, 'internal_error') : undefined;
  await checkIn(phone);

  await advanceTime(2 * SECOND_MS);

  expect(phone.api.listRequests('POST', '/attendance')).toHaveLength(2);
  expect(phone.api.listRequests('POST', '/media')).toHaveLength(1);
});

test('reconnecting during a one-hour delay sends 104 items at once, each one time', async () => {
  const titles = Array.from({ length: 104 }, (_, index) => `Incident ${index}`);
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, titles);
  await advanceTime(1.5 * HOUR_MS);
  const failedRequestCount = phone.api.listRequests('POST', '/incidents').length;

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(titles);
  expect(phone.api.listRequests('POST', '/incidents')).toHaveLength(failedRequestCount + 104);
});

test('reconnecting abandons a request that hangs on the previous connection', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = () => new Promise(() => undefined);
  await enqueueIncidents(phone, ['A']);
  phone.api.onRequest = () => undefined;

  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['A']);
});

test('a new capture does not shorten the retry delay', async () => {
  const phone = await createPhoneInRetryDelay();

  await enqueueIncidents(phone, ['B']);

  expect(listIncidentTitles(phone)).toEqual([]);
});

test('returning to the foreground resets the retry delay', async () => {
  const phone = await createPhoneInRetryDelay();

  await phone.setInForeground(false);
  await phone.setInForeground(true);

  expect(listIncidentTitles(phone)).toEqual(['A']);
});

test('syncNow resets the retry delay', async () => {
  const phone = await createPhoneInRetryDelay();

  await runAction(() => phone.session.sync.syncNow());

  expect(listIncidentTitles(phone)).toEqual(['A']);
});

test('sync resumes within a minute of passing a captive portal', async () => {
  const phone = await createSignedInPhone();
  phone.api.fault = 'captivePortal';
  await enqueueIncidents(phone, ['A']);
  await advanceTime(10 * MINUTE_MS);

  phone.api.fault = 'none';
  await advanceTime(MINUTE_MS);

  expect(listIncidentTitles(phone)).toEqual(['A']);
});
