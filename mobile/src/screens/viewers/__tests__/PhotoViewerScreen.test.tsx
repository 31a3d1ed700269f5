import { fireEvent, screen } from '@testing-library/react-native';

import { buildIssue, createSignedInPhone, TestPhone } from '../../../__tests__/support';
import { pressButton, renderApp } from '../../../__tests__/support/screens';

async function openFirstOfTwoPhotos() {
  await renderApp(await createSignedInPhone());
  await pressButton('Report incident');
  await pressButton('Library');
  await pressButton('Library');
  await pressButton('View Photo 1');
}

function doubleTapFirstPhoto() {
  const event = { nativeEvent: { pageX: 100, pageY: 100 } };
  for (const name of ['responderGrant', 'responderRelease', 'responderGrant', 'responderRelease']) {
    fireEvent(screen.getByLabelText('Photo 1'), name, event);
  }
}

function expectFirstPhotoScale(scale: number) {
  expect(screen.getByLabelText('Photo 1')).toHaveStyle({
    transform: expect.arrayContaining([{ scale }]),
  });
}

test('a double tap zooms in', async () => {
  await openFirstOfTwoPhotos();

  doubleTapFirstPhoto();

  expectFirstPhotoScale(2.5);
});

test('moving to the next photo resets the zoom', async () => {
  await openFirstOfTwoPhotos();
  doubleTapFirstPhoto();

  await pressButton('Next photo');

  expectFirstPhotoScale(1);
});

test('a photo that failed to download can be retried', async () => {
  const phone = new TestPhone();
  const { imageFiles } = phone.adapters;
  imageFiles.downloadFile = () => Promise.reject(new Error('Network request failed'));
  phone.api.snapshot.assignedIssues = [buildIssue({ photoUrls: ['/media/1'] })];
  await phone.signIn();
  await renderApp(phone);
  await pressButton(/Floodlight out/);
  await pressButton('View Photo 1');
  imageFiles.downloadFile = (_url, _headers, fileName) => imageFiles.writeFile(fileName, '');

  await pressButton('Retry');

  expect(screen.getByLabelText('Photo 1')).toBeVisible();
});
