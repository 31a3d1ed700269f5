import {
  createOfflinePhone,
  createSignedInPhone,
  offsetNorth,
  runAction,
  SECOND_USER,
  SITE_CENTER,
  type TestPhone,
} from '../../../__tests__/support';
import { StorageWriteError } from '../../storage/StorageWriteError';

const FIELDS = {
  category: 'security',
  severity: 'high',
  title: 'Cut fence',
  description: '',
} as const;
const PINNED_LOCATION = { ...SITE_CENTER, source: 'map' } as const;
const PHOTO_URI = 'file:///temporary/back.jpg';

function buildFix(northM: number, accuracyM: number) {
  return { ...offsetNorth(northM), accuracyM, timestampMs: Date.now(), speed: null, mocked: false };
}

async function createPhoneWithDraft() {
  const phone = await createOfflinePhone();
  await phone.session.incidentDraft.updateDraft({ fields: FIELDS });
  await phone.session.incidentDraft.addPhotos([PHOTO_URI]);
  return phone;
}

function submitDraft({ session }: TestPhone) {
  return session.incidentDraft.submitDraft(FIELDS, PINNED_LOCATION);
}

test('a draft and its photo survive a restart', async () => {
  const phone = await createPhoneWithDraft();
  const expectedDraft = phone.session.incidentDraft.draft;

  await phone.restart();

  expect(phone.session.incidentDraft.draft).toEqual(expectedDraft);
  expect(phone.adapters.imageFiles.files.size).toBe(1);
});

test('a submitted draft that was left in storage is not restored', async () => {
  const phone = await createPhoneWithDraft();
  const { draft } = phone.session.incidentDraft;
  await submitDraft(phone);
  await phone.session.drafts.writeValue('incident', draft);

  await phone.restart();
  await phone.setOnline(true);

  expect(phone.session.incidentDraft.draft.id).not.toBe(draft.id);
  expect(phone.api.listRecords('/incidents')).toMatchObject([{ id: draft.id }]);
  expect(phone.api.listRecords('/media')).toHaveLength(1);
});

test('two concurrent submissions queue one incident', async () => {
  const phone = await createPhoneWithDraft();

  await Promise.all([submitDraft(phone), submitDraft(phone)]);

  expect(phone.session.outbox.items).toHaveLength(1);
});

test('a submission that cannot be stored keeps the draft', async () => {
  const phone = await createPhoneWithDraft();
  const expectedDraft = phone.session.incidentDraft.draft;
  phone.adapters.keyValueStorage.isFull = true;

  await expect(submitDraft(phone)).rejects.toThrow(StorageWriteError);

  expect(phone.session.incidentDraft.draft).toEqual(expectedDraft);
});

test('a discarded draft leaves no file', async () => {
  const phone = await createPhoneWithDraft();

  await phone.session.incidentDraft.discardDraft();

  expect(phone.adapters.imageFiles.files.size).toBe(0);
});

test('a discarded draft is not restored', async () => {
  const phone = await createPhoneWithDraft();
  await phone.session.incidentDraft.discardDraft();

  await phone.restart();

  expect(phone.session.incidentDraft.draft.fields.title).toBe('');
});

test('removing a photo deletes its file', async () => {
  const { session, adapters } = await createPhoneWithDraft();

  await session.incidentDraft.removePhoto(session.incidentDraft.draft.photos[0]);

  expect(adapters.imageFiles.files.size).toBe(0);
});

test('concurrent additions stop at 5 photos', async () => {
  const { incidentDraft } = (await createPhoneWithDraft()).session;
  const sourceUris = [PHOTO_URI, PHOTO_URI, PHOTO_URI];

  await Promise.all([incidentDraft.addPhotos(sourceUris), incidentDraft.addPhotos(sourceUris)]);

  expect(incidentDraft.draft.photos).toHaveLength(5);
});

test('a photo that no draft refers to is deleted at the next start', async () => {
  const phone = await createOfflinePhone();
  await phone.session.photos.saveIncidentPhoto(PHOTO_URI);

  await phone.restart();

  expect(phone.adapters.imageFiles.files.size).toBe(0);
});

test("the next user of the phone does not get the first user's draft", async () => {
  const phone = await createSignedInPhone();
  await phone.session.incidentDraft.updateDraft({ fields: FIELDS });

  await runAction(() => phone.services.auth.signOut());
  await phone.signIn(SECOND_USER);

  expect(phone.session.incidentDraft.draft.fields.title).toBe('');
});

test.each([
  { name: 'is refined by a better fix of the same position', northM: 10, expectedAccuracyM: 5 },
  { name: 'stays when the user walks away', northM: 200, expectedAccuracyM: 40 },
])("a draft's location $name", async ({ northM, expectedAccuracyM }) => {
  const { incidentDraft } = (await createPhoneWithDraft()).session;
  incidentDraft.applyFix(buildFix(0, 40));

  incidentDraft.applyFix(buildFix(northM, 5));

  expect(incidentDraft.draft.location).toMatchObject({ accuracyM: expectedAccuracyM });
});

test('an empty draft does not keep the position of an expired fix', async () => {
  const { incidentDraft } = (await createOfflinePhone()).session;
  incidentDraft.applyFix(buildFix(0, 8));

  incidentDraft.applyFix(null);

  expect(incidentDraft.draft.location).toBeNull();
});
