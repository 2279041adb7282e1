import { CallableError } from "@/domain/callable-contract";
import {
  applyAdminActionContract,
  listAdminRecordsContract,
} from "@/domain/earnings/admin-callables";
import { AuthError } from "@/services/auth-gateway";
import type { CallFunction } from "@/services/callable-client";
import { type FirebaseClient, createBackendServices } from "@/services/firebase/firebase-client";

import { formatRecords } from "./format-records";
import { type Command, USAGE, parseCommand } from "./parse-command";

export interface AdminConnection {
  firebase: FirebaseClient;
  email: string;
  password: string;
}

const ERROR_MESSAGES: Record<string, string> = {
  invalid_credentials: "The administrator's email and password do not match.",
  offline: "The server is unreachable. Repeating the command is safe.",
  internal: "The server failed; its log has the cause. Repeating the command is safe.",
  forbidden: "This account does not have the admin claim. See docs/back-office.md.",
  not_found: "No record has that ID.",
  status_final: "The record's status is final and cannot change.",
  payout_unfunded:
    "This payout includes a commission that was refunded. Reject it, so that the user can request the rest.",
  commission_committed:
    "A payout has drawn on this commission. If that payout is still open, reject it first.",
};

function describeError(error: Error): string {
  const code =
    error instanceof CallableError ? error.reason : error instanceof AuthError ? error.code : "";
  return ERROR_MESSAGES[code] ?? error.message;
}

async function executeCommand(
  command: Exclude<Command, { kind: "help" }>,
  callFunction: CallFunction,
): Promise<string> {
  if (command.kind === "action") {
    const { isChanged } = await callFunction(applyAdminActionContract, command.request);
    const { action, targetId } = command.request;
    return `${targetId}: ${isChanged ? action : "no change"}`;
  }
  const records: unknown[] = [];
  let cursor: string | undefined;
  do {
    const page = await callFunction(listAdminRecordsContract, { ...command.request, cursor });
    records.push(...page.records);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return formatRecords(command.request.collection, records, command.isCsv);
}

/** Runs the process's command line. `connect` is called only for a valid command that needs the server. */
export async function runAdmin(connect: () => AdminConnection): Promise<void> {
  try {
    const command = parseCommand(process.argv.slice(2));
    if (command.kind === "help") return console.log(USAGE);
    const { firebase, email, password } = connect();
    const { auth, callFunction } = createBackendServices(firebase);
    await auth.signIn(email, password);
    // Signing out stops the token's refresh timer, which would keep the process alive.
    console.log(await executeCommand(command, callFunction).finally(auth.signOut));
  } catch (error) {
    console.error(describeError(error as Error));
    process.exitCode = 1;
  }
}
