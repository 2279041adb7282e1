import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import { createUser, seedRecords } from "../support/emulator-admin";
import { buildObligation } from "../support/records";
import { expect, getText, signIn, test } from "./support/app";
import { getRemainingAmount } from "./support/payments";

test("a link to a record that has not downloaded does not call it deleted", async ({ page }) => {
  const user = await createUser();
  const obligation = buildObligation(user.userId);
  await seedRecords({ obligations: [obligation] });
  await page.route(
    (url) => url.port === String(TEST_ENDPOINTS.ports.firestore),
    (route) => route.abort(),
  );
  await signIn(page, user);

  for (const path of [`/record-payment?obligationId=${obligation.id}`, `/debt/${obligation.id}`]) {
    await page.goto(path);
    await expect(page.getByText(/haven't finished downloading/)).toBeVisible();
  }

  await page.unrouteAll();
  await page.reload();
  await expect(getRemainingAmount(page)).toHaveText("₱10,000");
  await page.goto("/debt/unknown");
  await expect(getText(page, "This was deleted, or is no longer shared with you.")).toBeVisible();
});
