import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  BEATLINE_PATH,
  getSetting,
  loadSettings,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from '@beatline/dev/environment';
import { waitForUrl } from '@beatline/dev/waitForUrl';
import getPort from 'get-port';
import { preview as startPreviewServer } from 'vite';

export type Teardown = () => Promise<void> | void;

const RESULTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/test-results');
const BUILD_ARGUMENTS = {
  dashboard: ['run', 'build', '--workspace', 'dashboard'],
  preview: ['run', 'build:preview', '--workspace', 'dev'],
};

function runCommand(command: string, commandArguments: string[]): void {
  const result = spawnSync(command, commandArguments, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
  if (result.status !== 0) {
    throw result.error ?? new Error(result.stdout + result.stderr);
  }
}

function buildApps(): void {
  const skippedNames = (process.env.E2E_SKIP_BUILD ?? '').split(',');
  for (const [name, npmArguments] of Object.entries(BUILD_ARGUMENTS)) {
    if (!skippedNames.includes(name)) {
      console.log(`Building the ${name}`);
      runCommand('npm', npmArguments);
    }
  }
}

function createStorage(pythonArguments: string[]): Teardown {
  const databaseUrl = new URL(getSetting('DATABASE_URL'));
  databaseUrl.pathname += `_e2e_${process.pid}`;
  process.env.DATABASE_URL = databaseUrl.href;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'beatline-e2e-'));
  process.env.MEDIA_DIRECTORY = mediaDirectory;
  runCommand(PYTHON_PATH, pythonArguments);
  return () => {
    rmSync(mediaDirectory, { recursive: true });
    runCommand(PYTHON_PATH, ['-m', 'beatline_dev.e2e', 'drop-test-database']);
  };
}

async function startApi(): Promise<Teardown> {
  const port = await getPort({ host: '127.0.0.1' });
  process.env.E2E_API_URL = `http://127.0.0.1:${port}`;
  process.env.DASHBOARD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dashboard/out');
  mkdirSync(RESULTS_DIRECTORY, { recursive: true });
  const logFile = openSync(path.join(RESULTS_DIRECTORY, 'api.log'), 'w');
  const api = spawn(PYTHON_PATH, [BEATLINE_PATH, 'serve', '--port', String(port)], {
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(api, 'exit');
  return async () => {
    api.kill();
    await exit;
  };
}

async function startPreview(): Promise<Teardown> {
  const port = await getPort({ host: '127.0.0.1' });
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;
  const root = path.join(ROOT_DIRECTORY, 'dev/preview');
  const server = await startPreviewServer({ root, preview: { port } });
  return () => server.close();
}

/**
 * Starts the servers that all tests share. Workers inherit the environment that it sets.
 * `pythonArguments` name the command that creates the database.
 */
export async function startServers(pythonArguments: string[]): Promise<Teardown> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  loadSettings();
  const teardowns: Teardown[] = [];

  async function stopServers(): Promise<void> {
    for (const teardown of teardowns.toReversed()) {
      await teardown();
    }
  }

  try {
    teardowns.push(createStorage(pythonArguments));
    buildApps();
    teardowns.push(await startApi());
    teardowns.push(await startPreview());
    await waitForUrl(`${getSetting('E2E_API_URL')}/health`);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}

export default function startTestServers(): Promise<Teardown> {
  return startServers(['-m', 'beatline_dev.e2e', 'create-test-database']);
}
