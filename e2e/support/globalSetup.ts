import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '@beatline/dev/environment';
import getPort from 'get-port';
import { preview as startPreviewServer } from 'vite';

import { createTestDatabase, startApiServer, type SetupTask, type Teardown } from './apiServer';

const BUILD_COMMANDS = {
  dashboard: 'npm run build --workspace dashboard',
  preview: 'npm run build:preview --workspace dev',
};

async function buildApp(name: keyof typeof BUILD_COMMANDS): Promise<void> {
  if (!process.env.E2E_SKIP_BUILD?.split(',').includes(name)) {
    console.log(`Building the ${name}`);
    await promisify(exec)(BUILD_COMMANDS[name], { cwd: ROOT_DIRECTORY });
  }
}

/** Builds both apps, and starts the servers that all tests share. */
export async function startServers(createDatabase: SetupTask): Promise<Teardown> {
  const stopApiServer = await startApiServer([
    createDatabase,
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
  return startServers(createTestDatabase);
}
