import path from 'node:path';

import { PYTHON_PATH, ROOT_DIRECTORY } from '@beatline/dev/environment';
import getPort from 'get-port';
import { preview as startPreviewServer } from 'vite';

import { CREATE_DATABASE_ARGUMENTS, runCommand, startApiServer, type Teardown } from './apiServer';

const BUILD_ARGUMENTS = {
  dashboard: ['run', 'build', '--workspace', 'dashboard'],
  preview: ['run', 'build:preview', '--workspace', 'dev'],
};

async function buildApp(name: keyof typeof BUILD_ARGUMENTS): Promise<void> {
  if (!process.env.E2E_SKIP_BUILD?.split(',').includes(name)) {
    console.log(`Building the ${name}`);
    await runCommand('npm', BUILD_ARGUMENTS[name]);
  }
}

/** Starts the servers that all tests share. `pythonArguments` create the database. */
export async function startServers(pythonArguments: string[]): Promise<Teardown> {
  const stopApiServer = await startApiServer([
    () => runCommand(PYTHON_PATH, pythonArguments),
    () => buildApp('dashboard'),
    () => buildApp('preview'),
  ]);
  try {
    const port = await getPort({ host: '127.0.0.1' });
    process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;
    const root = path.join(ROOT_DIRECTORY, 'dev/preview');
    const previewServer = await startPreviewServer({ root, preview: { port } });
    return () => previewServer.close().finally(stopApiServer);
  } catch (error) {
    await stopApiServer();
    throw error;
  }
}

export default function startTestServers(): Promise<Teardown> {
  return startServers(CREATE_DATABASE_ARGUMENTS);
}
