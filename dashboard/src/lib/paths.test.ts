import { expect, test } from 'vitest';

import { getPhoneUrl, getSafeReturnPath } from './paths';

test('a dashboard path is kept with its query string', () => {
  expect(getSafeReturnPath('/admin/patrols/?status=active')).toBe('/admin/patrols/?status=active');
});

test.each([null, 'https://example.test/admin/', '//example.test', '/media/1'])(
  'the return path %s is replaced by the live map',
  candidate => {
    expect(getSafeReturnPath(candidate)).toBe('/admin/');
  },
);

test.each([
  ['+44 (0)20 7946-0123', 'tel:+442079460123'],
  ['020 7946 0123 ext. 204', 'tel:02079460123'],
  ['Gate: 204', 'tel:204'],
])('the work phone "%s" links to %s', (phoneNumber, expectedUrl) => {
  expect(getPhoneUrl(phoneNumber)).toBe(expectedUrl);
});
