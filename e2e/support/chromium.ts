import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Each starts a renderer process in every window, which costs as much CPU as a short test. */
const UNUSED_RENDERER_FEATURES = [
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

/** Chromium reads only the last `--disable-features`, so that one repeats Playwright's own. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH || findExecutable(EXECUTABLE_NAMES) || MACOS_PATHS.find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

/** Chromium's engine without its browser windows, which needs a third less CPU time. */
export function findHeadlessShellPath(): string | undefined {
  return process.env.CHROMIUM_PATH ? undefined : findExecutable(['chromium-headless-shell']);
}

export function buildLaunchOptions(executablePath: string = findChromiumPath()): LaunchOptions {
  const disabledFeatures = [...PLAYWRIGHT_DISABLED_FEATURES, ...UNUSED_RENDERER_FEATURES];
  return {
    executablePath,
    args: [
      `--disable-features=${disabledFeatures.join(',')}`,
      '--disable-gpu',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
