import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { resolveServerUrl } from './serverUrl';

describe('resolveServerUrl', () => {
  test.each([
    ['android', 'http://10.0.2.2:8000'],
    ['ios', 'http://localhost:8000'],
  ])('a debug build for %s defaults to %s', (platform, expected) => {
    expect(resolveServerUrl({ isRelease: false, platform })).toBe(expected);
  });

  test('a debug build accepts HTTP', () => {
    const configuredUrl = 'http://192.0.2.10:8000';

    expect(resolveServerUrl({ configuredUrl, isRelease: false })).toBe(configuredUrl);
  });

  test.each([undefined, '', 'http://patrol.example.com', 'patrol.example.com', 'https://'])(
    'a release build rejects %p',
    configuredUrl => {
      expect(() => resolveServerUrl({ configuredUrl, isRelease: true })).toThrow(
        'BEATLINE_SERVER_URL must be an HTTPS URL',
      );
    },
  );

  test('credentials are rejected', () => {
    const configuredUrl = 'https://user:password@patrol.example.com';

    expect(() => resolveServerUrl({ configuredUrl, isRelease: true })).toThrow('credentials');
  });

  test('a trailing slash is removed', () => {
    const configuredUrl = 'https://patrol.example.com/';

    expect(resolveServerUrl({ configuredUrl, isRelease: true })).toBe('https://patrol.example.com');
  });
});

describe('compiling index.js for release', () => {
  function compileEntryPoint(serverUrl: string) {
    const script = `require('@babel/core').transformFileSync('index.js', { envName: 'production' }).code`;
    return spawnSync(process.execPath, ['--print', script], {
      cwd: path.resolve(__dirname, '..'),
      encoding: 'utf8',
      env: { ...process.env, BEATLINE_SERVER_URL: serverUrl },
    });
  }

  test('inlines the address', () => {
    const { stdout } = compileEntryPoint('https://patrol.example.com');

    expect(stdout).toMatch(/serverUrl ?= ?"https:\/\/patrol.example.com"/);
  });

  test('fails without an address', () => {
    const { status, stderr } = compileEntryPoint('');

    expect(status).toBe(1);
    expect(stderr).toContain('BEATLINE_SERVER_URL must be an HTTPS URL');
  });
});
