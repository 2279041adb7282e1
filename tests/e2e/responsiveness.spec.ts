import { createUser, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import { getRemainingAmount } from "./support/payments";

test("a keystroke that arrives while the results of the last one render is applied", async ({
  page,
}) => {
  const user = await createUser();
  const obligation = buildObligation(user.userId);
  const payments = Array.from({ length: 14 }, (_, index) =>
    buildPayment(obligation, { amount: 100, note: index === 0 ? "hulog x" : "hulog" }),
  );
  await seedRecords({ obligations: [obligation], payments });
  await signIn(page, user);
  await page.goto("/payment-history");
  const searchField = page.getByRole("textbox");
  const rows = page.getByRole("button", { name: obligation.name });
  await searchField.fill("hulog x");
  await expect(rows).toHaveCount(1);

  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 6 });
  // Each delay lets the next key arrive at another point of the render.
  for (const delay of [0, 20, 40, 80, 160]) {
    await page.keyboard.press("Backspace", { delay });
    await page.keyboard.press("x");
    await expect(searchField).toHaveValue("hulog x");
    await expect(rows).toHaveCount(1);
  }
});

test("Save confirms a stored payment before its form closes", async ({ page }) => {
  const user = await createUser();
  const obligation = buildObligation(user.userId);
  await seedRecords({ obligations: [obligation] });
  await signIn(page, user);
  await page.goto(`/debt/${obligation.id}`);
  await getButton(page, "Record payment").click();
  await getField(page, "Amount").fill("1234.56");

  // With the clock paused no frame ends, so the form stays at its confirmation.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await getButton(page, "Save").click();
  await expect(getText(getByTestId(page, "submit-button"), "Saved")).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage).join())).toContain("123456");
  await getButton(page, "Saved").click();

  await page.clock.resume();
  await expect(getRemainingAmount(page)).toHaveText("₱8,765.44");
  await expect(getByTestId(page, "history-row")).toHaveCount(1);
});
