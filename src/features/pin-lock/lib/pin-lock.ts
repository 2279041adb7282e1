import { createStore } from "zustand/vanilla";

import type { Account } from "@/data/session/account";
import {
  type ClockReading,
  type PinRecord,
  addFailure,
  clampLockout,
  clearFailures,
  getRemainingLockoutMs,
  isBackgroundTimeoutReached,
} from "@/domain/pin/pin-policy";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { logError } from "@/lib/log-error";
import type { AppActivity } from "@/services/core-services";
import type { BiometricPrompt } from "@/services/security/security-services";
import type { Services } from "@/services/services";

import { type PinStorage, createPinStorage } from "./pin-storage";

export interface PinLockState {
  /** Only `unlocked` displays the account. `unreadable`: it is unknown whether a PIN is set, or which. */
  status: "loading" | "unreadable" | "locked" | "unlocked";
  record: PinRecord | null;
  isAppActive: boolean;
}

/** One account's PIN and lock state on this device. */
export class PinLock {
  readonly state = createStore<PinLockState>(() => ({
    status: "loading",
    record: null,
    isAppActive: true,
  }));
  private readonly enqueue = createSerialQueue();
  private readonly storage: PinStorage;
  private deactivatedAt: ClockReading | undefined;

  constructor(
    userId: string,
    private readonly services: Services,
  ) {
    this.storage = createPinStorage(userId, services);
  }

  /** Reads the stored record, and unlocks only if there is certainly none. */
  loadRecord(): Promise<void> {
    return this.enqueue(async () => {
      try {
        const storedRecord = await this.storage.readRecord();
        const record = storedRecord && clampLockout(storedRecord, this.services.getCurrentTime());
        this.state.setState({ record, status: record ? "locked" : "unlocked" });
      } catch (error) {
        logError("Reading the PIN record", error);
        this.state.setState({ status: "unreadable" });
      }
    });
  }

  /** Unlocks and removes the PIN, for a user who has just entered the password. Resolves to whether one was set. */
  resetAfterSignIn(): Promise<boolean> {
    this.state.setState({ status: "unlocked" });
    return this.enqueue(async () => {
      const hadPin = await this.storage.readRecord().then(Boolean, () => true);
      if (hadPin) await this.storage.removeRecord();
      return hadPin;
    });
  }

  /**
   * Unlocks and resolves to true if `pin` is correct and no lockout is running. Rejects, without
   * comparing `pin`, when the attempt cannot be stored.
   */
  verifyPin(pin: string): Promise<boolean> {
    return this.enqueue(async () => {
      const { record } = this.state.getState();
      const currentTime = this.services.getCurrentTime();
      if (!record || getRemainingLockoutMs(record, currentTime) > 0) return false;
      // The failure is stored before the comparison, so killing the process cannot discard it.
      const failedRecord = addFailure(record, currentTime);
      await this.storage.writeRecord(failedRecord);
      const isCorrect = (await this.services.hashPin(pin, record.pinSalt)) === record.pinHash;
      if (isCorrect) await this.grantAccess(record);
      else this.state.setState({ record: failedRecord });
      return isCorrect;
    });
  }

  async unlockWithBiometrics(prompt: BiometricPrompt): Promise<void> {
    if (!this.isBiometricUnlockAllowed()) return;
    if (!(await this.services.biometrics.authenticateUser(prompt))) return;
    await this.enqueue(async () => {
      if (this.isBiometricUnlockAllowed()) await this.grantAccess(this.requireRecord());
    });
  }

  setPin(pin: string): Promise<void> {
    return this.updateRecord(async () => {
      const pinSalt = this.services.createId();
      return {
        pinSalt,
        pinHash: await this.services.hashPin(pin, pinSalt),
        failedTries: 0,
        isBiometricUnlockEnabled: this.state.getState().record?.isBiometricUnlockEnabled ?? false,
      };
    });
  }

  setBiometricUnlock(isBiometricUnlockEnabled: boolean): Promise<void> {
    return this.updateRecord(async () => ({ ...this.requireRecord(), isBiometricUnlockEnabled }));
  }

  /** Removes the record and leaves `status` as it is, so it never unlocks. */
  removePin(): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.removeRecord();
      this.state.setState({ record: null });
    });
  }

  handleActivity(activity: AppActivity): void {
    const { getCurrentTime, getMonotonicTime } = this.services;
    const reading = { wallTime: getCurrentTime(), monotonicTime: getMonotonicTime() };
    const isAppActive = activity === "active";
    const start = this.deactivatedAt ?? reading;
    this.deactivatedAt = isAppActive ? undefined : start;
    this.state.setState(({ record, status }) => ({
      isAppActive,
      record: record && clampLockout(record, reading.wallTime),
      status: record && isBackgroundTimeoutReached(start, reading) ? "locked" : status,
    }));
  }

  private isBiometricUnlockAllowed(): boolean {
    const { record } = this.state.getState();
    return (
      record?.isBiometricUnlockEnabled === true &&
      getRemainingLockoutMs(record, this.services.getCurrentTime()) === 0
    );
  }

  private requireRecord(): PinRecord {
    const { record } = this.state.getState();
    if (!record) throw new Error("The operation requires a PIN record, but none is set");
    return record;
  }

  private updateRecord(buildRecord: () => Promise<PinRecord>): Promise<void> {
    return this.enqueue(async () => {
      const record = await buildRecord();
      await this.storage.writeRecord(record);
      this.state.setState({ record });
    });
  }

  private async grantAccess(currentRecord: PinRecord): Promise<void> {
    const record = clearFailures(currentRecord);
    await this.storage
      .writeRecord(record)
      .catch((error) => logError("Resetting failedTries", error));
    this.state.setState({ record, status: "unlocked" });
  }
}

const locksByAccount = new WeakMap<Account, PinLock>();

/** Returns the one lock that the worker and the screens of an open account share. */
export function getPinLock(account: Account): PinLock {
  let lock = locksByAccount.get(account);
  if (!lock) locksByAccount.set(account, (lock = new PinLock(account.userId, account.services)));
  return lock;
}
