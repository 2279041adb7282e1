import type { Endpoints } from "./endpoints";

export interface EmulatorEmail {
  email: string;
  requestType: "VERIFY_EMAIL" | "PASSWORD_RESET";
  oobLink: string;
}

/** Returns the emails that the Auth emulator would have sent, oldest first. */
export async function fetchEmulatorEmails({
  host,
  ports,
  projectId,
}: Endpoints): Promise<EmulatorEmail[]> {
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}
