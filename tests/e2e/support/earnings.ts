import { FAKE_BILLING_OUTCOME_KEY } from "../../../dev/billing/fake-billing-gateway";
import { generateCredentials } from "../../support/emulator-admin";
import { expect, getButton, getByTestId, getField } from "./app";

/** Completes the open sign-up form as a new user, and waits for the tabs. */
export async function submitSignUp(page) {
  const { email, password } = generateCredentials();
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Create account").click();
  await expect(page.getByRole("tab", { name: "Home", includeHidden: true })).toBeAttached();
}

/** `outcome` is `purchased`, `cancelled`, `failed` or `unavailable`. */
export function setBillingOutcome(page, outcome) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [FAKE_BILLING_OUTCOME_KEY, outcome],
  );
}

export async function expectFigures(page, textsByTestId) {
  for (const [testId, text] of Object.entries(textsByTestId))
    await expect(getByTestId(page, testId)).toHaveText(text);
}
