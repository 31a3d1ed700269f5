import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH || [...candidatePaths, ...MACOS_PATHS].find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
