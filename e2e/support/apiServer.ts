import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  BEATLINE_PATH,
  getSetting,
  loadSettings,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from '@beatline/dev/environment';
import { waitForUrl } from '@beatline/dev/waitForUrl';
import getPort from 'get-port';

export type Teardown = () => Promise<void>;

export const CREATE_DATABASE_ARGUMENTS = ['-m', 'beatline_dev.e2e', 'create-test-database'];
const DROP_DATABASE_ARGUMENTS = ['-m', 'beatline_dev.e2e', 'drop-test-database'];
const RESULTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/test-results');

export async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  await promisify(execFile)(command, commandArguments, { cwd: ROOT_DIRECTORY });
}

/** Test workers and child processes inherit these settings. */
function setTestEnvironment(apiPort: number): void {
  loadSettings();
  const databaseUrl = new URL(getSetting('DATABASE_URL'));
  databaseUrl.pathname += `_e2e_${process.pid}`;
  process.env.DATABASE_URL = databaseUrl.href;
  process.env.MEDIA_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'beatline-e2e-'));
  process.env.DASHBOARD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dashboard/out');
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;
}

function startApiProcess(port: number): Teardown {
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

/**
 * Starts the API on a database of its own. `preparations` run concurrently before it, and one of
 * them must create that database.
 */
export async function startApiServer(preparations: (() => Promise<void>)[]): Promise<Teardown> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  const port = await getPort({ host: '127.0.0.1' });
  setTestEnvironment(port);
  let stopApiProcess: Teardown | undefined;

  async function stopApiServer(): Promise<void> {
    await stopApiProcess?.();
    rmSync(getSetting('MEDIA_DIRECTORY'), { recursive: true });
    await runCommand(PYTHON_PATH, DROP_DATABASE_ARGUMENTS);
  }

  const runningPreparations = preparations.map(runPreparation => runPreparation());
  try {
    await Promise.all(runningPreparations);
    stopApiProcess = startApiProcess(port);
    await waitForUrl(`${getSetting('E2E_API_URL')}/health`);
  } catch (error) {
    await Promise.allSettled(runningPreparations);
    await stopApiServer();
    throw error;
  }
  return stopApiServer;
}
