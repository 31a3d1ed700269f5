import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { PassThrough, type Writable } from 'node:stream';

import concurrently from 'concurrently';

import { demo } from './demo';
import {
  BEATLINE_PATH,
  exitUnlessServerIsInstalled,
  exitWithError,
  getLocalhostUrl,
  getLoopbackUrl,
  getSetting,
  loadSettings,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from './environment';
import { listenOnLoopback } from './listenOnLoopback';
import { waitForUrl } from './waitForUrl';

const BEATLINE_COMMAND = `"${PYTHON_PATH}" "${BEATLINE_PATH}"`;
const SUCCESSFUL_REQUEST_PATTERN = /uvicorn\.access: .* [23]\d\d$/;

interface DevProcess {
  name: string;
  command: string;
  /** The address at which the process answers once it has started. */
  url?: string;
}

function listProcesses(): DevProcess[] {
  return [
    {
      name: 'preview',
      command: 'vite dev/preview --logLevel warn',
      url: `${getLocalhostUrl('PREVIEW_PORT')}/`,
    },
    {
      name: 'dashboard',
      command: `npm run dev --silent --workspace dashboard -- --hostname 127.0.0.1 --port ${getSetting('DASHBOARD_PORT')}`,
      url: `${getLocalhostUrl('DASHBOARD_PORT')}/admin/`,
    },
    {
      name: 'api',
      command: `${BEATLINE_COMMAND} serve --port ${getSetting('API_PORT')}`,
      url: `${getLocalhostUrl('API_PORT')}/health`,
    },
    {
      name: 'proxy',
      command: 'tsx dev/fault-proxy/main.ts',
      url: `${getLocalhostUrl('FAULT_PROXY_PORT')}/__faults`,
    },
    { name: 'worker', command: `${BEATLINE_COMMAND} worker` },
    { name: 'simulator', command: `"${PYTHON_PATH}" -m beatline_dev.simulator` },
  ];
}

function selectProcesses(names: string[]): DevProcess[] {
  const processes = listProcesses();
  const validNames = processes.map(({ name }) => name);
  const unknownName = names.find(name => !validNames.includes(name));
  if (unknownName !== undefined) {
    exitWithError(`Unknown process "${unknownName}". Choose from: ${validNames.join(', ')}.`);
  }
  return processes.filter(({ name }) => names.length === 0 || names.includes(name));
}

async function checkPortIsFree(name: string, port: number): Promise<void> {
  const server = createServer();
  await listenOnLoopback(server, port).catch(() =>
    exitWithError(
      `Port ${port} (${name}) is in use. Free it, or set another in .env (see dev/defaults.env).`,
    ),
  );
  await once(server.close(), 'close');
}

async function printAddresses(processes: DevProcess[]): Promise<void> {
  const lines = ['', 'Beatline is running. Ctrl-C stops it.', ''];
  for (const { name, url } of processes) {
    if (url !== undefined) {
      await waitForUrl(url);
      lines.push(`  ${name.padEnd(10)} ${url}`);
    }
  }
  const { code, staff, admin } = demo.company;
  lines.push(
    '',
    `Company ${code}, guard ${staff.employeeId}, admin ${admin.employeeId}, password ${demo.password}.`,
    "The test logins are in the preview's panel and in dev/demo/demo.json.",
    '',
  );
  console.log(lines.join('\n'));
}

/** Omits successful API requests, because the simulator sends several a second. */
function createLogStream(): Writable {
  const stream = new PassThrough();
  createInterface(stream).on('line', line => {
    if (!SUCCESSFUL_REQUEST_PATTERN.test(line)) {
      console.log(line);
    }
  });
  return stream;
}

loadSettings();
process.env.API_URL = getLoopbackUrl('API_PORT');
const commandArguments = process.argv.slice(2);
const seedOptions = commandArguments.filter(argument => argument === '--reset');
const processes = selectProcesses(commandArguments.filter(argument => argument !== '--reset'));

exitUnlessServerIsInstalled();
for (const { name, url } of processes) {
  if (url !== undefined) {
    await checkPortIsFree(name, Number(new URL(url).port));
  }
}
const seed = spawnSync(PYTHON_PATH, ['-m', 'beatline_dev.seed', ...seedOptions], {
  stdio: 'inherit',
});
if (seed.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(processes, {
  cwd: ROOT_DIRECTORY,
  killOthersOn: ['failure', 'success'],
  outputStream: createLogStream(),
  padPrefix: true,
  prefix: 'name',
  prefixColors: ['auto'],
});
printAddresses(processes).catch(console.error);
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
