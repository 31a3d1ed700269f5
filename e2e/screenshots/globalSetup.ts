import { getSetting } from '@beatline/dev/environment';

import type { Teardown } from '../support/apiServer';
import { startServers } from '../support/globalSetup';
import { runPython, startPythonProcess } from '../support/python';

/** Starts the test servers on the demo seed, with the simulator's staff on duty. */
export default async function startDemoServers(): Promise<Teardown> {
  const stopServers = await startServers(() => runPython(['-m', 'beatline_dev.seed']));
  const stopSimulator = startPythonProcess(['-m', 'beatline_dev.simulator'], {
    env: { ...process.env, API_URL: getSetting('E2E_API_URL') },
    stdio: 'inherit',
  });
  return async () => {
    await stopSimulator();
    await stopServers();
  };
}
