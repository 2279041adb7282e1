import { afterEach, describe, expect, it, vi } from "vitest";

import { snoozeAlert } from "@/data/commands/snooze-alert";
import { i18n } from "@/lib/i18n";

import { MemoryScheduler } from "../../../tests/support/memory-scheduler";
import { buildObligation, buildPayment, buildReminder } from "../../../tests/support/records";
import { openReminderDevice } from "../../../tests/support/reminder-device";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";
import { AlertReconciler } from "./alert-reconciler";

const bill = buildObligation(TEST_USER_ID, {
  name: "Water",
  type: "recurring",
  startBalance: 48_000,
  dueDate: "2026-10-15",
});
const debt = buildObligation(TEST_USER_ID, { dueDate: "2026-10-20" });
const billReminder = buildReminder(bill, {
  firstAt: "2026-10-13T09:00",
  anchorDueDate: bill.dueDate,
});
const billPayment = buildPayment(bill, { amount: 48_000, paidOn: "2026-10-10" });
const BILL_RECORDS = { obligations: [bill], reminders: [billReminder] };
const DEBT_RECORDS = { obligations: [debt], reminders: [buildReminder(debt)] };

const openDevice = (scheduler?) => openReminderDevice(BILL_RECORDS, "2026-10-10T10:00", scheduler);
const listBodies = (scheduler) => [...new Set(scheduler.listSorted().map(({ body }) => body))];
const countCalls = (calls, name) => calls.filter((call) => call.startsWith(name)).length;

afterEach(async () => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  await i18n.changeLanguage("en");
});

describe("alert content", () => {
  it("names the bill, the amount and when it is due", async () => {
    const { scheduler } = await openDevice();
    expect(scheduler.pending.size).toBe(30);
    expect(scheduler.listSorted()[0]).toMatchObject({
      title: "Water",
      subject: { kind: "due", obligationId: bill.id, dueDate: "2026-10-15" },
    });
    expect(listBodies(scheduler)).toEqual([
      "₱480 is due on Thu, Oct 15.",
      "₱480 is due tomorrow, Oct 15.",
      "₱480 is due today, Oct 15.",
      "₱480 has been due since Oct 15.",
    ]);
  });

  it.each([
    [2_400, "₱504 is due today, Nov 1."],
    [400, "₱524 has been due since Oct 15."],
  ])("asks for a loan's whole balance at maturity, after %i paid", async (amount, expectedBody) => {
    const loan = { ...bill, type: "monthly_interest", interestRatePct: 5, endDate: "2026-11-01" };
    const { scheduler, commitAndReconcile } = await openDevice();
    await commitAndReconcile({ obligations: [loan], payments: [{ ...billPayment, amount }] });
    const fireAt = new Date("2026-11-01T09:00").getTime();
    expect(scheduler.pending.get(`${loan.id}@${fireAt}`)).toMatchObject({
      body: expectedBody,
      subject: { dueDate: "2026-11-15" },
    });
  });

  it("includes the dues that have accumulated by the alert's date", async () => {
    const { scheduler } = await openReminderDevice(BILL_RECORDS, "2026-11-10T10:00");
    expect(listBodies(scheduler)).toEqual([
      "₱480 has been due since Oct 15.",
      "₱960 has been due since Oct 15.",
    ]);
    expect(scheduler.listSorted().at(-1).subject.dueDate).toBe("2026-11-15");
  });

  it("is rescheduled when amounts are hidden and when the language changes", async () => {
    const { scheduler, commitAndReconcile } = await openDevice();
    await commitAndReconcile(({ profile }) => ({
      users: [{ ...profile, hideAlertAmounts: true }],
    }));
    expect(listBodies(scheduler).join()).not.toMatch(/₱|480/);
    await i18n.changeLanguage("fil");
    await commitAndReconcile({});
    expect(listBodies(scheduler)[1]).toBe("May bayad na due bukas, Okt 15.");
    expect(scheduler.labels.recordPayment).toBe("Itala ang bayad");
  });
});

describe("AlertReconciler", () => {
  it("leaves November's alerts after October is paid, and restores October's on undo", async () => {
    const { commitAndReconcile, listPendingTimes } = await openDevice();
    const octoberTimes = listPendingTimes();
    await commitAndReconcile({ payments: [billPayment] });
    expect(listPendingTimes()[0]).toBe("2026-11-13T09:00");
    await commitAndReconcile({
      payments: [{ ...billPayment, id: "undo", kind: "void", voidedPaymentId: billPayment.id }],
    });
    expect(listPendingTimes()).toEqual(octoberTimes);
  });

  it.each([
    ["archiving", { obligations: [{ ...bill, archived: true }] }],
    ["deleting", { obligations: [{ ...bill, deleted: true }] }],
    ["pausing the reminder", { reminders: [{ ...billReminder, active: false }] }],
    ["deleting the reminder", { reminders: [{ ...billReminder, deleted: true }] }],
  ])("cancels every alert after %s", async (_title, changes) => {
    const { scheduler, commitAndReconcile } = await openDevice();
    await commitAndReconcile(changes);
    expect(scheduler.pending.size).toBe(0);
  });

  it("calls the system only for alerts that changed", async () => {
    const { commitAndReconcile } = await openDevice();
    await commitAndReconcile(DEBT_RECORDS);
    expect(await commitAndReconcile({ obligations: [{ ...bill, notes: "Maynilad" }] })).toEqual([]);
    expect(await commitAndReconcile({ reminders: [{ ...billReminder, id: "copy" }] })).toEqual([]);
    const calls = await commitAndReconcile({ payments: [{ ...billPayment, amount: 100 }] });
    expect(calls).toEqual(Array(30).fill(expect.stringContaining(`schedule ${bill.id}`)));
  });

  it.each([
    ["iOS", 60, false, 0],
    ["Android", 400, true, 30],
  ])(
    "adds no duplicate in three launches on %s",
    async (_platform, capacity, requiresRearming, expectedCallCount) => {
      const { store, scheduler, listPendingTimes } = await openDevice(
        new MemoryScheduler(capacity, requiresRearming),
      );
      const expectedTimes = listPendingTimes();
      for (let launchCount = 0; launchCount < 3; launchCount++) {
        scheduler.calls = [];
        const reconciler = new AlertReconciler(store, scheduler);
        await Promise.all([reconciler.refreshAlerts(), reconciler.reconcileAlerts()]);
        await reconciler.refreshAlerts();
        expect(listPendingTimes()).toEqual(expectedTimes);
        expect(countCalls(scheduler.calls, "schedule")).toBe(expectedCallCount);
      }
    },
  );

  it("schedules once permission is granted, and again once exact alarms are", async () => {
    const scheduler = new MemoryScheduler(400, true);
    scheduler.permissions = { status: "denied", allowsExactAlarms: false };
    const { reconciler } = await openDevice(scheduler);
    expect(scheduler.pending.size).toBe(0);
    for (const prompt of ["requestPermission", "requestExactAlarms"]) {
      await scheduler[prompt]();
      await reconciler.refreshAlerts();
      expect(countCalls(scheduler.calls.splice(0), "schedule")).toBe(30);
    }
  });

  it("keeps wall-clock times after a time zone change", async () => {
    vi.stubEnv("TZ", "Asia/Manila");
    const { scheduler, commitAndReconcile } = await openDevice();
    vi.stubEnv("TZ", "Asia/Dubai");
    await commitAndReconcile({});
    expect(scheduler.pending.size).toBe(30);
    expect(scheduler.listSorted()[0].fireAt).toBe(Date.parse("2026-10-13T09:00+04:00"));
  });

  it("cancels an alarm that the system is delivering late only once its due is paid", async () => {
    const { clock, commitAndReconcile, listPendingTimes } = await openDevice();
    clock.currentTime = new Date("2026-10-13T09:20").getTime();
    await commitAndReconcile({});
    expect(listPendingTimes()[0]).toBe("2026-10-13T09:00");
    await commitAndReconcile({ payments: [billPayment] });
    expect(listPendingTimes()[0]).toBe("2026-11-13T09:00");
  });

  it("keeps the alerts of records that await download, but not of a debt known to be paid", async () => {
    const { scheduler, clock, commitAndReconcile } = await openDevice();
    await commitAndReconcile(DEBT_RECORDS);
    const { store: partialStore } = await openTestStore({ clock });
    await partialStore.commitChanges({
      ...DEBT_RECORDS,
      payments: [buildPayment(debt, { amount: debt.startBalance })],
    });
    await new AlertReconciler(partialStore, scheduler).reconcileAlerts();
    expect(scheduler.listSorted().map(({ title }) => title)).toEqual(Array(30).fill("Water"));
  });

  it("schedules a snooze, which a payment of that due cancels", async () => {
    const { store, advanceClock, commitAndReconcile, listPendingTimes } = await openDevice();
    advanceClock("2026-10-13T09:05");
    await snoozeAlert(store, bill.id, "2026-10-15");
    await commitAndReconcile({});
    expect(listPendingTimes().slice(0, 2)).toEqual(["2026-10-13T10:05", "2026-10-14T09:00"]);
    await commitAndReconcile({ payments: [billPayment] });
    expect(listPendingTimes()[0]).toBe("2026-11-13T09:00");
  });

  it("completes the plan in the run after a system call fails", async () => {
    const scheduler = new MemoryScheduler();
    vi.spyOn(console, "warn").mockImplementation(() => {});
    vi.spyOn(scheduler, "scheduleNotification").mockRejectedValueOnce(
      new Error("Simulated failure"),
    );
    const { reconciler } = await openDevice(scheduler);
    await reconciler.reconcileAlerts();
    expect(scheduler.pending.size).toBe(30);
  });

  it("leaves nothing pending when sign-out interrupts a run", async () => {
    const { store, scheduler, reconciler } = await openDevice();
    await store.commitChanges(DEBT_RECORDS);
    const run = reconciler.reconcileAlerts();
    while (scheduler.pending.size === 30) await Promise.resolve();
    reconciler.stop();
    await Promise.all([reconciler.clearAlerts(), run, reconciler.refreshAlerts()]);
    expect(scheduler.pending.size).toBe(0);
  });
});

describe("a delivered alert", () => {
  it.each([
    ["is dismissed once its due is paid", { payments: [billPayment] }, 0],
    ["is dismissed once its bill is archived", { obligations: [{ ...bill, archived: true }] }, 0],
    ["is dismissed once its bill is deleted", { obligations: [{ ...bill, deleted: true }] }, 0],
    ["stays after a partial payment", { payments: [{ ...billPayment, amount: 100 }] }, 2],
  ])("%s", async (_title, changes, expectedCount) => {
    const { scheduler, reconciler, advanceClock, commitAndReconcile } = await openDevice();
    const subject = { kind: "notice", obligationId: bill.id };
    await reconciler.presentNotification({ id: "notice", title: "Jun", body: "Water", subject });
    advanceClock("2026-10-13T10:00");
    await reconciler.refreshAlerts();
    advanceClock("2026-10-14T10:00");

    await commitAndReconcile(changes);
    expect(scheduler.delivered.map((request) => request.subject.kind)).toEqual([
      "notice",
      ...Array(expectedCount).fill("due"),
    ]);
  });
});
