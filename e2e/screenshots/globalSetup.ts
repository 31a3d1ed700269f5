import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getSetting, PYTHON_PATH } from '@beatline/dev/environment';

import type { Teardown } from '../support/apiServer';
import { startServers } from '../support/globalSetup';

/** Starts the test servers on the demo seed, with the simulator's staff on duty. */
export default async function startDemoServers(): Promise<Teardown> {
  const stopServers = await startServers(['-m', 'beatline_dev.seed']);
  const simulator = spawn(PYTHON_PATH, ['-m', 'beatline_dev.simulator'], {
    env: { ...process.env, API_URL: getSetting('E2E_API_URL') },
    stdio: 'inherit',
  });
  const exit = once(simulator, 'exit');
  return async () => {
    simulator.kill();
    await exit;
    await stopServers();
  };
}
