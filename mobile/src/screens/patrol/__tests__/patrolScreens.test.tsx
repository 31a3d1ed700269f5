import assert from 'node:assert';

import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssignment,
  checkIn,
  CHECKPOINTS,
  createSignedInPhone,
  offsetNorth,
  SECOND_MS,
  SITE_CENTER,
  visitCheckpoint,
  type TestPhone,
} from '../../../__tests__/support';
import {
  fillField,
  getButton,
  pressButton,
  queryButton,
  renderActivePatrol,
  renderApp,
  takeSelfie,
} from '../../../__tests__/support/screens';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('Patrol start', () => {
  beforeEach(async () => {
    await checkIn(phone);
    await renderApp(phone);
    await phone.emitFix(SITE_CENTER);
    await pressButton('Start patrol');
  });

  test('starts the selected assignment and opens Active patrol', async () => {
    await pressButton(/North fence/);
    await takeSelfie();

    expect(getButton('Check in at checkpoint')).toBeVisible();
    expect(phone.api.listRecords('/patrols')).toMatchObject([
      { assignmentId: 'assignment-1', startLoc: SITE_CENTER },
    ]);
  });

  test('offers the only due assignment as the primary action', async () => {
    await pressButton('Start the due round');
    await takeSelfie();

    expect(phone.api.listRecords('/patrols')).toMatchObject([{ assignmentId: 'assignment-1' }]);
  });

  test('offers no primary action when two assignments are due', async () => {
    phone.api.snapshot.assignments.push(buildAssignment('assignment-2', 0));

    await phone.refreshData();

    expect(queryButton('Start the due round')).toBeNull();
  });

  test('starts a patrol without a route', async () => {
    await pressButton('Patrol without a route');
    await takeSelfie();

    expect(getButton('End patrol')).toBeVisible();
    expect(phone.api.listRecords('/patrols')).toMatchObject([{ assignmentId: null }]);
  });

  test('is blocked when the selected assignment is cancelled', async () => {
    await pressButton(/North fence/);
    phone.api.snapshot.assignments = [];

    await phone.refreshData();

    expect(screen.getByText(/cancelled this round/)).toBeVisible();
    expect(getButton('Take selfie')).toBeDisabled();
  });
});

describe('Active patrol', () => {
  beforeEach(() => renderActivePatrol(phone));

  test('draws the trail and shows its length', async () => {
    await advanceTime(30 * SECOND_MS);

    await phone.emitFix(offsetNorth(40));

    expect(screen.getByText('40 m')).toBeVisible();
    expect(phone.adapters.map.lastProps?.shapes.at(-1)).toMatchObject({
      id: 'trail',
      positions: [SITE_CENTER, offsetNorth(40)],
    });
  });

  test('widens the map when the user walks beyond the route', async () => {
    await advanceTime(30 * SECOND_MS);

    await phone.emitFix(offsetNorth(-200));

    expect(phone.adapters.map.lastProps?.viewport.south).toBeLessThan(offsetNorth(-200).lat);
  });

  test.each([
    ['shows the whole route on a tall map', 500, 'Follow my position'],
    ['follows the user on a map too short for the route', 200, 'Show the whole route'],
  ])('%s', async (_, height, expectedButtonName) => {
    await phone.emitFix(SITE_CENTER);

    await fireEvent(screen.getByLabelText('Patrol map'), 'layout', {
      nativeEvent: { layout: { height } },
    });

    expect(getButton(expectedButtonName)).toBeVisible();
  });

  test('keeps the viewport while the user is within the route', async () => {
    const viewport = phone.adapters.map.lastProps?.viewport;
    await advanceTime(30 * SECOND_MS);

    await phone.emitFix(offsetNorth(40));

    expect(phone.adapters.map.lastProps?.viewport).toBe(viewport);
  });

  test("draws a visited checkpoint above the user's marker", async () => {
    await visitCheckpoint(phone);

    expect(phone.adapters.map.lastProps?.markers.slice(-2)).toMatchObject([
      { id: 'user' },
      { id: expect.stringMatching(/visited$/) },
    ]);
  });

  test('lists the checkpoints with their instructions and visit times', async () => {
    await visitCheckpoint(phone);

    await pressButton('All checkpoints');

    expect(screen.getByText('Check the padlock.')).toBeVisible();
    expect(screen.getByText('Visited at 19:00')).toBeVisible();
  });

  test('says so when the server counts the patrol as abandoned', async () => {
    assert(phone.api.snapshot.activePatrol);
    phone.api.snapshot.activePatrol.status = 'abandoned';

    await phone.refreshData();

    expect(screen.getByText(/counts as abandoned/)).toBeVisible();
  });

  test('says so when the patrol was ended elsewhere', async () => {
    phone.api.snapshot.activePatrol = null;

    await phone.refreshData();

    expect(screen.getByText('This patrol is over')).toBeVisible();
  });
});

describe('End patrol', () => {
  beforeEach(async () => {
    await renderActivePatrol(phone);
    await phone.emitFix(SITE_CENTER);
  });

  test('names the checkpoints that are left', async () => {
    await visitCheckpoint(phone);

    await pressButton('End patrol');

    expect(
      screen.getAllByText(/^(Main gate|Fuel store|Basement)$/).map(text => text.props.children),
    ).toEqual(['Fuel store', 'Basement']);
  });

  test('requires a reason while checkpoints are left', async () => {
    await pressButton('End patrol');

    await pressButton('Continue to selfie');

    expect(screen.getByText('Choose or type a reason')).toBeVisible();
  });

  test('sends the reason with the end', async () => {
    await pressButton('End patrol');
    await fillField('Reason', ' Gate was locked ');

    await pressButton('Continue to selfie');
    await takeSelfie();

    expect(phone.api.uploads.at(-1)?.body).toMatchObject({ endReason: 'Gate was locked' });
  });

  test('needs only a selfie when every checkpoint is visited', async () => {
    for (const checkpoint of CHECKPOINTS) {
      await visitCheckpoint(phone, checkpoint);
    }

    await pressButton('End patrol');
    await takeSelfie();

    expect(screen.getByText('1 of 1 done')).toBeVisible();
  });
});
