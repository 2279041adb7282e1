import type { AccountStore } from "@/data/store/account-store";
import type { CalendarDate } from "@/domain/calendar-date";
import {
  type AdjustmentInput,
  buildAdjustment,
  buildClosure,
  buildSkip,
} from "@/domain/payments/adjustment-rows";
import { type StatementInput, buildStatement } from "@/domain/payments/statements";

import { assertCorrectable, commitRows } from "./commit-rows";

export function recordAdjustment(
  store: AccountStore,
  obligationId: string,
  input: AdjustmentInput,
): Promise<void> {
  return commitRows(store, obligationId, (context) => {
    assertCorrectable(context, input.correctedRow);
    return buildAdjustment(context, input);
  });
}

export function enterStatement(
  store: AccountStore,
  obligationId: string,
  input: StatementInput,
): Promise<void> {
  return commitRows(store, obligationId, (context) => buildStatement(context, input));
}

export function skipPeriod(
  store: AccountStore,
  obligationId: string,
  dueDate: CalendarDate,
): Promise<void> {
  return commitRows(store, obligationId, (context) => buildSkip(context, dueDate));
}

export function closeWithoutPaying(store: AccountStore, obligationId: string): Promise<void> {
  return commitRows(store, obligationId, buildClosure);
}
