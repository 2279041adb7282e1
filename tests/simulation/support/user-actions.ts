import { createBackup } from "@/data/backup/create-backup";
import { restoreBackup } from "@/data/backup/restore-backup";
import { enterStatement, skipPeriod } from "@/data/commands/adjust-balance";
import { createBudgetEntry, deleteBudgetEntry } from "@/data/commands/budget-entries";
import { recordPayment } from "@/data/commands/record-payment";
import { createObligation, editObligation } from "@/data/commands/save-obligation";
import { deleteReminder, saveReminder } from "@/data/commands/save-reminder";
import { setObligationFlags } from "@/data/commands/set-obligation-flags";
import { undoPayment } from "@/data/commands/undo-payment";
import { markInboxRead } from "@/data/commands/update-inbox";
import { updatePreferences } from "@/data/commands/update-preferences";
import type { Account } from "@/data/session/account";
import { addDays } from "@/domain/calendar-date";
import { listEffectiveRows } from "@/domain/ledger/rows";
import { createEditBaseline } from "@/domain/obligations/edit-baseline";
import { canCorrectRow, canUndoRow, listObligationActions } from "@/domain/payments/permissions";
import { getCorrectionId } from "@/domain/payments/row-ids";

import type { Random } from "./random";
import type { SimulatedDevice } from "./simulated-device";
import type { World } from "./world";

export interface ActionContext extends Account {
  world: World;
  device: SimulatedDevice;
  random: Random;
}

/** Each action by name, with its relative frequency. One that finds no target resolves to false. */
export type ActionTable = Record<
  string,
  [weight: number, run: (context: ActionContext) => unknown]
>;

export const RECEIPT_IMAGE = { bytes: Uint8Array.of(1, 2, 3), width: 1, height: 1 };
const OBLIGATION_TERMS = [
  { type: "one_time", category: "credit_card" },
  { type: "recurring", frequency: "monthly" },
  { type: "installment", frequency: "monthly", installmentCount: 6 },
  { type: "monthly_interest", interestRatePct: 2, interestBasis: "diminishing" },
];

/** Returns an item on which the screens offer `action`. */
export function drawItem({ store, userId, random }: ActionContext, action) {
  const { items } = store.getState();
  return random.drawElement(
    items.filter((item) => listObligationActions(item, userId).includes(action)),
  );
}

async function drawRow(context: ActionContext, isAllowed) {
  const { store, userId, random } = context;
  const obligation = drawItem(context, "recordPayment")?.obligation;
  if (!obligation) return undefined;
  const { payments } = await store.loadHistory(obligation.id);
  const access = { obligation, userId, today: store.getState().today };
  return random.drawElement(listEffectiveRows(payments).filter((row) => isAllowed(access, row)));
}

export async function submitPayment(context: ActionContext, obligationId, correctedRow?) {
  const { world, device, random, userId, store } = context;
  const id = correctedRow ? getCorrectionId(correctedRow.id) : random.drawId();
  const amount = 10_000 + world.payments.length;
  const payment = { id, amount, obligationId, userId, device, isConfirmed: false };
  world.payments.push(payment);
  const paidOn = addDays(store.getState().today, -random.drawInteger(3));
  const input = { id, amount, paidOn, correctedRow };
  const image = random.drawBoolean(0.15) ? RECEIPT_IMAGE : undefined;
  await recordPayment(context, obligationId, input, image);
  payment.isConfirmed = true;
  return store.database.findStoredRecord("payments", payment);
}

export function addObligation({ store, random }: ActionContext) {
  const input = {
    name: "Utang",
    category: "other",
    startBalance: 1_200_000,
    dueDate: "2027-01-07",
    ...random.drawElement(OBLIGATION_TERMS),
  };
  const options = { newId: random.drawId(), shouldRemind: random.drawBoolean() };
  return createObligation(store, input, options);
}

/** Returns an action that calls `run` with an item on which the screens offer `action`. */
function createItemAction(action, run) {
  return (context: ActionContext) => {
    const item = drawItem(context, action);
    return item !== undefined && run(context, item.obligation, item.summary);
  };
}

async function changeTerms({ store, random }: ActionContext, obligation) {
  const { payments } = await store.loadHistory(obligation.id);
  const baseline = createEditBaseline(obligation, payments, store.getState().today);
  const change = random.drawElement([
    { name: random.drawId() },
    { notes: baseline.input.notes ? undefined : random.drawId() },
    { startBalance: 1_200_000 + 600 * random.drawInteger(1_000) },
  ]);
  const edit = { baseline, input: { ...baseline.input, ...change }, scope: baseline.defaultScope };
  await editObligation(store, obligation.id, edit, { newId: random.drawId(), shouldRemind: false });
}

const createFlagAction = (action, flags) =>
  createItemAction(action, ({ store }, { id }) => setObligationFlags(store, id, flags));

export const USER_ACTIONS: ActionTable = {
  add_obligation: [3, addObligation],
  edit_obligation: [8, createItemAction("edit", changeTerms)],
  archive_obligation: [1, createFlagAction("archive", { archived: true })],
  unarchive_obligation: [2, createFlagAction("unarchive", { archived: false })],
  delete_obligation: [2, createFlagAction("delete", { deleted: true })],
  record_payment: [
    22,
    createItemAction("recordPayment", (context, { id }) => submitPayment(context, id)),
  ],
  skip_period: [
    1,
    createItemAction("skip", ({ store }, { id }, { nextDue }) =>
      skipPeriod(store, id, nextDue.date),
    ),
  ],
  enter_statement: [
    4,
    createItemAction("enterStatement", ({ store, random }, { id }) =>
      enterStatement(store, id, {
        issuedOn: store.getState().today,
        dueDate: "2027-01-28",
        minimumDue: 50_000,
        balance: 1_000_000 + random.drawInteger(400_000),
      }),
    ),
  ],
  correct_payment: [
    5,
    async (context) => {
      const row = await drawRow(context, canCorrectRow);
      return row !== undefined && submitPayment(context, row.obligationId, row);
    },
  ],
  void_payment: [
    4,
    async (context) => {
      const row = await drawRow(context, canUndoRow);
      return row !== undefined && undoPayment(context.store, row);
    },
  ],
  change_reminder: [
    2,
    ({ store, random }) => {
      const reminder = random.drawElement(store.getState().reminders);
      if (!reminder) return false;
      if (random.drawBoolean(0.3)) return deleteReminder(store, reminder.id);
      return saveReminder(store, { ...reminder, leadDays: random.drawInteger(8) });
    },
  ],
  change_budget: [
    1,
    ({ store, random }) => {
      const { budgetEntries, today: startDate } = store.getState();
      if (budgetEntries[0]) return deleteBudgetEntry(store, budgetEntries[0].id);
      const terms = { kind: "income", name: "Sweldo", amount: 100, frequency: "once", startDate };
      return createBudgetEntry(store, random.drawId(), terms);
    },
  ],
  change_preference: [
    3,
    ({ store, random }) => updatePreferences(store, { reminderLeadDays: random.drawInteger(8) }),
  ],
  create_backup: [
    3,
    async ({ world, store, services, userId }) =>
      store.getState().hasCompletedPull &&
      world.backups.push({ userId, ...(await createBackup(store, services.computeChecksum)) }),
  ],
  restore_backup: [
    3,
    ({ world, store, services, userId, random }) => {
      const backup = random.drawElement(world.backups.filter((entry) => entry.userId === userId));
      const readReceipt = async () => RECEIPT_IMAGE.bytes;
      return backup !== undefined && restoreBackup(store, services, { ...backup, readReceipt });
    },
  ],
  read_inbox: [
    1,
    ({ device, store }) => {
      const entries = device.readInbox();
      return markInboxRead(store, (entry) => entries.includes(entry));
    },
  ],
};
