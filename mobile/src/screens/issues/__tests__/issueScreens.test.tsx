import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildIssue,
  createOfflinePhone,
  createPhoneWithRecords,
  enqueueIncidents,
  FIRST_USER,
  TestPhone,
} from '../../../__tests__/support';
import {
  fillField,
  getButton,
  pressButton,
  queryButton,
  renderApp,
  selectRadio,
} from '../../../__tests__/support/screens';

async function renderHomeWithIssues(issues = [buildIssue()]) {
  const phone = new TestPhone();
  phone.api.snapshot.assignedIssues = issues;
  await phone.signIn();
  await renderApp(phone);
  return phone;
}

async function openIssueOffline() {
  const phone = await renderHomeWithIssues();
  await phone.setOnline(false);
  await pressButton(/Floodlight out/);
  return phone;
}

async function openOwnReport(title: RegExp) {
  await pressButton('Issues');
  await selectRadio('Reported by me');
  await pressButton(title);
}

async function sendComment(text: string) {
  await pressButton('Add comment');
  await fillField('Comment', text);
  await pressButton('Send comment');
}

async function resolveIssue() {
  await pressButton('Mark resolved');
  await pressButton('Resolve issue');
}

test('Home lists the unresolved issues, most severe first', async () => {
  await renderHomeWithIssues([
    buildIssue({ id: 'issue-1', title: 'Fault A', severity: 'low' }),
    buildIssue({ id: 'issue-2', title: 'Fault B', status: 'resolved' }),
    buildIssue({ id: 'issue-3', title: 'Fault C', severity: 'critical' }),
  ]);

  const titles = screen.getAllByText(/^Fault/).map(element => element.props.children);

  expect(titles).toEqual(['Fault C', 'Fault A']);
});

test("an open issue's first photo is downloaded before the issue is opened", async () => {
  const phone = new TestPhone();
  const downloadFile = jest.spyOn(phone.adapters.imageFiles, 'downloadFile').mockResolvedValue();
  phone.api.snapshot.assignedIssues = [buildIssue({ photoUrls: ['/media/1', '/media/2'] })];
  await phone.signIn();

  await renderApp(phone);

  expect(downloadFile.mock.calls.map(([url]) => new URL(url).pathname)).toEqual(['/media/1']);
});

test('a comment made offline is shown at once as waiting', async () => {
  await openIssueOffline();

  await sendComment('Lamp ordered');

  expect(screen.getByText('Lamp ordered')).toBeVisible();
  expect(screen.getByText('Waiting')).toBeVisible();
});

test('a comment whose response was lost is shown once', async () => {
  const phone = await openIssueOffline();
  await sendComment('Lamp ordered');
  phone.api.onRequest = ({ path, body }) => {
    if (path !== '/comments') {
      return undefined;
    }
    phone.api.snapshot.assignedIssues = [buildIssue({ comments: [body] })];
    return buildErrorResponse(504, 'gateway_timeout');
  };

  await phone.setOnline(true);

  expect(screen.getAllByText('Lamp ordered')).toHaveLength(1);
});

test('a blank comment is refused', async () => {
  await openIssueOffline();

  await sendComment('  ');

  expect(screen.getByText('Enter a comment')).toBeVisible();
});

test('an unsent comment survives leaving the issue', async () => {
  await openIssueOffline();
  await pressButton('Add comment');
  await fillField('Comment', 'Lamp');
  await pressButton('Close');
  await pressButton('Back');

  await pressButton(/Floodlight out/);
  await pressButton('Add comment');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Lamp');
});

test('an issue resolved offline leaves Home at once', async () => {
  await openIssueOffline();

  await resolveIssue();
  await pressButton('Back');

  expect(screen.getByText('No open issues')).toBeVisible();
});

test('a rejected resolution is marked and leaves the issue unresolved', async () => {
  const phone = await openIssueOffline();
  await resolveIssue();
  phone.api.onRequest = ({ path }) =>
    path.endsWith('/resolve') ? buildErrorResponse(403, 'forbidden') : undefined;

  await phone.setOnline(true);

  expect(screen.getByText('Failed')).toBeVisible();
  expect(getButton('Mark resolved')).toBeVisible();
});

test('a report that is still in the outbox can be opened', async () => {
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, ['Cut fence']);
  await renderApp(phone);

  await openOwnReport(/Cut fence/);

  expect(screen.getByRole('heading', { name: 'Cut fence' })).toBeVisible();
  expect(screen.getByText('Waiting')).toBeVisible();
});

test('the reporter cannot resolve an issue that is assigned to another user', async () => {
  const issue = buildIssue({ assigneeId: 'user-G-2', assigneeName: 'Tomas Novak' });
  await renderApp(
    await createPhoneWithRecords({ '/incidents': [issue], '/incidents/issue-1': issue }),
  );

  await openOwnReport(/Floodlight out/);

  expect(screen.getByText('Tomas Novak')).toBeVisible();
  expect(queryButton('Mark resolved')).toBeNull();
});

test('a comment on an own report is available offline after its upload', async () => {
  const report = buildIssue({ assigneeId: null });
  const phone = await createPhoneWithRecords({
    '/incidents': [report],
    '/incidents/issue-1': report,
  });
  await renderApp(phone);
  await openOwnReport(/Floodlight out/);
  await phone.setOnline(false);
  await sendComment('Lamp ordered');
  await pressButton('Back');
  const [{ id, createdAt }] = phone.session.outbox.items;
  report.comments = [
    {
      id,
      incidentId: report.id,
      authorId: FIRST_USER.id,
      authorName: FIRST_USER.name,
      text: 'Lamp ordered',
      at: createdAt,
      syncedAt: createdAt,
      flags: [],
    },
  ];
  await phone.setOnline(true);
  await phone.setOnline(false);

  await pressButton(/Floodlight out/);

  expect(screen.getByText('Lamp ordered')).toBeVisible();
});
