import { execFile } from "node:child_process";
import { promisify } from "node:util";

import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import {
  applyAdminActionContract,
  listAdminRecordsContract,
} from "@/domain/earnings/admin-callables";
import { requestPayoutContract } from "@/domain/earnings/payouts";

import { releaseDueCommissions } from "../../functions/src/earnings/scheduled-jobs";
import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import { buildPayout, buildPayoutRequest } from "../support/earnings-records";
import {
  createAdministrator,
  createReferralScenario,
  readDocumentData,
} from "../support/earnings-server";
import { adminAuth, createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";

async function runAdminCommand({ email, password }, ...args) {
  const env = {
    ...process.env,
    SILOY_HOST: TEST_ENDPOINTS.host,
    SILOY_PORT: String(TEST_ENDPOINTS.appPort),
    SILOY_ADMIN_EMAIL: email,
    SILOY_ADMIN_PASSWORD: password,
  };
  return (await promisify(execFile)("npm", ["run", "-s", "admin:dev", "--", ...args], { env }))
    .stdout;
}

const parseCsv = (text) => Papa.parse(text.trim(), { header: true }).data;

describe("the back office", () => {
  it("takes ten referrals through release, request, rejection and a second request to sent", async () => {
    const scenario = await createReferralScenario();
    const { dependencies, referrer, administrator, loadBalances } = scenario;
    const runCommand = (...args) => runAdminCommand(administrator, ...args);
    const expectBalances = async (amounts) =>
      expect(await loadBalances()).toEqual({
        pendingAmount: 0,
        availableAmount: 0,
        openAmount: 0,
        paidAmount: 0,
        ...amounts,
      });
    const { callFunction } = await connectClient(referrer);

    for (let index = 0; index < 10; index++) await scenario.convertUser();
    scenario.advanceDays(29);
    await releaseDueCommissions(dependencies);
    await expectBalances({ pendingAmount: 50_000 });
    scenario.advanceDays(1);
    await releaseDueCommissions(dependencies);
    await expectBalances({ availableAmount: 50_000 });

    const firstPayout = await callFunction(
      requestPayoutContract,
      buildPayoutRequest({ accountName: "=1+1" }),
    );
    await expectBalances({ openAmount: 50_000 });
    const csv = await runCommand(
      "payouts",
      "list",
      "--status=requested",
      `--user=${referrer.userId}`,
      "--csv",
    );
    expect(parseCsv(csv)).toMatchObject([
      {
        id: firstPayout.id,
        amount: "500.00",
        account_name: "'=1+1",
        account_number: "'09171234567",
      },
    ]);
    await runCommand("payouts", "reject", firstPayout.id, "--reason", "The name doesn't match");
    await expectBalances({ availableAmount: 50_000 });

    const secondPayout = await callFunction(requestPayoutContract, buildPayoutRequest());
    await runCommand("payouts", "processing", secondPayout.id);
    await runCommand("payouts", "sent", secondPayout.id);
    await expectBalances({ paidAmount: 50_000 });
    expect((await scenario.listCommissions()).map(({ status }) => status)).toEqual(
      Array(10).fill("paid"),
    );

    await expect(runCommand("payouts", "sent", firstPayout.id)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("status is final"),
    });
    expect(
      parseCsv(await runCommand("audit", "list", `--user=${referrer.userId}`, "--csv")),
    ).toMatchObject([
      {
        action: "payout_rejected",
        administrator: administrator.email,
        reason: "The name doesn't match",
      },
      { action: "payout_processing", target: secondPayout.id },
      { action: "payout_sent", amount: "500.00" },
    ]);
  });

  it("holds the conversions past ten in a day until they are approved", async () => {
    const scenario = await createReferralScenario();
    const { dependencies, referrer, administrator, convertUser, applyAction, loadBalances } =
      scenario;
    for (let index = 0; index < 10; index++) await convertUser();
    const heldIds = [(await convertUser()).referralId, (await convertUser()).referralId];
    scenario.advanceDays(1);
    await convertUser();
    const table = await runAdminCommand(
      administrator,
      "commissions",
      "list",
      "--status=held",
      `--user=${referrer.userId}`,
    );
    expect(table.match(/[\da-f-]{36}/g).sort()).toEqual([...heldIds].sort());

    await applyAction("commission_approved", heldIds[0]);
    expect(await loadBalances()).toMatchObject({ pendingAmount: 65_000 });
    scenario.advanceDays(30);
    await releaseDueCommissions(dependencies);
    expect(await loadBalances()).toMatchObject({ pendingAmount: 5_000, availableAmount: 60_000 });
    await applyAction("commission_approved", heldIds[1]);
    expect(await loadBalances()).toMatchObject({ pendingAmount: 0, availableAmount: 65_000 });
  });

  it("records and announces each action once, however often it is repeated", async () => {
    const scenario = await createReferralScenario();
    const { dependencies, applyAction, convertUser } = scenario;
    const { userId } = scenario.referrer;
    const [heldUser, convertedUser, pendingUser] = [
      await convertUser(),
      await convertUser(),
      await scenario.referUser(),
    ];
    const payouts = [buildPayout({ userId }), buildPayout({ userId })];
    await seedRecords({ payouts, commissions: [{ id: heldUser.referralId, isHeld: true }] });
    const actions = [
      ["commission_approved", heldUser.referralId],
      ["commission_voided", heldUser.referralId, "Refunded"],
      ["referral_ineligible", convertedUser.referralId, "Same person"],
      ["referral_ineligible", pendingUser.referralId, "Same person"],
      ["payout_processing", payouts[0].id],
      ["payout_sent", payouts[0].id],
      ["payout_rejected", payouts[1].id, "Closed account"],
    ];
    for (const action of actions) {
      expect(await applyAction(...action)).toEqual({ isChanged: true });
      expect(await applyAction(...action)).toEqual({ isChanged: false });
    }

    expect(dependencies.pushGateway.sentMessages).toMatchObject(
      actions.map(([kind, , reason]) => ({ userId, payload: { kind, reason } })),
    );
    expect(await listDocuments("auditEvents", "userId", userId)).toHaveLength(actions.length);
    await pendingUser.claimReceipt();
    expect(await scenario.listCommissions()).toMatchObject([
      { status: "void" },
      { status: "void" },
    ]);
    await expect(applyAction("commission_approved", heldUser.referralId)).rejects.toMatchObject({
      reason: "status_final",
    });
    await expect(applyAction("payout_sent", "unknown")).rejects.toMatchObject({
      reason: "not_found",
    });
  });

  it("lists more records than one page holds", async () => {
    const administrator = await createAdministrator();
    const referrerId = administrator.userId;
    const referrals = Array.from({ length: 501 }, (_, index) => ({
      id: `${referrerId}-${index}`,
      referrerId,
      signedUpAt: index,
      status: "signed_up",
    }));
    await seedRecords({ referrals });
    const csv = await runAdminCommand(
      administrator,
      "referrals",
      "list",
      `--user=${referrerId}`,
      "--csv",
    );
    expect(parseCsv(csv).map(({ id }) => id)).toEqual(referrals.map(({ id }) => id));
  });

  it("refuses a visitor, a user and an administrator whose claim was revoked", async () => {
    const [user, formerAdministrator] = await Promise.all([createUser(), createAdministrator()]);
    const payout = buildPayout({ userId: user.userId });
    await seedRecords({ payouts: [payout] });
    const callers = [
      [await connectClient(), "unauthenticated"],
      [await connectClient(user), "forbidden"],
      [await connectClient(formerAdministrator), "forbidden"],
    ];
    await adminAuth.setCustomUserClaims(formerAdministrator.userId, null);

    for (const [{ callFunction }, reason] of callers) {
      await expect(
        callFunction(listAdminRecordsContract, { collection: "payouts" }),
      ).rejects.toMatchObject({ reason });
      await expect(
        callFunction(applyAdminActionContract, { action: "payout_sent", targetId: payout.id }),
      ).rejects.toMatchObject({ reason });
    }
    await expect(runAdminCommand(user, "payouts", "list")).rejects.toMatchObject({
      stdout: "",
      stderr: expect.stringContaining("does not have the admin claim"),
    });
    expect(await readDocumentData(`payouts/${payout.id}`)).toMatchObject({ status: "requested" });
  });
});
