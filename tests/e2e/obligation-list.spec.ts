import { expect, getButton, getByTestId, getField, getText, openTab, test } from "./support/app";
import { chooseSheetAction } from "./support/payments";
import { signInToSampleHousehold } from "./support/sample-household";

test("the list has tabs, search, a category filter, a remembered sort and row actions", async ({
  page,
}) => {
  await signInToSampleHousehold(page);
  await expect(getByTestId(page, "next-due-row")).toHaveText([
    /Water.*₱480.*2 days late/,
    /Phone hulugan.*₱1,599.*Tomorrow/,
    /Electricity/,
    /5-6/,
    /paluwagan/,
  ]);
  await expect(getByTestId(page, "bird-line")).toHaveText(
    "Water is 2 days late. ₱480 and you're caught up.",
  );

  await openTab(page, "Debts & bills");
  const rows = getByTestId(page, "obligation-row");
  await expect(rows.first()).toHaveText(/Water.*Overdue/);
  await openTab(page, "Paid");
  await expect(rows).toHaveText([/Washing machine.*4 of 4 paid/]);
  await openTab(page, "Active 15");

  await getButton(page, "Search").click();
  const searchField = getField(page, "Search by name, lender or note");
  await searchField.fill("  LÍZA ");
  await expect(rows).toHaveCount(2);
  await searchField.fill("nanay medicine");
  await expect(rows).toHaveText([/Utang kay Ate/]);
  await searchField.fill("no such debt");
  await expect(getText(page, "No matches")).toBeVisible();
  await getButton(page, "Clear filters").click();

  await getButton(page, "Filter and sort").click();
  await page.getByRole("radio", { name: "Subscription" }).click();
  await page.getByRole("radio", { name: "Largest first" }).click();
  await getButton(page, "Done").click();
  await expect(rows).toHaveText([/Streaming/]);
  await page.reload();
  await expect(rows.first()).toHaveText(/Credit card.*₱17,900/);

  await rows.first().click({ delay: 800 });
  await chooseSheetAction(page, /^Archive/);
  await openTab(page, "Archived");
  await expect(rows).toHaveText([/Credit card.*Archived/]);
});
