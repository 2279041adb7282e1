import { obligationForm } from "@/locales/en/obligation-form";

import { expect, getButton, getByTestId } from "./app";

const CHOICE_GROUP_LABELS = {
  type: "Type",
  frequency: "How often",
  category: "Category",
  balanceType: "Who owes",
  amountMode: "This amount is",
  ratePeriod: "This rate is",
  interestBasis: "Kind of interest",
  dueMode: "When it's due",
  scope: "When does the change start?",
};
const DUE_MODE_LABELS = { dueDay: "Day of month", dueDate: "Exact date" };
const DATE_LABELS = {
  dueDate: /^(Next due|First due|Due) date$/,
  endDate: /^(End|Maturity) date$/,
};

export const getObligationForm = (page) => getByTestId(page, "obligation-form");

/** Returns the input or the radio group of the form value `name`. */
export function getFormControl(page, name) {
  const form = getObligationForm(page);
  if (name in CHOICE_GROUP_LABELS)
    return form.getByRole("radiogroup", { name: CHOICE_GROUP_LABELS[name], exact: true });
  return name in DATE_LABELS
    ? form.getByLabel(DATE_LABELS[name])
    : form.getByTestId(`input-${name}`);
}

/**
 * Fills the open form in the order of `values`, expanding "More options" when needed. Keys are those
 * of `FormValues`. A choice takes its English label, and a date takes `YYYY-MM-DD`.
 */
export async function fillObligationForm(page, { shouldRemind = undefined, ...values }) {
  const form = getObligationForm(page);
  await expect(form).toBeVisible();
  for (const [name, value] of Object.entries(values)) {
    const control = getFormControl(page, name);
    if (!(await control.isVisible())) {
      if (name in DUE_MODE_LABELS)
        await fillObligationForm(page, { dueMode: DUE_MODE_LABELS[name] });
      else await form.getByRole("button", { name: "More options", expanded: false }).click();
    }
    if (name in CHOICE_GROUP_LABELS)
      await control.getByRole("radio", { name: value, exact: true }).click();
    else await control.fill(String(value));
  }
  if (shouldRemind !== undefined)
    await form.getByRole("switch", { name: "Remind me" }).setChecked(shouldRemind);
}

export async function chooseTemplate(page, templateId) {
  const { label } = obligationForm.templates[templateId];
  await getButton(getByTestId(page, "template-grid"), label).click();
}

export async function saveObligationForm(page) {
  await getButton(getObligationForm(page), "Save").click();
  await expect(getObligationForm(page)).toHaveCount(0);
}

/**
 * Adds an obligation from Home or the list and returns its id; `templateId` may be `blank`. It ends
 * on the detail screen.
 */
export async function addObligation(page, templateId, values) {
  await getButton(page, "Add a debt or bill").click();
  await chooseTemplate(page, templateId);
  await fillObligationForm(page, values);
  await saveObligationForm(page);
  await page.waitForURL(/\/debt\//);
  return new URL(page.url()).pathname.split("/").pop();
}
