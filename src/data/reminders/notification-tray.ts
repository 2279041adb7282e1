import type { AccountStore } from "@/data/store/account-store";
import { hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import type {
  NotificationRequest,
  NotificationScheduler,
} from "@/services/notifications/notification-scheduler";

/** Dismisses the delivered alerts that ask for money which is no longer owed. */
export class NotificationTray {
  /** Mirrors the system's list between reads; undefined when it must be read again. */
  private deliveredRequests: Set<NotificationRequest> | undefined;

  constructor(
    private readonly store: AccountStore,
    private readonly scheduler: NotificationScheduler,
  ) {}

  /** Must be called when the system may have delivered a request since the last read. */
  invalidateCache(): void {
    this.deliveredRequests = undefined;
  }

  async dismissSettledAlerts(): Promise<void> {
    const requests = (this.deliveredRequests ??= new Set(await this.scheduler.listDelivered()));
    for (const request of requests) {
      if (!this.isSettled(request)) continue;
      await this.scheduler.dismissNotification(request.id);
      requests.delete(request);
    }
  }

  private isSettled({ subject: { kind, obligationId, dueDate } }: NotificationRequest): boolean {
    if (kind === "notice" || !obligationId) return false;
    const { itemsById, hasCompletedPull, isRecovering } = this.store.getState();
    const item = itemsById.get(obligationId);
    return item ? !hasUnpaidDue(item, dueDate) : hasCompletedPull && !isRecovering;
  }
}
