import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { PYTHON_PATH } from '@beatline/dev/environment';

/** Sends `signal`, by default SIGTERM, and resolves once the process has exited. */
export type StopProcess = (signal?: NodeJS.Signals) => Promise<void>;

/** Runs the server's interpreter to completion, and returns its standard output. */
export async function runPython(pythonArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, pythonArguments);
  return stdout;
}

export function startPythonProcess(pythonArguments: string[], options: SpawnOptions): StopProcess {
  const childProcess = spawn(PYTHON_PATH, pythonArguments, options);
  const exit = once(childProcess, 'exit');
  return async signal => {
    childProcess.kill(signal);
    await exit;
  };
}
