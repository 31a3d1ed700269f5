import { expect, test } from 'vitest';

import { getPhoneUrl } from './phone-url';

test.each([
  ['+44 (0)20 7946-0123', 'tel:+442079460123'],
  ['020 7946 0123 ext. 204', 'tel:02079460123'],
  ['Gate: 204', 'tel:204'],
])('the work phone "%s" links to %s', (phoneNumber, expectedUrl) => {
  expect(getPhoneUrl(phoneNumber)).toBe(expectedUrl);
});
