import reactNativeConfig from '@react-native/eslint-config/flat';
import nextConfig from 'eslint-config-next/core-web-vitals';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const devImports = {
  group: ['@beatline/dev', '@beatline/dev/*', '**/dev/**'],
  message: 'Shipped code must not import dev/.',
};

const deviceLibraryImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    'react-native-compressor',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-vision-camera*',
    '**/device/native',
    '**/device/native/**',
  ],
  message: 'Only mobile/src/device/native may import device libraries. Use DeviceAdapters.',
};

const reactImports = {
  group: ['react', 'react-native', '**/components/**', '**/screens/**', '**/navigation/**'],
  message: 'mobile/src/services must not import React or UI modules.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/.next/',
    '**/dist/',
    '.data/',
    'api-client/src/',
    'dashboard/next-env.d.ts',
    'dashboard/out/',
    'e2e/playwright-report/',
    'e2e/test-results/',
    'mobile/android/',
    'mobile/ios/',
    'server/',
  ]),
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [reactNativeConfig],
    languageOptions: {
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['jsx'] } },
      },
    },
    rules: { 'no-void': 'off' },
  },
  {
    files: ['dashboard/**/*.{ts,tsx}'],
    extends: [nextConfig],
    settings: { next: { rootDir: 'dashboard' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error', curly: 'error' },
  },
  {
    files: ['{dashboard/src,dev,e2e/support,mobile/src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['dashboard/src/**'], [devImports]),
  restrictImports(['mobile/src/**'], [devImports, deviceLibraryImports]),
  restrictImports(['mobile/src/services/**'], [devImports, deviceLibraryImports, reactImports]),
  restrictImports(['mobile/index.js', 'mobile/src/device/native/**'], [devImports]),
  // Tests hand the stand-ins in.
  restrictImports(['mobile/src/**/__tests__/**'], []),
);
