import { describe, expect, it } from "vitest";

import { inboxEntrySchema } from "@/domain/schemas/notice";

import { describeNotice } from "./describe-notice";

const today = "2027-01-07";
const VALUES = { name: "Meralco", amount: 310_580, date: "2027-01-05", actorName: "Jun" };

describe("describeNotice", () => {
  it.each(inboxEntrySchema.shape.kind.options)(
    "renders %s without values, and hides its amount",
    (kind) => {
      const { title, body } = describeNotice({ kind }, { today });
      expect(title).toMatch(/^[A-Z]\w* /);
      expect(title + body).not.toMatch(/undefined|{{|_/);
      expect(
        JSON.stringify(describeNotice({ kind, ...VALUES }, { today, hidesAmounts: true })),
      ).not.toContain("105");
    },
  );

  it.each(["payment_recorded", "change_refused", "edit_superseded"])(
    "gives the name, amount and date of %s",
    (kind) => {
      expect(describeNotice({ kind, ...VALUES }, { today }).body).toContain(
        "Meralco · ₱3,105.80 · Jan 5",
      );
    },
  );

  it("does not interpret a user's text", () => {
    const actorName = "$t(inbox:title) {{name}} $&";
    expect(describeNotice({ kind: "payment_recorded", actorName }, { today }).title).toBe(
      `${actorName} recorded a payment`,
    );
  });
});
