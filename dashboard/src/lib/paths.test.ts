import { expect, test } from 'vitest';

import { getSafeReturnPath } from './paths';

test('a dashboard path is kept with its query string', () => {
  expect(getSafeReturnPath('/admin/patrols/?status=active')).toBe('/admin/patrols/?status=active');
});

test.each([null, 'https://example.test/admin/', '//example.test', '/media/1'])(
  'the return path %s is replaced by the live map',
  candidate => {
    expect(getSafeReturnPath(candidate)).toBe('/admin/');
  },
);
