import { type StoreApi, createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { AccountStore } from "@/data/store/account-store";
import { hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import { MILLISECONDS_PER_HOUR } from "@/domain/reminders/wall-clock";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";
import type {
  NotificationPermissions,
  NotificationRequest,
  NotificationScheduler,
} from "@/services/notifications/notification-scheduler";

import { NotificationTray } from "./notification-tray";
import { createRequestPlanner } from "./request-planner";

/** Android can deliver an inexact alarm this long after its time. */
const MAXIMUM_DELIVERY_DELAY_MS = 6 * MILLISECONDS_PER_HOUR;

export interface ReconcilerState {
  /** Undefined until the system has answered. */
  permissions?: NotificationPermissions;
  /** The planned requests in no particular order, whether or not notifications are permitted. */
  plannedRequests?: readonly NotificationRequest[];
  /** The device's clock at the latest run. */
  plannedAt: number;
}

function hasSameContent(
  left: NotificationRequest,
  right: NotificationRequest | undefined,
): boolean {
  return (
    left === right ||
    (left.title === right?.title &&
      left.body === right.body &&
      left.subject.obligationId === right.subject.obligationId &&
      left.subject.dueDate === right.subject.dueDate)
  );
}

/** Keeps the system's pending notifications equal to the plan, one run at a time. */
export class AlertReconciler {
  readonly state: StoreApi<ReconcilerState>;
  private readonly enqueue = createSerialQueue();
  private readonly planRequests = createRequestPlanner();
  private readonly tray: NotificationTray;
  /** Mirrors the system's list between reads, so a run without changes makes no system call. */
  private pendingRequests = new Map<string, NotificationRequest>();
  /** Pending requests whose alarms may be missing or inexact. */
  private unarmedIds = new Set<string>();
  private queuedRun: Promise<void> | undefined;
  private labelLanguage: string | undefined;
  private isSystemStateStale = true;
  private isStopped = false;

  constructor(
    private readonly store: AccountStore,
    private readonly scheduler: NotificationScheduler,
  ) {
    this.tray = new NotificationTray(store, scheduler);
    this.state = createStore(() => ({ plannedAt: store.services.getCurrentTime() }));
  }

  /** Replans and applies the difference. Calls share a run that has not started. Never rejects. */
  reconcileAlerts(): Promise<void> {
    return (this.queuedRun ??= this.enqueue(async () => {
      this.queuedRun = undefined;
      if (this.isStopped) return;
      try {
        await this.prepareSystem();
        await this.applyPlan();
        await this.tray.dismissSettledAlerts();
      } catch (error) {
        this.isSystemStateStale = true;
        logError("Reconciling alerts", error);
      }
    }));
  }

  /** Like `reconcileAlerts`, but first re-reads the system's permissions and pending requests. */
  refreshAlerts(): Promise<void> {
    this.isSystemStateStale = true;
    return this.reconcileAlerts();
  }

  /** Shows `notification` now, and resolves to whether the system accepted it. Never rejects. */
  presentNotification(notification: Omit<NotificationRequest, "fireAt">): Promise<boolean> {
    return this.enqueue(async () => {
      if (this.isStopped || this.state.getState().permissions?.status !== "granted") return false;
      const fireAt = this.store.services.getCurrentTime();
      await this.scheduler.scheduleNotification({ ...notification, fireAt });
      return true;
    }).catch((error) => {
      logError(`Presenting notification ${notification.id}`, error);
      return false;
    });
  }

  /** Prevents further scheduling. Pending notifications stay. */
  stop(): void {
    this.isStopped = true;
  }

  /** Removes every pending and delivered notification, after any run in progress. */
  clearAlerts(): Promise<void> {
    return this.enqueue(() => this.scheduler.clearNotifications());
  }

  private async prepareSystem(): Promise<void> {
    const { scheduler } = this;
    const { language } = i18n;
    if (language !== this.labelLanguage) {
      await scheduler.applyLabels(i18n.t("reminders:labels", { returnObjects: true }));
      this.labelLanguage = language;
    }
    if (!this.isSystemStateStale) return;
    this.isSystemStateStale = false;
    this.tray.invalidateCache();
    const permissions = await scheduler.getPermissions();
    const requests = await scheduler.listPending();
    this.pendingRequests = new Map(requests.map((request) => [request.id, request]));

    const previous = this.state.getState().permissions;
    if (shallow(permissions, previous)) return;
    // This is the first run since launch, or the alarms were set under other permissions.
    if (scheduler.requiresRearming) this.unarmedIds = new Set(this.pendingRequests.keys());
    this.state.setState({ permissions });
  }

  private async applyPlan(): Promise<void> {
    const { scheduler, pendingRequests, unarmedIds } = this;
    const currentTime = this.store.services.getCurrentTime();
    const unverifiedIds = this.listUnverifiedIds(currentTime);
    const capacity = Math.max(0, scheduler.capacity - unverifiedIds.length);
    const plannedRequests = this.planRequests(this.store.getState(), currentTime, capacity);
    this.state.setState({ plannedRequests, plannedAt: currentTime });

    const retainedIds = new Set(unverifiedIds);
    const changedRequests = plannedRequests.filter((request) => {
      retainedIds.add(request.id);
      return (
        !hasSameContent(request, pendingRequests.get(request.id)) || unarmedIds.has(request.id)
      );
    });
    const obsoleteIds: string[] = [];
    pendingRequests.forEach((request, id) => {
      if (!retainedIds.has(id) && !this.isAwaitingDelivery(request, currentTime))
        obsoleteIds.push(id);
    });

    // Cancelling first keeps the pending count within the capacity throughout.
    for (const id of obsoleteIds) {
      if (this.isStopped) return;
      await scheduler.cancelNotification(id);
      if (pendingRequests.get(id)!.fireAt <= currentTime) this.tray.invalidateCache();
      pendingRequests.delete(id);
    }
    if (this.state.getState().permissions?.status !== "granted") return;
    for (const request of changedRequests) {
      if (this.isStopped) return;
      await scheduler.scheduleNotification(request);
      pendingRequests.set(request.id, request);
      unarmedIds.delete(request.id);
    }
  }

  /** Returns whether `request` is past its time, may not have been delivered, and is still owed. */
  private isAwaitingDelivery(
    { fireAt, subject }: NotificationRequest,
    currentTime: number,
  ): boolean {
    if (fireAt > currentTime || currentTime - fireAt > MAXIMUM_DELIVERY_DELAY_MS) return false;
    const { reminders, itemsById } = this.store.getState();
    return reminders.some(({ active, obligationId }) => {
      if (!active || obligationId !== (subject.obligationId ?? obligationId)) return false;
      const item = itemsById.get(obligationId);
      return item !== undefined && hasUnpaidDue(item, subject.dueDate);
    });
  }

  /** Returns the pending requests whose records may be absent only because they await download. */
  private listUnverifiedIds(currentTime: number): string[] {
    const { hasCompletedPull, isRecovering } = this.store.getState();
    if (hasCompletedPull && !isRecovering) return [];
    // Unlike the state, the tables include deleted records.
    const obligations = this.store.database.getTable("obligations");
    const verifiedIds = new Set<string | undefined>();
    this.store.database.getTable("reminders").forEach(({ obligationId }) => {
      if (obligations.has(obligationId)) verifiedIds.add(obligationId);
    });
    const requests = [...this.pendingRequests.values()].filter(
      ({ fireAt, subject }) => fireAt > currentTime && !verifiedIds.has(subject.obligationId),
    );
    // A summary of several obligations has no id, so it is in doubt only when another request is.
    const isInDoubt = requests.some(({ subject }) => subject.obligationId !== undefined);
    return isInDoubt ? requests.map((request) => request.id) : [];
  }
}
