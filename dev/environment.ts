import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const BEATLINE_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/beatline');

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function exitUnlessServerIsInstalled(): void {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError("The server's packages are missing. Run: poetry -C server install");
  }
}

export function getSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is empty. Set it in .env or remove it from there.`);
  }
  return value;
}

/** Adds the settings that the environment lacks, from .env and then from dev/defaults.env. */
export function loadSettings(): void {
  for (const fileName of ['.env', 'dev/defaults.env']) {
    const filePath = path.join(ROOT_DIRECTORY, fileName);
    if (existsSync(filePath)) {
      process.loadEnvFile(filePath);
    }
  }
  process.env.MEDIA_DIRECTORY = path.resolve(ROOT_DIRECTORY, getSetting('MEDIA_DIRECTORY'));
  process.env.NEXT_TELEMETRY_DISABLED = '1';
  // Makes the beatline_dev package importable in child processes.
  process.env.PYTHONPATH = import.meta.dirname;
  // Container images often set this. Each Python process then compiles all its imports again.
  delete process.env.PYTHONDONTWRITEBYTECODE;
}

export function getLoopbackUrl(portSettingName: string): string {
  return `http://127.0.0.1:${getSetting(portSettingName)}`;
}

/** For addresses that people open. Processes use `getLoopbackUrl`, which needs no name look-up. */
export function getLocalhostUrl(portSettingName: string): string {
  return `http://localhost:${getSetting(portSettingName)}`;
}
