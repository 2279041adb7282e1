import { deriveEndpoints } from "../../dev/endpoints";

export const DEV_ENDPOINTS = deriveEndpoints(
  process.env.SILOY_HOST ?? "127.0.0.1",
  Number(process.env.SILOY_PORT ?? 8081),
);
export const TEST_ENDPOINTS = deriveEndpoints("127.0.0.1", Number(process.env.SILOY_PORT ?? 8181));
