import type { PushPayload } from "@/domain/schemas/notice";

import type { PushGateway } from "../../functions/src/push/push-gateway";

/** Records registrations and messages in memory. */
export class FakePushGateway implements PushGateway {
  readonly devices: { userId: string; token: string }[] = [];
  readonly sentMessages: { userId: string; payload: PushPayload }[] = [];
  /** The number of upcoming sends that fail. */
  pendingFailureCount = 0;

  async registerDevice(userId: string, token: string): Promise<void> {
    this.devices.push({ userId, token });
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount--;
      throw new Error(`Simulated failure of push ${payload.id}`);
    }
    const isRepeated = this.sentMessages.some(
      (message) => message.userId === userId && message.payload.id === payload.id,
    );
    if (!isRepeated) this.sentMessages.push({ userId, payload });
  }
}
