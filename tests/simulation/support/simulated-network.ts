import type { Transport } from "./memory-database";
import type { Random } from "./random";
import type { AppProcess, Scheduler } from "./scheduler";

export class NetworkError extends Error {}

/** The longest time for which a request or a listener's message is in flight. */
export const MAXIMUM_DELAY_MS = 60_000;
const MAXIMUM_LATENCY_MS = 400;
const REQUEST_FAULTS = ["lost_request", "lost_response", "late_request", "late_response"];

/** A device's connection. */
export class SimulatedNetwork {
  /** The probability that a request or a listener's message meets a fault. */
  faultRate = 0;
  isOnline = true;
  private readonly connectivityListeners = new Set<() => void>();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly random: Random,
    private readonly recordEvent: (name: string) => void,
  ) {}

  setOnline(isOnline: boolean) {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener());
  }

  openTransport(owner: AppProcess, getUserId: Transport["getUserId"]): Transport {
    const { scheduler, random, connectivityListeners } = this;
    return {
      getUserId,
      isOnline: () => this.isOnline && owner.isAlive,
      subscribeToConnectivity(listener) {
        const notifyListeners = () =>
          scheduler.scheduleEvent(
            () => connectivityListeners.has(notifyListeners) && listener(),
            0,
            owner,
          );
        connectivityListeners.add(notifyListeners);
        return () => connectivityListeners.delete(notifyListeners);
      },
      sendRequest: (handleRequest) => this.sendRequest(owner, handleRequest),
      delayMessage: (callback) => {
        const isLate = random.drawBoolean(this.faultRate / 4);
        if (isLate) this.recordEvent("late_snapshot");
        scheduler.scheduleEvent(callback, this.drawDelay(isLate), owner);
      },
    };
  }

  private drawDelay(isLate: boolean) {
    const { random } = this;
    return random.drawInteger(
      isLate ? random.drawElement([5_000, 20_000, MAXIMUM_DELAY_MS]) : MAXIMUM_LATENCY_MS,
    );
  }

  /** A request that was sent reaches the server even if its process is killed meanwhile. */
  private sendRequest<Result>(owner: AppProcess, handleRequest: () => Result) {
    const { scheduler, random } = this;
    const { promise, resolve, reject } = Promise.withResolvers<Result>();
    const fault = random.drawBoolean(this.faultRate) && random.drawElement(REQUEST_FAULTS);
    if (fault) this.recordEvent(fault);
    // A broken connection either reports an error or hangs.
    const breakConnection = () => random.drawBoolean() && reject(new NetworkError());
    const sendResponse = (settle) =>
      scheduler.scheduleEvent(
        () => (fault === "lost_response" || !this.isOnline ? breakConnection() : settle()),
        this.drawDelay(fault === "late_response"),
        owner,
      );
    const receiveRequest = () => {
      try {
        const result = handleRequest();
        sendResponse(() => resolve(result));
      } catch (error) {
        sendResponse(() => reject(error));
      }
    };
    if (fault === "lost_request" || !this.isOnline) sendResponse(breakConnection);
    else scheduler.scheduleEvent(receiveRequest, this.drawDelay(fault === "late_request"), null);
    return promise;
  }
}
