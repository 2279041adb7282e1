import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { readLocalValue } from "@/data/local-values";
import { CallableError } from "@/domain/callable-contract";

import { createFakeBillingGateway } from "../../../../dev/billing/fake-billing-gateway";
import { openTestStore } from "../../../../tests/support/test-store";
import { startPurchaseWorker } from "./purchase-worker";
import { PURCHASE_STAGE, purchasePremium, restorePurchases } from "./purchases";

vi.mock("@/components/feedback/overlays", () => ({ showToast: vi.fn() }));

async function launchApp(savedStorage?) {
  const { store, storage } = await openTestStore({ storage: savedStorage });
  const services = {
    billing: createFakeBillingGateway({
      storage,
      createId: randomUUID,
      getStoreAccountId: async () => "buyer",
    }),
    callFunction: vi.fn(async () => ({ isPremium: true })),
    deviceEvents: { subscribeToConnectivity: () => () => undefined },
  };
  const account = { store, services };
  onTestFinished(startPurchaseWorker(account).stop);
  const getStage = () => readLocalValue(store.getState(), PURCHASE_STAGE);
  return { account, storage, getStage, ...services };
}

describe("a purchase", () => {
  beforeEach(() => void vi.spyOn(console, "warn").mockImplementation(() => undefined));

  it("completes at the next launch when the process ends right after the charge", async () => {
    const firstRun = await launchApp();
    const { purchase } = firstRun.billing;
    const charge = Promise.withResolvers();
    firstRun.billing.purchase = () => new Promise(() => charge.resolve(purchase()));
    void purchasePremium(firstRun.account);
    const { receipt } = await charge.promise;
    expect(firstRun.callFunction).not.toHaveBeenCalled();

    const secondRun = await launchApp(firstRun.storage);
    await expect.poll(secondRun.getStage, { timeout: 10_000 }).toBe("idle");
    expect(secondRun.callFunction).toHaveBeenCalledExactlyOnceWith(expect.anything(), { receipt });
  });

  it("is retried after network failures until the server answers", async () => {
    const { account, callFunction, getStage } = await launchApp();
    callFunction
      .mockRejectedValueOnce(new CallableError("offline"))
      .mockRejectedValueOnce(new CallableError("internal"));
    expect(await purchasePremium(account)).toBe("unverified");
    await expect.poll(getStage, { timeout: 10_000 }).toBe("idle");
    expect(callFunction).toHaveBeenCalledTimes(3);
  });

  it("is not retried after a refusal, which does not hide another valid receipt", async () => {
    const { account, callFunction, getStage } = await launchApp();
    callFunction.mockRejectedValueOnce(new CallableError("receipt_claimed"));
    expect(await purchasePremium(account)).toBe("receipt_claimed");
    expect(getStage()).toBe("idle");

    await purchasePremium(account);
    callFunction.mockRejectedValueOnce(new CallableError("receipt_claimed"));
    expect(await restorePurchases(account)).toBe("subscribed");
  });
});
