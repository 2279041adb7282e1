import { describe, expect, it } from "vitest";

import { toPayeeKey } from "./payee-key";
import { indexPayees, resolvePayee, suggestPayees } from "./payee-suggestions";

const payeeIndex = indexPayees(
  ["tita nina", "Ninong Boy", undefined, "Tita Niña", "Home Credit", "Meralco", "BPI"].map(
    (payee, createdAt) => ({ payee, createdAt }),
  ),
);

describe("payees", () => {
  it.each(["TITA NIÑA", " tita   nina ", "TitaNina", "Tita Nin\u0303a"])(
    "%j has the key of Tita Niña",
    (payee) => {
      expect(toPayeeKey(payee)).toBe(toPayeeKey("Tita Niña"));
    },
  );

  it("suggests the four most recent for empty text", () => {
    expect(suggestPayees(payeeIndex, "")).toEqual(["BPI", "Meralco", "Home Credit", "Tita Niña"]);
  });

  it("suggests each payee once, prefix matches first, and not the typed spelling", () => {
    expect(suggestPayees(payeeIndex, "NIN")).toEqual(["Ninong Boy", "Tita Niña"]);
    expect(suggestPayees(payeeIndex, "Meralco")).toEqual([]);
  });

  it("resolves to the known spelling, unless an edit respells the payee", () => {
    expect(resolvePayee(payeeIndex, "homecredit")).toBe("Home Credit");
    expect(resolvePayee(payeeIndex, "Kuya Jun")).toBe("Kuya Jun");
    expect(resolvePayee(payeeIndex, "MERALCO", "Meralco")).toBe("MERALCO");
  });
});
