import type { ChangeSet } from "@/data/store/account-state";
import type { AccountStore } from "@/data/store/account-store";
import { RecordUnavailableError } from "@/domain/account-errors";
import { indexPayees, resolvePayee } from "@/domain/counterparties/payee-suggestions";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import type { LedgerRow } from "@/domain/ledger/types";
import { createAnchor } from "@/domain/obligations/due-anchor";
import type { ObligationEdit } from "@/domain/obligations/edit-baseline";
import type { ObligationInput } from "@/domain/obligations/obligation-input";
import { planEdit } from "@/domain/obligations/plan-edit";
import type { BillSplit, TransferRow } from "@/domain/obligations/split-bill";
import { getTransferId } from "@/domain/payments/row-ids";
import { buildDefaultReminder } from "@/domain/reminders/default-reminder";
import type { Draft } from "@/domain/schemas/fields";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Reminder } from "@/domain/schemas/reminder";
import { i18n } from "@/lib/i18n";

interface SaveOptions {
  /** The id of the obligation that the save creates, if any. Other new records derive theirs from it. */
  newId: string;
  /** Adds the user's default reminder in the same commit. */
  shouldRemind: boolean;
}

function applyKnownPayee(
  store: AccountStore,
  input: ObligationInput,
  previousPayee?: string,
): ObligationInput {
  if (!input.payee) return input;
  const payeeIndex = indexPayees(store.getState().items.map((item) => item.obligation));
  return { ...input, payee: resolvePayee(payeeIndex, input.payee, previousPayee) };
}

function buildObligation(
  store: AccountStore,
  fields: ObligationInput,
  id: string,
): Draft<Obligation> {
  const createdAt = store.services.getCurrentTime();
  return { ...fields, id, ownerId: store.getState().userId, createdAt, deleted: false };
}

/** Returns copies of `sourceReminders`, and the default reminder if requested, for the next due. */
function buildReminders(
  store: AccountStore,
  obligation: Draft<Obligation>,
  rows: readonly LedgerRow[],
  { newId, shouldRemind }: SaveOptions,
  sourceReminders: readonly Reminder[] = [],
): Draft<Reminder>[] {
  const { userId, today, profile } = store.getState();
  const commonInput = {
    obligationId: obligation.id,
    userId,
    terms: obligation,
    nextDueDate: computeLedger(obligation, rows, today).nextDue?.date,
    currentTime: store.services.getCurrentTime(),
  };
  const reminders: Draft<Reminder>[] = sourceReminders.map(
    ({ firstAt, leadDays, repeat, everyHours, untilPaid, active }, index) => {
      const preferences = { reminderTime: firstAt.slice(11), reminderLeadDays: leadDays };
      const id = `${newId}-reminder-${index}`;
      const reminder = buildDefaultReminder({ ...commonInput, id, preferences });
      return { ...reminder, repeat, everyHours, untilPaid, active };
    },
  );
  if (shouldRemind)
    reminders.push(
      buildDefaultReminder({ ...commonInput, id: `${newId}-reminder`, preferences: profile }),
    );
  return reminders;
}

function buildSplitChanges(store: AccountStore, split: BillSplit, options: SaveOptions): ChangeSet {
  const { endedBill, transfer } = split;
  const successor = buildObligation(store, split.successor, options.newId);
  const buildRow = (row: TransferRow, obligationId: string): Payment => ({
    ...row,
    id: getTransferId(successor.id, row.kind),
    obligationId,
    obligationOwnerId: successor.ownerId,
    recordedBy: successor.ownerId,
    note: i18n.t("obligationForm:edit.transferNote"),
    createdAt: successor.createdAt,
  });
  const successorRows = transfer ? [buildRow(transfer.successorRow, successor.id)] : [];
  const sourceReminders = store
    .getState()
    .reminders.filter(({ obligationId }) => obligationId === endedBill.id);
  return {
    obligations: [successor, { ...endedBill, successorId: successor.id }],
    payments: transfer && [buildRow(transfer.endedBillRow, endedBill.id), ...successorRows],
    reminders: buildReminders(store, successor, successorRows, options, sourceReminders),
  };
}

/** Resolves to the id of the new obligation. */
export async function createObligation(
  store: AccountStore,
  input: ObligationInput,
  options: SaveOptions,
): Promise<string> {
  await store.commitChanges(({ today }) => {
    const fields = { ...applyKnownPayee(store, input), ...createAnchor(input, today) };
    const obligation = buildObligation(store, fields, options.newId);
    return { obligations: [obligation], reminders: buildReminders(store, obligation, [], options) };
  });
  return options.newId;
}

/**
 * Applies `edit` to the obligation as it is at commit time. Resolves to `obligationId`, or to
 * `options.newId` when the edit ended the bill and started another.
 */
export async function editObligation(
  store: AccountStore,
  obligationId: string,
  edit: ObligationEdit,
  options: SaveOptions,
): Promise<string> {
  let savedId = obligationId;
  await store.commitChanges(async ({ itemsById, userId, today }) => {
    const current = itemsById.get(obligationId)?.obligation;
    if (current?.ownerId !== userId) throw new RecordUnavailableError("obligations", obligationId);

    const { payments } = await store.loadHistory(obligationId);
    const input = applyKnownPayee(store, edit.input, edit.baseline.input.payee);
    const plan = planEdit(current, payments, { ...edit, input }, today);
    if (plan.kind === "split") {
      savedId = options.newId;
      return buildSplitChanges(store, plan, options);
    }
    const reminders = buildReminders(store, plan.obligation, payments, options);
    return { obligations: [plan.obligation], reminders };
  });
  return savedId;
}
