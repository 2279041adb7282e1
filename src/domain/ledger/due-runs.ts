import type { Centavos } from "@/domain/money";

import type { DueRun } from "./types";

/** Appends `count` dues to `runs`, extending the last run when the amounts are equal. */
export function appendDues(
  runs: DueRun[],
  count: number,
  amount: Centavos,
  unpaidAmount: Centavos,
): void {
  if (count <= 0) return;
  const lastRun = runs[runs.length - 1];
  if (lastRun?.amount === amount && lastRun.unpaidAmount === unpaidAmount) lastRun.count += count;
  else runs.push({ firstIndex: countDues(runs), count, amount, unpaidAmount });
}

export function countDues(runs: readonly DueRun[]): number {
  const lastRun = runs[runs.length - 1];
  return lastRun ? lastRun.firstIndex + lastRun.count : 0;
}

/** Sums `field` over the dues before `endIndex` that have an unpaid part. */
export function sumUnpaidDues(
  runs: readonly DueRun[],
  endIndex: number,
  field: "amount" | "unpaidAmount" = "unpaidAmount",
): Centavos {
  let sum = 0;
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index]!;
    if (run.firstIndex >= endIndex) break;
    if (run.unpaidAmount > 0) sum += run[field] * Math.min(run.count, endIndex - run.firstIndex);
  }
  return sum;
}

export function findFirstUnpaidRun(runs: readonly DueRun[]): DueRun | undefined {
  return runs.find((run) => run.unpaidAmount > 0);
}
