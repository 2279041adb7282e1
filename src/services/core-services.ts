import type { AuthGateway } from "./auth-gateway";
import type { CallFunction } from "./callable-client";
import type { KeyValueStorage } from "./key-value-storage";
import type { ChunkStore, RemoteDatabase } from "./remote-database";

export type AppActivity = "active" | "inactive" | "background";

export interface DeviceEvents {
  subscribeToActivity(listener: (activity: AppActivity) => void): () => void;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

export interface BackendServices {
  auth: AuthGateway;
  database: RemoteDatabase;
  chunkStore: ChunkStore;
  callFunction: CallFunction;
}

/** What the account store, sync and the session need. */
export interface CoreServices extends BackendServices {
  storage: KeyValueStorage;
  deviceEvents: DeviceEvents;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the device's clock in ms since the Unix epoch. */
  getCurrentTime(): number;
}
