const PORT_OFFSETS = {
  auth: 1,
  firestore: 2,
  functions: 3,
  hub: 4,
  logging: 5,
  eventarc: 6,
  tasks: 7,
  firestoreWebSocket: 8,
};

export interface Endpoints {
  host: string;
  appPort: number;
  appUrl: string;
  projectId: string;
  ports: Record<keyof typeof PORT_OFFSETS, number>;
}

/** Derives the emulator addresses from the app's, so several stacks can run side by side. */
export function deriveEndpoints(host: string, appPort: number): Endpoints {
  const portEntries = Object.entries(PORT_OFFSETS).map(([name, offset]) => [
    name,
    appPort + offset,
  ]);
  return {
    host,
    appPort,
    appUrl: `http://${host}:${appPort}`,
    projectId: `demo-siloy-${appPort}`,
    ports: Object.fromEntries(portEntries),
  };
}
