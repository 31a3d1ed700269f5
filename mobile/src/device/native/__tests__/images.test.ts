import { Buffer } from 'node:buffer';

import { isImageSignature, SIGNATURE_BYTE_COUNT } from '../images/imageSignature';
import { buildCompressorOptions, removeLineBreaks } from '../images/jpegEncoding';
import { buildPickerOptions, getPickedUris } from '../images/photoPicker';

describe('JPEG encoding', () => {
  const options = buildCompressorOptions({ maxDimensionPx: 1280, quality: 0.7 }, 'uri');

  test('limits both dimensions at the requested quality', () => {
    expect(options).toMatchObject({ maxWidth: 1280, maxHeight: 1280, quality: 0.7 });
  });

  test('requests base64 JPEG output, which is never the source file', () => {
    expect(options).toMatchObject({ output: 'jpg', returnableOutputType: 'base64' });
  });

  test('removes the line breaks from wrapped base64', () => {
    expect(removeLineBreaks('/9j/\n4AAQ\n')).toBe('/9j/4AAQ');
  });
});

describe('isImageSignature', () => {
  test.each([
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe1], true],
    ['a PNG', [0x89, 0x50, 0x4e, 0x47], true],
    ['an HTML page', '<!doctype html>', false],
    ['an empty body', '', false],
  ])('classifies %s', (_description, body, expected) => {
    const signature = Buffer.from(body).subarray(0, SIGNATURE_BYTE_COUNT).toString('base64');

    expect(isImageSignature(signature)).toBe(expected);
  });
});

describe('photo picker', () => {
  test('limits the selection to maxCount photos', () => {
    expect(buildPickerOptions(3)).toMatchObject({ mediaType: 'photo', selectionLimit: 3 });
  });

  test('requests a quality below 1, so that iOS converts HEIC', () => {
    expect(buildPickerOptions(3).quality).toBeLessThan(1);
  });

  test('rejects a maxCount of 0', () => {
    expect(() => buildPickerOptions(0)).toThrow('maxCount must be at least 1, got 0');
  });

  test('returns no URIs when the user cancels', () => {
    expect(getPickedUris({ didCancel: true }, 5)).toEqual([]);
  });

  test('returns at most maxCount URIs', () => {
    const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }, { uri: 'file:///3.jpg' }];

    expect(getPickedUris({ assets }, 2)).toEqual(['file:///1.jpg', 'file:///2.jpg']);
  });

  test('throws when the picker reports an error', () => {
    expect(() => getPickedUris({ errorCode: 'permission' }, 5)).toThrow('code permission');
  });
});
