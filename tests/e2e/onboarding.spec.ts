import { generateCredentials } from "../support/emulator-admin";
import { expect, getButton, getField, getText, test } from "./support/app";
import { fillObligationForm, saveObligationForm } from "./support/obligation-form";
import { getRemainingAmount } from "./support/payments";
import { expectNotifications } from "./support/reminders";
import { openSetting, signOut } from "./support/settings";

const DOCUMENT_TEXTS = { Privacy: "no ads and no tracking", Terms: "Payouts start at ₱500" };

async function expectLinkedScreens(page, textsByLabel) {
  for (const [label, expectedText] of Object.entries(textsByLabel)) {
    await getButton(page, label).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await getButton(page, "Back").click();
  }
}

test("a first run leads from the welcome to a bill with its reminder, and happens once", async ({
  page,
}) => {
  const { email, password } = generateCredentials();
  await page.goto("/");
  await expect(page).toHaveURL(/\/welcome$/);
  await expectLinkedScreens(page, DOCUMENT_TEXTS);
  await getButton(page, "Get started").click();
  await getField(page, "Your name").fill("Liza");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await expectLinkedScreens(page, DOCUMENT_TEXTS);
  await getButton(page, "Create account").click();

  await expect(getText(page, "Kumusta, Liza!")).toBeVisible();
  await getButton(page, "Electricity").click();
  await fillObligationForm(page, { amount: "3,105.80", dueDay: 12 });
  await saveObligationForm(page);
  await expect(getRemainingAmount(page)).toHaveText("₱3,105.80");
  await expectNotifications(page, "pending").toHaveProperty(
    [0, "fireAt"],
    Date.parse("2027-01-10T09:00+08:00"),
  );
  await getButton(page, "Back").click();

  await openSetting(page, "Help");
  await getField(page, "Search help").fill("forgot pin");
  await expect(getButton(page, "When is interest added?")).toHaveCount(0);
  await getButton(page, "I forgot my PIN").click();
  await expect(page.getByText("That clears the PIN")).toBeVisible();
  await getButton(page, "Back").click();
  await expectLinkedScreens(page, { ...DOCUMENT_TEXTS, About: /^Version \d/ });

  await signOut(page);
  await page.goto("/");
  await expect(page).toHaveURL(/\/sign-in$/);
});
