import {
  FakeImageFilesAdapter,
  SAMPLE_JPEG_BASE64,
} from '@beatline/dev/adapters/FakeImageFilesAdapter';
import piexif from 'piexifjs';

import { StorageWriteError } from '../../storage/StorageWriteError';
import { PhotoFiles, type StoredPhoto } from '../PhotoFiles';

const SOURCE_URI = 'file:///temporary/photo.jpg';
const TAKEN_AT = new Date('2027-01-12T23:04:05Z');
const POSITION = { lat: -33.85, lng: -70.6 };
const { GPSIFD, GPSHelper, ImageIFD } = piexif;

let imageFiles: FakeImageFilesAdapter;
let photos: PhotoFiles;

beforeEach(() => {
  imageFiles = new FakeImageFilesAdapter();
  photos = new PhotoFiles(imageFiles, 'user-1');
});

function readBytes(photo: StoredPhoto) {
  return atob(imageFiles.files.get(photo.fileName) ?? '');
}

function buildJpegWithExif() {
  const exif = piexif.dump({
    '0th': { [ImageIFD.Orientation]: 6 },
    GPS: { [GPSIFD.GPSLatitudeRef]: 'N' },
  });
  return btoa(piexif.insert(exif, atob(SAMPLE_JPEG_BASE64)));
}

function buildJpegOfSize(sizeBytes: number) {
  return btoa(atob(SAMPLE_JPEG_BASE64).padEnd(sizeBytes, '\0'));
}

test('a selfie is stamped with its position', async () => {
  const { GPS = {} } = piexif.load(
    readBytes(await photos.saveSelfie(SOURCE_URI, TAKEN_AT, POSITION)),
  );

  expect(
    GPSHelper.dmsRationalToDeg(GPS[GPSIFD.GPSLatitude], GPS[GPSIFD.GPSLatitudeRef]),
  ).toBeCloseTo(POSITION.lat, 5);
  expect(
    GPSHelper.dmsRationalToDeg(GPS[GPSIFD.GPSLongitude], GPS[GPSIFD.GPSLongitudeRef]),
  ).toBeCloseTo(POSITION.lng, 5);
});

test('a selfie without a fix is stamped with its time only', async () => {
  const { GPS } = piexif.load(readBytes(await photos.saveSelfie(SOURCE_URI, TAKEN_AT, null)));

  expect(GPS).toEqual({
    [GPSIFD.GPSDateStamp]: '2027:01:12',
    [GPSIFD.GPSTimeStamp]: [23, 4, 5].map(value => [value, 1]),
  });
});

test("a selfie keeps none of the source's EXIF", async () => {
  imageFiles.encodedJpegBase64 = buildJpegWithExif();

  const exif = piexif.load(readBytes(await photos.saveSelfie(SOURCE_URI, TAKEN_AT, POSITION)));

  expect(exif['0th']?.[ImageIFD.Orientation]).toBeUndefined();
});

test('an incident photo has no EXIF', async () => {
  imageFiles.encodedJpegBase64 = buildJpegWithExif();

  expect(readBytes(await photos.saveIncidentPhoto(SOURCE_URI))).not.toContain('Exif');
});

test('a selfie is encoded again if its EXIF takes it over 400 KB', async () => {
  imageFiles.encodeJpeg = async (_, { quality }) =>
    buildJpegOfSize(quality > 0.5 ? 399_990 : 200_000);

  const photo = await photos.saveSelfie(SOURCE_URI, TAKEN_AT, POSITION);

  expect(readBytes(photo).length).toBeLessThan(201_000);
});

test('a photo that no encoding makes small enough is not stored', async () => {
  imageFiles.encodedJpegBase64 = buildJpegOfSize(400_001);

  await expect(photos.saveSelfie(SOURCE_URI, TAKEN_AT, POSITION)).rejects.toThrow('maxSizeBytes');
  expect(imageFiles.files.size).toBe(0);
});

test("the camera's temporary file is deleted", async () => {
  await photos.saveIncidentPhoto(SOURCE_URI);

  expect(imageFiles.deletedTemporaryUris).toEqual([SOURCE_URI]);
});

test('full storage raises StorageWriteError', async () => {
  imageFiles.isFull = true;

  await expect(photos.saveIncidentPhoto(SOURCE_URI)).rejects.toBeInstanceOf(StorageWriteError);
});

test("only the user's unreferenced selfies count as orphaned", async () => {
  const referencedSelfie = await photos.saveSelfie(SOURCE_URI, TAKEN_AT, POSITION);
  const draftPhoto = await photos.saveIncidentPhoto(SOURCE_URI);
  const otherUserSelfie = await new PhotoFiles(imageFiles, 'user-2').saveSelfie(
    SOURCE_URI,
    TAKEN_AT,
    POSITION,
  );
  await photos.saveSelfie(SOURCE_URI, TAKEN_AT, POSITION);

  await photos.deleteOrphanedPhotos('selfie', [referencedSelfie]);

  expect([...imageFiles.files.keys()]).toEqual(
    [referencedSelfie, draftPhoto, otherUserSelfie].map(photo => photo.fileName),
  );
});
