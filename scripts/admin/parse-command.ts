import { parseArgs } from "node:util";

import type { z } from "zod";

import {
  type AdminAction,
  type AdminListRequest,
  applyAdminActionContract,
  listAdminRecordsContract,
} from "@/domain/earnings/admin-callables";

export const USAGE = `Usage: npm run -s admin -- COMMAND

Lists, oldest first. Each also takes --user UID and --csv.
  commissions list [--status held|pending|available|paid|void]
  referrals list [--status signed_up|converted|ineligible]
  payouts list [--status requested|processing|sent|rejected]
  audit list

Actions. Each leaves an audit record and tells the user, who sees the reason.
  commissions approve ID                 Lift the hold on a commission
  commissions void ID --reason TEXT      Cancel a commission that no payout has drawn on
  referrals ineligible ID --reason TEXT  Bar a referral from earning, and void its commission
  payouts processing ID                  The transfer has started
  payouts sent ID                        The transfer is complete (final)
  payouts reject ID --reason TEXT        Return the amount to the user's balance (final)

Environment (also read from .env)
  EXPO_PUBLIC_FIREBASE_*                     The project, as in .env.example
  SILOY_ADMIN_EMAIL, SILOY_ADMIN_PASSWORD    An account that has the admin claim`;

const LIST_COMMANDS = new Map<string, AdminListRequest["collection"]>([
  ["commissions list", "commissions"],
  ["referrals list", "referrals"],
  ["payouts list", "payouts"],
  ["audit list", "auditEvents"],
]);

const ACTION_COMMANDS = new Map<string, AdminAction["action"]>([
  ["commissions approve", "commission_approved"],
  ["commissions void", "commission_voided"],
  ["referrals ineligible", "referral_ineligible"],
  ["payouts processing", "payout_processing"],
  ["payouts sent", "payout_sent"],
  ["payouts reject", "payout_rejected"],
]);

export type Command =
  | { kind: "help" }
  | { kind: "list"; request: AdminListRequest; isCsv: boolean }
  | { kind: "action"; request: AdminAction };

function getArgumentName(field: PropertyKey | undefined): string {
  return field === "targetId" ? "ID" : `--${field === "userId" ? "user" : String(field)}`;
}

/** Validates with the server's own schema, and reports the first issue by its argument's name. */
function parseRequest<Request>(schema: z.ZodType<Request>, fields: object): Request {
  const result = schema.safeParse(fields, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  if (issue.code === "unrecognized_keys")
    throw new Error(`This command does not take ${getArgumentName(issue.keys[0])}.`);
  const name = getArgumentName(issue.path[0]);
  if (issue.code === "invalid_format")
    throw new Error(`${name}: expected an ID as the lists print it, but got "${issue.input}".`);
  throw new Error(issue.input === undefined ? `Missing ${name}.` : `${name}: ${issue.message}.`);
}

export function parseCommand(args: string[]): Command {
  const { values, positionals, tokens } = parseArgs({
    args,
    tokens: true,
    allowPositionals: true,
    options: {
      help: { type: "boolean", short: "h" },
      status: { type: "string" },
      user: { type: "string" },
      csv: { type: "boolean" },
      reason: { type: "string" },
    },
  });
  if (values.help || args.length === 0 || args[0] === "help") return { kind: "help" };
  // `parseArgs` keeps only the last value, which would silently shorten a list.
  const repeatedOption = tokens
    .flatMap((token) => (token.kind === "option" ? token.name : []))
    .find((option, index, options) => options.indexOf(option) < index);
  if (repeatedOption) throw new Error(`--${repeatedOption} can be given only once.`);

  const name = positionals.slice(0, 2).join(" ");
  const collection = LIST_COMMANDS.get(name);
  const action = ACTION_COMMANDS.get(name);
  if (!collection && !action) throw new Error(`Unknown command "${name}". See --help.`);
  const extraArgument = positionals[action ? 3 : 2];
  if (extraArgument !== undefined) throw new Error(`Unexpected argument "${extraArgument}".`);

  if (action) {
    const fields = { ...values, action, targetId: positionals[2] };
    return { kind: "action", request: parseRequest(applyAdminActionContract.request, fields) };
  }
  const { csv: isCsv = false, user: userId, ...filters } = values;
  const fields = { ...filters, collection, userId };
  return { kind: "list", request: parseRequest(listAdminRecordsContract.request, fields), isCsv };
}
