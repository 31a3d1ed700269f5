/** Builds and verifies the release bundles in dist/. Needs neither platform's SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenSources } from './bundleSources';
import { resolveServerUrl } from './serverUrl';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

// A reserved name that never resolves. Gradle and Xcode do not read dist/: they bundle again, and
// fail without BEATLINE_SERVER_URL.
const UNCONFIGURED_SERVER_URL = 'https://beatline.invalid';

function resolvePackageFile(packageName: string, relativePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function getHermesCompilerPath(): string {
  const executables: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const executable = executables[process.platform] ?? 'linux64-bin/hermesc';
  return resolvePackageFile('hermes-compiler', `hermesc/${executable}`);
}

function runMetro(platform: string, scriptPath: string, serverUrl: string): void {
  const cliArguments = [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${scriptPath}.map`,
    `--assets-dest=${path.dirname(scriptPath)}`,
  ];
  execFileSync(process.execPath, [resolvePackageFile('react-native', 'cli.js'), ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, BEATLINE_SERVER_URL: serverUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function verifySources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, REPOSITORY_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(`Release bundle contains development code: ${forbiddenSources.join(', ')}`);
  }
}

function buildBundle(platform: string, serverUrl: string): void {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const scriptPath = path.join(platformDirectory, 'index.js');
  const bytecodePath = path.join(platformDirectory, 'index.hbc');
  mkdirSync(platformDirectory, { recursive: true });

  runMetro(platform, scriptPath, serverUrl);
  verifySources(`${scriptPath}.map`);
  const hermesArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, scriptPath];
  execFileSync(getHermesCompilerPath(), hermesArguments, { stdio: 'inherit' });

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`Built ${path.relative(REPOSITORY_DIRECTORY, bytecodePath)} (${sizeMb} MB)`);
}

function buildBundles(): void {
  const configuredUrl = process.env.BEATLINE_SERVER_URL || UNCONFIGURED_SERVER_URL;
  const serverUrl = resolveServerUrl({ configuredUrl, isRelease: true });
  console.log(`Building release bundles for ${serverUrl}`);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  buildBundle('android', serverUrl);
  buildBundle('ios', serverUrl);
}

buildBundles();
