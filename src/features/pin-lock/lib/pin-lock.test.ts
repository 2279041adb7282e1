import { createHash, randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it, vi } from "vitest";

import { MemoryStorage } from "../../../../tests/support/memory-storage";
import { formatCountdown } from "./format-countdown";
import { PinLock } from "./pin-lock";

const PIN = "2580";
const RECORD_KEY = "siloy.pin.maria";
const PROMPT = { promptMessage: "Unlock", cancelLabel: "Cancel" };

let services;
let currentTime;

const getStatus = (lock) => lock.state.getState().status;
const rejectOperation = () => Promise.reject(new Error("Simulated keystore failure"));

async function launchApp(userId = "maria") {
  const lock = new PinLock(userId, services);
  await lock.loadRecord();
  return lock;
}

async function failAttempts(lock, attemptCount) {
  for (let index = 0; index < attemptCount; index++)
    expect(await lock.verifyPin("0000")).toBe(false);
}

beforeEach(async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  currentTime = 1_800_000_000_000;
  const secureStorage = new MemoryStorage();
  services = {
    storage: new MemoryStorage(),
    secureStorage: Object.assign(secureStorage, {
      removeItem: (key) => secureStorage.multiRemove([key]),
    }),
    biometrics: { authenticateUser: vi.fn(async () => true) },
    hashPin: vi.fn(async (pin, salt) =>
      createHash("sha256")
        .update(salt + pin)
        .digest("hex"),
    ),
    createId: randomUUID,
    getCurrentTime: () => currentTime,
    getMonotonicTime: () => currentTime,
  };
  await (await launchApp()).setPin(PIN);
});

describe("PinLock", () => {
  it("locks at launch only for the account that has a PIN", async () => {
    expect(getStatus(new PinLock("maria", services))).toBe("loading");
    expect(getStatus(await launchApp())).toBe("locked");
    expect(getStatus(await launchApp("juan"))).toBe("unlocked");
  });

  it("salts each PIN anew", async () => {
    const lock = await launchApp();
    const previousHash = lock.state.getState().record.pinHash;
    await lock.setPin(PIN);
    expect(lock.state.getState().record.pinHash).not.toBe(previousHash);
  });

  it("refuses the correct PIN during a lockout, also after a restart, and resets the count on success", async () => {
    await failAttempts(await launchApp(), 5);
    const lock = await launchApp();
    currentTime += 29_999;
    expect(await lock.verifyPin(PIN)).toBe(false);
    currentTime += 1;
    expect(await lock.verifyPin(PIN)).toBe(true);
    expect((await launchApp()).state.getState().record.failedTries).toBe(0);
  });

  it("neither ends nor extends a lockout when the clock is set back a year", async () => {
    const runningLock = await launchApp();
    await failAttempts(runningLock, 5);
    currentTime -= 365 * 86_400_000;
    runningLock.handleActivity("active");
    const locks = [runningLock, await launchApp()];
    const verifyAll = () => Promise.all(locks.map((lock) => lock.verifyPin(PIN)));
    currentTime += 29_999;
    expect(await verifyAll()).toEqual([false, false]);
    currentTime += 1;
    expect(await verifyAll()).toEqual([true, true]);
  });

  it("counts attempts that were killed during the comparison", async () => {
    for (let index = 0; index < 5; index++) {
      const comparison = Promise.withResolvers();
      services.hashPin.mockImplementationOnce(() => new Promise(() => comparison.resolve()));
      void (await launchApp()).verifyPin("0000");
      await comparison.promise;
    }
    expect(await (await launchApp()).verifyPin(PIN)).toBe(false);
  });

  it("compares only five of many concurrent attempts", async () => {
    const lock = await launchApp();
    services.hashPin.mockClear();
    await Promise.all([...Array(9).fill("0000"), PIN].map((pin) => lock.verifyPin(pin)));
    expect(services.hashPin).toHaveBeenCalledTimes(5);
    expect(getStatus(lock)).toBe("locked");
  });

  it("stays locked when the attempt cannot be stored", async () => {
    const lock = await launchApp();
    services.secureStorage.setItem = rejectOperation;
    await expect(lock.verifyPin(PIN)).rejects.toThrow("Simulated keystore failure");
    expect(getStatus(lock)).toBe("locked");
  });

  it.each([
    ["throws", () => (services.secureStorage.getItem = rejectOperation)],
    ["holds truncated JSON", () => services.secureStorage.values.set(RECORD_KEY, '{"pinHash')],
    ["holds an incomplete record", () => services.secureStorage.values.set(RECORD_KEY, "{}")],
    ["has lost the record", () => services.secureStorage.values.clear()],
  ])(
    "fails closed, until a password sign-in, when secure storage %s",
    async (_title, damageStorage) => {
      damageStorage();
      const lock = await launchApp();
      expect(await lock.verifyPin(PIN)).toBe(false);
      await lock.unlockWithBiometrics(PROMPT);
      lock.handleActivity("active");
      expect(getStatus(lock)).toBe("unreadable");

      expect(await new PinLock("maria", services).resetAfterSignIn()).toBe(true);
      expect([...services.storage.values, ...services.secureStorage.values]).toEqual([]);
    },
  );

  it("measures each absence separately, from the first deactivation", async () => {
    const lock = await launchApp();
    await lock.verifyPin(PIN);
    const statuses = [59_000, 59_000, 60_000, 0].map((durationMs) => {
      for (const activity of ["inactive", "background"]) {
        lock.handleActivity(activity);
        currentTime += durationMs / 2;
      }
      lock.handleActivity("active");
      return getStatus(lock);
    });
    expect(statuses).toEqual(["unlocked", "unlocked", "locked", "locked"]);
  });

  it("accepts biometrics only when enabled, recognised and not locked out", async () => {
    const lock = await launchApp();
    await lock.unlockWithBiometrics(PROMPT);
    await lock.setBiometricUnlock(true);
    services.biometrics.authenticateUser.mockResolvedValueOnce(false);
    await lock.unlockWithBiometrics(PROMPT);
    await failAttempts(lock, 5);
    await lock.unlockWithBiometrics(PROMPT);
    expect(getStatus(lock)).toBe("locked");

    currentTime += 30_000;
    await lock.unlockWithBiometrics(PROMPT);
    expect(getStatus(lock)).toBe("unlocked");
  });
});

describe("formatCountdown", () => {
  it("adds hours only when needed", () => {
    expect([5, 960, 3840].map(formatCountdown)).toEqual(["0:05", "16:00", "1:04:00"]);
  });
});
