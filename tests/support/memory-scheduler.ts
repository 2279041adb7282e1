/** An in-memory `NotificationScheduler` that records every call that would reach the system. */
export class MemoryScheduler {
  permissions = { status: "granted", allowsExactAlarms: true };
  labels;
  pending = new Map();
  delivered = [];
  calls = [];
  peakPendingCount = 0;
  responseListener;

  constructor(
    public capacity = 60,
    public requiresRearming = false,
  ) {}

  /** Delivers the requests that are due at `currentTime`. */
  deliverUntil(currentTime) {
    for (const request of this.listSorted().filter(({ fireAt }) => fireAt <= currentTime)) {
      this.pending.delete(request.id);
      this.delivered.push(request);
    }
  }

  listSorted() {
    return [...this.pending.values()].sort((left, right) => left.fireAt - right.fireAt);
  }

  async getPermissions(): Promise<any> {
    this.calls.push("getPermissions");
    return { ...this.permissions };
  }

  async requestPermission() {
    this.permissions.status = "granted";
  }

  async requestExactAlarms() {
    this.permissions.allowsExactAlarms = true;
  }

  async applyLabels(labels) {
    this.calls.push("applyLabels");
    this.labels = labels;
  }

  async listPending() {
    this.calls.push("listPending");
    return structuredClone([...this.pending.values()]);
  }

  async scheduleNotification(request) {
    this.calls.push(`schedule ${request.id}`);
    this.pending.set(request.id, request);
    this.peakPendingCount = Math.max(this.peakPendingCount, this.pending.size);
  }

  async cancelNotification(id) {
    this.calls.push(`cancel ${id}`);
    this.pending.delete(id);
  }

  async listDelivered() {
    this.calls.push("listDelivered");
    return structuredClone(this.delivered);
  }

  async dismissNotification(id) {
    this.calls.push(`dismiss ${id}`);
    this.delivered = this.delivered.filter((request) => request.id !== id);
  }

  async clearNotifications() {
    this.pending.clear();
    this.delivered = [];
  }

  subscribeToResponses(listener) {
    this.responseListener = listener;
    return () => (this.responseListener = undefined);
  }
}
