import { waitForUrl } from '@beatline/dev/waitForUrl';

import { startApiProcess } from '../support/apiServer';
import type { StopProcess } from '../support/python';

/** A second API process on the test database, which one test can kill without affecting others. */
export class KillableApi {
  readonly url: string;
  private stopProcess: StopProcess | null = null;

  constructor(private readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
  }

  async startProcess(): Promise<void> {
    this.stopProcess = startApiProcess(this.port);
    await waitForUrl(`${this.url}/health`);
  }

  async killProcess(): Promise<void> {
    await this.stopProcess?.('SIGKILL');
  }
}
