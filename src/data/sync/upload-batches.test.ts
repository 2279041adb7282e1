import { describe, expect, it } from "vitest";

import { buildVoid } from "../../../tests/support/backup";
import { buildObligation, buildPayment } from "../../../tests/support/records";
import { planUploadBatches } from "./upload-batches";

function planBatches(recordsByCollection) {
  const entries = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map((record) => [`${collection}/${record.id}`, { collection, record }]),
  );
  return planUploadBatches(new Map(entries)).map((batch) => batch.map(({ record }) => record));
}

describe("planUploadBatches", () => {
  it("puts an obligation before its rows, and a row before its void", () => {
    const debt = buildObligation("maria");
    const [row, laterRow] = [buildPayment(debt), buildPayment(debt)];
    const voidRow = buildVoid(row);
    expect(planBatches({ payments: [voidRow, laterRow, row], obligations: [debt] })).toEqual([
      [debt, row, voidRow, laterRow],
    ]);
  });

  it.each([
    ["", [15, 5]],
    ["_c1", [6, 6, 6, 2]],
  ])("stays within the rules' reads for ids that end in '%s'", (suffix, expectedSizes) => {
    const payments = Array.from({ length: 20 }, (_, index) =>
      buildPayment(buildObligation("maria"), { id: index + suffix }),
    );
    expect(planBatches({ payments }).map(({ length }) => length)).toEqual(expectedSizes);
  });
});
