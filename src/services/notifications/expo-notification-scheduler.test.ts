import { Platform } from "react-native";

import * as Notifications from "expo-notifications";

import { beforeEach, describe, expect, it, vi } from "vitest";

import { createExpoNotificationScheduler } from "./expo-notification-scheduler";

vi.mock("react-native", () => ({ Platform: {} }));
vi.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: vi.fn(() => ({ remove: vi.fn() })),
  cancelAllScheduledNotificationsAsync: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  dismissAllNotificationsAsync: vi.fn(),
  dismissNotificationAsync: vi.fn(),
  getAllScheduledNotificationsAsync: vi.fn(),
  getExactAlarmPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getLastNotificationResponse: vi.fn(),
  getNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  getPresentedNotificationsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
}));

const subject = { kind: "due", obligationId: "water", dueDate: "2027-01-08" };
const request = {
  id: "water@1",
  fireAt: Date.now() + 86_400_000,
  title: "Water",
  body: "₱480",
  subject,
};

function createScheduler(platform) {
  Platform.OS = platform;
  return createExpoNotificationScheduler();
}

async function scheduleRequest(scheduler, fields = {}) {
  await scheduler.scheduleNotification({ ...request, ...fields });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => vi.resetAllMocks());

describe.each([
  { platform: "ios", capacity: 60, requiresRearming: false, channelIds: [] },
  {
    platform: "android",
    capacity: 400,
    requiresRearming: true,
    channelIds: ["reminders", "notices"],
  },
])("the scheduler on $platform", ({ platform, channelIds, ...limits }) => {
  it("declares the platform's limits, channels and foreground actions", async () => {
    const scheduler = createScheduler(platform);
    expect(scheduler).toMatchObject(limits);
    await scheduler.applyLabels({ recordPayment: "Record payment", snooze: "Snooze 1 hour" });
    expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
      channelIds,
    );
    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith("due", [
      { identifier: "recordPayment", buttonTitle: "Record payment", options },
      { identifier: "snooze", buttonTitle: "Snooze 1 hour", options },
    ]);
  });

  it("schedules a date trigger and lists the same request without reading the trigger", async () => {
    const scheduler = createScheduler(platform);
    const { identifier, content, trigger } = await scheduleRequest(scheduler);
    expect(content).toMatchObject({ sound: true, categoryIdentifier: "due" });
    expect(trigger).toEqual({ type: "date", date: request.fireAt, channelId: "reminders" });
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content }]);
    expect(await scheduler.listPending()).toEqual([request]);
  });

  it("presents a notice whose time has come at once, without sound or actions", async () => {
    const fields = { fireAt: Date.now(), subject: { kind: "notice" } };
    const { content, trigger } = await scheduleRequest(createScheduler(platform), fields);
    expect(trigger).toEqual({ channelId: "notices" });
    expect([content.sound, content.categoryIdentifier]).toEqual([false, undefined]);
  });

  it("delivers and clears the launch response, then later ones", async () => {
    const scheduler = createScheduler(platform);
    const notification = { request: await scheduleRequest(scheduler) };
    const actionIdentifier = "expo.modules.notifications.actions.DEFAULT";
    Notifications.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier });
    const responses = [];
    scheduler.subscribeToResponses((response) => responses.push(response));
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({ notification, actionIdentifier: "snooze" });
    expect(responses).toEqual([
      { action: "open", subject },
      { action: "snooze", subject },
    ]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[request.id]]);
  });

  it("lists a delivered notification and dismisses it by its id", async () => {
    const scheduler = createScheduler(platform);
    const notification = { date: request.fireAt, request: await scheduleRequest(scheduler) };
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([notification]);
    expect(await scheduler.listDelivered()).toEqual([request]);
    await scheduler.dismissNotification(request.id);
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.id);
  });

  it("clears delivered notifications as well as pending ones", async () => {
    await createScheduler(platform).clearNotifications();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledOnce();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledOnce();
  });
});

describe("permissions", () => {
  // The responses are those that the library's native permission modules build.
  it.each([
    ["ios", "before the prompt", "undetermined", false, true, "undetermined"],
    ["ios", "after a refusal", "denied", false, false, "denied"],
    ["ios", "after consent", "granted", true, true, "granted"],
    ["android", "13 before the prompt", "denied", false, true, "undetermined"],
    ["android", "13 after a final refusal", "denied", false, false, "denied"],
    ["android", "13 with notifications disabled", "denied", true, true, "denied"],
    ["android", "after consent", "granted", true, true, "granted"],
  ])("on %s %s", async (platform, _situation, status, granted, canAskAgain, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
    expect(await createScheduler(platform).getPermissions()).toEqual({
      status: expectedStatus,
      allowsExactAlarms: true,
    });
  });

  it("on android include a blocked channel and denied exact alarms", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await createScheduler("android").getPermissions()).toEqual({
      status: "denied",
      allowsExactAlarms: false,
    });
  });
});
