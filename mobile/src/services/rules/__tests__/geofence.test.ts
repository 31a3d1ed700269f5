import { offsetNorth, SITE, SITE_CENTER } from '../../../__tests__/support/records';
import { findClosestSite } from '../geofence';

const CENTER_FIX = { ...SITE_CENTER, accuracyM: 8 };

test('the smallest of overlapping sites is selected', () => {
  const innerSite = { ...SITE, id: 'inner', radiusM: 50 };

  expect(findClosestSite([SITE, innerSite], CENTER_FIX)?.site.id).toBe('inner');
});

test('the nearest site is selected outside every site', () => {
  const northernSite = { ...SITE, id: 'northern', center: offsetNorth(5000) };

  const match = findClosestSite([SITE, northernSite], { ...offsetNorth(4000), accuracyM: 8 });

  expect(match).toMatchObject({ site: { id: 'northern' }, isInside: false });
});

test('a zone of another kind is not a site', () => {
  expect(findClosestSite([{ ...SITE, kind: 'patrolArea' }], CENTER_FIX)).toBeNull();
});
