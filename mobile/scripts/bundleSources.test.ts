import { findForbiddenSources } from './bundleSources';

// The directory name checks that only the path inside the repository is classified.
const REPOSITORY_DIRECTORY = '/projects/dev/beatline';

test.each([
  'mobile/index.js',
  'mobile/app.json',
  'mobile/src/device/native/index.ts',
  'api-client/src/sdk.gen.ts',
  'node_modules/library/dev/index.js',
  'mobile/node_modules/library/index.js',
])('%s may ship', source => {
  const sources = [`${REPOSITORY_DIRECTORY}/${source}`];

  expect(findForbiddenSources(sources, REPOSITORY_DIRECTORY)).toEqual([]);
});

test.each([
  'dev/FakePushGateway.ts',
  'dev/node_modules/library/index.js',
  'node_modules/@beatline/dev/adapters/index.ts',
  'mobile/src/services/outbox.test.ts',
  'mobile/src/__tests__/builders.ts',
])('%s is forbidden', source => {
  const sources = [`${REPOSITORY_DIRECTORY}/${source}`];

  expect(findForbiddenSources(sources, REPOSITORY_DIRECTORY)).toEqual([source]);
});

test('virtual modules are ignored', () => {
  expect(findForbiddenSources(['__prelude__'], REPOSITORY_DIRECTORY)).toEqual([]);
});
