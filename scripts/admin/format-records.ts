import type { z } from "zod";

import { formatCsv, formatPesos } from "@/domain/csv/write-csv";
import { type AdminListRequest, auditEventSchema } from "@/domain/earnings/admin-callables";
import { toPhilippineDateTime } from "@/domain/earnings/program";
import { commissionSchema, payoutSchema, referralSchema } from "@/domain/earnings/records";

/** The header and then one row of cells per record. */
type Table = string[][];

const DELETED_OWNER = "(deleted)";

const formatInstant = (instant: number): string => toPhilippineDateTime(instant).replace("T", " ");

function defineTable<Value>(
  schema: z.ZodType<Value>,
  getTime: (record: Value) => number,
  columns: Record<string, (record: Value) => string | undefined>,
): (records: unknown[]) => Table {
  return (records) => [
    ["time", ...Object.keys(columns)],
    ...records
      .map((record) => schema.parse(record))
      .sort((left, right) => getTime(left) - getTime(right))
      .map((record) => [
        formatInstant(getTime(record)),
        ...Object.values(columns).map((getCell) => getCell(record) ?? ""),
      ]),
  ];
}

const TABLE_BUILDERS: Record<AdminListRequest["collection"], (records: unknown[]) => Table> = {
  referrals: defineTable(referralSchema, ({ signedUpAt }) => signedUpAt, {
    id: ({ id }) => id,
    user: ({ referrerId }) => referrerId ?? DELETED_OWNER,
    status: ({ status }) => status,
  }),
  commissions: defineTable(commissionSchema, ({ createdAt }) => createdAt, {
    id: ({ id }) => id,
    user: ({ referrerId }) => referrerId ?? DELETED_OWNER,
    status: ({ status, isHeld }) => (isHeld ? "held" : status),
    amount: ({ amount }) => formatPesos(amount),
    available_on: ({ availableOn }) => availableOn,
  }),
  payouts: defineTable(payoutSchema, ({ requestedAt }) => requestedAt, {
    id: ({ id }) => id,
    user: ({ userId }) => userId ?? DELETED_OWNER,
    status: ({ status }) => status,
    amount: ({ amount }) => formatPesos(amount),
    method: ({ method }) => method,
    provider: ({ providerName }) => providerName,
    account_name: ({ accountName }) => accountName,
    account_number: ({ accountNumber }) => accountNumber,
    reason: ({ reason }) => reason,
  }),
  auditEvents: defineTable(auditEventSchema, ({ createdAt }) => createdAt, {
    action: ({ action }) => action,
    target: ({ targetId }) => targetId,
    user: ({ userId }) => userId ?? DELETED_OWNER,
    amount: ({ amount }) => (amount === undefined ? undefined : formatPesos(amount)),
    administrator: ({ actorEmail, actorId }) => actorEmail ?? actorId,
    reason: ({ reason }) => reason,
  }),
};

/** Users choose some of the cells, so control characters are escaped before they reach a terminal. */
function alignColumns(table: Table): string {
  const rows = table.map((row) =>
    row.map((cell) =>
      cell.replace(/\p{C}/gu, (character) => `\\u{${character.codePointAt(0)!.toString(16)}}`),
    ),
  );
  const widths = rows[0]!.map((_, index) =>
    rows.reduce((width, row) => Math.max(width, row[index]!.length), 0),
  );
  return rows
    .map((row) =>
      row
        .map((cell, index) => cell.padEnd(widths[index]!))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}

export function formatRecords(
  collection: AdminListRequest["collection"],
  records: unknown[],
  isCsv: boolean,
): string {
  const table = TABLE_BUILDERS[collection](records);
  return isCsv ? formatCsv(table, "\n") : alignColumns(table);
}
