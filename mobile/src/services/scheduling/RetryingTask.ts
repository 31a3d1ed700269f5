import { coalesceCalls } from './coalesceCalls';

/** Runs `task` on request, and again after a delay for as long as it throws. */
export class RetryingTask {
  private failureCount = 0;
  private retryAtMs = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isResetRequested = false;
  private isStopped = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly getDelayMs: (failureCount: number) => number,
  ) {}

  /** Does nothing during a retry delay. */
  readonly runIfDue = coalesceCalls(() => this.runAttempt());

  runNow(): Promise<void> {
    this.isResetRequested = true;
    return this.runIfDue();
  }

  resetFailureCount(): void {
    this.failureCount = 0;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runAttempt(): Promise<void> {
    if (this.isResetRequested) {
      this.isResetRequested = false;
      this.failureCount = 0;
      this.retryAtMs = 0;
    }
    // The system can suspend timers in the background, so the clock decides whether a retry is due.
    if (this.isStopped || Date.now() < this.retryAtMs) {
      return;
    }
    clearTimeout(this.retryTimer);
    try {
      await this.task();
      this.failureCount = 0;
    } catch {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    const delayMs = this.getDelayMs(this.failureCount);
    this.retryAtMs = Date.now() + delayMs;
    this.retryTimer = setTimeout(() => {
      this.retryAtMs = 0;
      void this.runIfDue();
    }, delayMs);
  }
}
