// These packages are published as ES modules or uncompiled source, so Babel must transform them.
const untranspiledPackages = [
  '@noble/hashes',
  '@react-native[^/]*',
  '@react-navigation',
  'react-native[^/]*',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Other files in __tests__ directories are test helpers.
  testMatch: ['**/*.test.{ts,tsx}'],
  // React Native loads components lazily, so on a cold cache Babel compiles them inside a test.
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
    // The renderer is published compiled, and is by far the largest file that the tests load.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
