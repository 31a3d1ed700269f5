import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { BEATLINE_PATH, PYTHON_PATH } from '@beatline/dev/environment';
import { waitForUrl } from '@beatline/dev/waitForUrl';

/** A further API process on the test database, which one test can kill without affecting others. */
export class KillableApi {
  readonly url: string;
  private process: ChildProcess | null = null;

  constructor(private readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
  }

  async startProcess(): Promise<void> {
    this.process = spawn(PYTHON_PATH, [BEATLINE_PATH, 'serve', '--port', String(this.port)], {
      stdio: 'ignore',
    });
    await waitForUrl(`${this.url}/health`);
  }

  async killProcess(): Promise<void> {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
  }
}
