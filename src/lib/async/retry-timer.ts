const INITIAL_DELAY_MS = 1_000;
const MAXIMUM_DELAY_MS = 30_000;

/** Schedules retries of one operation with capped exponential backoff and jitter. */
export class RetryTimer {
  failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  /** Records a failure and schedules the next attempt. */
  scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount++, MAXIMUM_DELAY_MS);
    this.cancelRetry();
    this.timer = setTimeout(this.retry, delayMs * (0.5 + Math.random() / 2));
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
  }

  /** Records a success, so that the next failure starts from the initial delay. */
  resetBackoff(): void {
    this.cancelRetry();
    this.failureCount = 0;
  }
}
