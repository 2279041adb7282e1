import { createContext } from "react";

/** Longer than a screen transition, so that hidden screens re-render after it has ended. */
const HIDDEN_UPDATE_DELAY_MS = 500;

type Subscribe = (listener: () => void) => () => void;

/** Relays state changes to one screen: at once while it has focus, and otherwise after a delay. */
export class ScreenUpdates {
  private readonly listeners = new Set<() => void>();
  private isFocused = true;
  private timer: ReturnType<typeof setTimeout> | undefined;

  readonly subscribe: Subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly handleChange = (): void => {
    if (this.isFocused) this.notifyListeners();
    else this.timer ??= setTimeout(() => this.notifyListeners(), HIDDEN_UPDATE_DELAY_MS);
  };

  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
    if (isFocused && this.timer !== undefined) this.notifyListeners();
  }

  private notifyListeners(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.listeners.forEach((listener) => listener());
  }
}

/** Null outside a screen, where components subscribe to the store directly. */
export const ScreenUpdatesContext = createContext<ScreenUpdates | null>(null);
