import { screen } from '@testing-library/react-native';

import {
  createSignedInPhone,
  offsetNorth,
  runAction,
  SITE_CENTER,
} from '../../../__tests__/support';
import {
  fillField,
  getButton,
  pressButton,
  queryButton,
  renderApp,
  selectRadio,
} from '../../../__tests__/support/screens';

const POSITION = offsetNorth(50);

async function openReport({ hasFix = true } = {}) {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await pressButton('Report incident');
  if (hasFix) {
    await phone.emitFix(POSITION);
  }
  return phone;
}

async function fillRequiredFields() {
  await selectRadio('Security');
  await fillField('Title', ' Cut fence ');
}

test('a report is sent with its fields, photos and position', async () => {
  const phone = await openReport();
  await fillRequiredFields();
  await selectRadio('High');
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Library');

  await pressButton('Submit report');

  const photoUrls = phone.api.listRecords('/media').map(({ id }) => `/media/${id}`);
  expect(photoUrls).toHaveLength(2);
  expect(phone.api.listRecords('/incidents')).toMatchObject([
    { category: 'security', severity: 'high', title: 'Cut fence', photoUrls, ...POSITION },
  ]);
});

test('a submitted report leaves no draft', async () => {
  await openReport();
  await fillRequiredFields();
  await pressButton('Submit report');

  await pressButton('Report incident');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a report needs a category and a title', async () => {
  await openReport();

  await pressButton('Submit report');

  expect(screen.getByText('Choose a category')).toBeVisible();
  expect(screen.getByText('Enter a short title')).toBeVisible();
});

test('a closed report can be finished from Home', async () => {
  await openReport();
  await fillField('Title', 'Cut fence');
  await pressButton('Close');

  await pressButton(/Finish your report/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cut fence');
});

test('Discard empties the form', async () => {
  await openReport();
  await fillRequiredFields();

  await pressButton('Discard');
  await pressButton('Discard report');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a position chosen on the map outranks later fixes', async () => {
  const phone = await openReport();
  await fillRequiredFields();
  await pressButton('Adjust on map');
  await runAction(() => phone.adapters.map.lastProps?.onPress?.(offsetNorth(300)));
  await pressButton('Use this location');

  await phone.emitFix({ ...POSITION, accuracyM: 1 });
  await pressButton('Submit report');

  expect(phone.api.listRecords('/incidents')).toMatchObject([offsetNorth(300)]);
});

test("without a fix, submitting opens the map at the site's centre", async () => {
  const phone = await openReport({ hasFix: false });
  await fillRequiredFields();

  await pressButton('Submit report');
  await pressButton('Use this location');
  await pressButton('Submit report');

  expect(phone.api.listRecords('/incidents')).toMatchObject([SITE_CENTER]);
});

test('refused photo access leaves the camera', async () => {
  const phone = await openReport();
  await phone.setPermission('photos', 'blocked');

  await pressButton('Library');
  await pressButton('Camera');
  await pressButton('Take photo');

  expect(getButton(/Photo access is off/)).toBeVisible();
  expect(screen.getByText('1 of 5')).toBeVisible();
});

test('a sixth photo is not offered', async () => {
  const phone = await openReport();
  phone.adapters.photoLibrary.selectedUris = Array(6).fill('file:///temporary/library.jpg');

  await pressButton('Library');

  expect(screen.getByText('5 of 5')).toBeVisible();
  expect(queryButton('Camera')).toBeNull();
});

test('a photo that does not fit in storage shows an error', async () => {
  const phone = await openReport();
  phone.adapters.imageFiles.isFull = true;

  await pressButton('Library');

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.getByText('0 of 5')).toBeVisible();
});

test('a report that does not fit in storage shows an error and no confirmation', async () => {
  const phone = await openReport();
  await fillRequiredFields();
  phone.adapters.keyValueStorage.isFull = true;

  await pressButton('Submit report');

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.queryByText('Report saved')).toBeNull();
});
