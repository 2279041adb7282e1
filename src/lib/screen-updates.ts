import { createContext } from "react";

/** Longer than a screen transition, so that hidden screens re-render after it has ended. */
const UPDATE_DELAY_MS = 500;

type Listener = () => void;

/** Relays store changes to one screen: at once, unless the screen is hidden or saving a form. */
export class ScreenUpdates {
  private readonly pendingListeners = new Set<Listener>();
  private readonly delayReasons = { isHidden: false, isSaving: false };
  private isFlushScheduled = false;

  subscribe(
    store: { subscribe: (listener: Listener) => () => void },
    listener: Listener,
  ): () => void {
    const unsubscribe = store.subscribe(() => {
      if (!this.isDelayed()) return listener();
      this.pendingListeners.add(listener);
      this.scheduleFlush();
    });
    return () => {
      unsubscribe();
      this.pendingListeners.delete(listener);
    };
  }

  setDelayReason(reason: keyof ScreenUpdates["delayReasons"], value: boolean): void {
    this.delayReasons[reason] = value;
    if (!this.isDelayed()) this.flushListeners();
  }

  private isDelayed(): boolean {
    return this.delayReasons.isHidden || this.delayReasons.isSaving;
  }

  /** The idle callback lets input and the visible screen's deferred renders go first. */
  private scheduleFlush(): void {
    if (this.isFlushScheduled) return;
    this.isFlushScheduled = true;
    const runFlush = (): void => {
      this.isFlushScheduled = false;
      this.flushListeners();
    };
    setTimeout(() => requestIdleCallback(runFlush, { timeout: UPDATE_DELAY_MS }), UPDATE_DELAY_MS);
  }

  private flushListeners(): void {
    for (const listener of this.pendingListeners) {
      this.pendingListeners.delete(listener);
      listener();
    }
  }
}

/** Null outside a screen, where components subscribe to the store directly. */
export const ScreenUpdatesContext = createContext<ScreenUpdates | null>(null);
