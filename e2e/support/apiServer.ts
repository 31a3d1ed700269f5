import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  BEATLINE_PATH,
  exitUnlessServerIsInstalled,
  getSetting,
  loadSettings,
  ROOT_DIRECTORY,
} from '@beatline/dev/environment';
import { waitForUrl } from '@beatline/dev/waitForUrl';
import getPort from 'get-port';

import { runPython, startPythonProcess, type StopProcess } from './python';

export type SetupTask = () => Promise<unknown>;
export type Teardown = () => Promise<void>;

const RESULTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/test-results');

export async function createTestDatabase(): Promise<void> {
  await runPython(['-m', 'beatline_dev.e2e', 'create-test-database']);
}

async function dropTestDatabase(): Promise<void> {
  await runPython(['-m', 'beatline_dev.e2e', 'drop-test-database']);
}

/** Test workers and child processes inherit these settings. */
function setTestEnvironment(): void {
  loadSettings();
  const databaseUrl = new URL(getSetting('DATABASE_URL'));
  databaseUrl.pathname += `_e2e_${process.pid}`;
  process.env.DATABASE_URL = databaseUrl.href;
  process.env.MEDIA_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'beatline-e2e-'));
  process.env.DASHBOARD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dashboard/out');
}

/** Starts `beatline serve` on the test database. Its output goes to `test-results/api.log`. */
export function startApiProcess(port: number): StopProcess {
  mkdirSync(RESULTS_DIRECTORY, { recursive: true });
  const logFile = openSync(path.join(RESULTS_DIRECTORY, 'api.log'), 'a');
  return startPythonProcess([BEATLINE_PATH, 'serve', '--port', String(port)], {
    stdio: ['ignore', logFile, logFile],
  });
}

/**
 * Starts the API on a database of its own, and sets `E2E_API_URL`. `setupTasks` run concurrently
 * before it, and one of them must create that database.
 */
export async function startApiServer(setupTasks: SetupTask[]): Promise<Teardown> {
  exitUnlessServerIsInstalled();
  setTestEnvironment();
  let stopApiProcess: StopProcess | undefined;

  async function stopApiServer(): Promise<void> {
    await stopApiProcess?.();
    rmSync(getSetting('MEDIA_DIRECTORY'), { recursive: true });
    await dropTestDatabase();
  }

  const runningTasks = setupTasks.map(runTask => runTask());
  try {
    await Promise.all(runningTasks);
    // Another process could take a port that was chosen before the tasks.
    const port = await getPort({ host: '127.0.0.1' });
    process.env.E2E_API_URL = `http://127.0.0.1:${port}`;
    stopApiProcess = startApiProcess(port);
    await waitForUrl(`${process.env.E2E_API_URL}/health`);
  } catch (error) {
    await Promise.allSettled(runningTasks);
    await stopApiServer();
    throw error;
  }
  return stopApiServer;
}
