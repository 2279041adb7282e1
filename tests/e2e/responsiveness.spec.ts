import { createUser, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import { getRemainingAmount, openSeededDetail } from "./support/payments";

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
  await openSeededDetail(page, {});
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

test("a history longer than one page scrolls to its oldest row", async ({ page }) => {
  const loan = {
    type: "monthly_interest",
    interestRatePct: 1,
    interestBasis: "flat",
    dueDate: "1990-02-01",
  };
  const rows = Array.from({ length: 70 }, (_, index) => ({
    amount: 100,
    paidOn: "1990-01-05",
    createdAt: 1_000 + index,
    note: `Hulog ${index + 1}`,
    origin: "import",
  }));
  await openSeededDetail(page, loan, rows);
  // 70 payments and 444 months of interest.
  await getButton(page, "See all 514").click();
  await page.waitForURL(/debt-history/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getText(page, "Hulog 1")).toBeInViewport({ timeout: 500 });
  }).toPass();
});
