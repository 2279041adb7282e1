import { router } from "expo-router";

import type { AdjustmentKind } from "@/domain/payments/adjustment-rows";
import type { Payment } from "@/domain/schemas/payment";

export function openAdjustmentForm(obligationId: string, kind: AdjustmentKind): void {
  router.navigate({ pathname: "/add-charge", params: { obligationId, kind } });
}

export function openCorrectionForm({ id: correctedId, obligationId, kind }: Payment): void {
  router.navigate(
    kind === "payment"
      ? { pathname: "/record-payment", params: { obligationId, correctedId } }
      : { pathname: "/add-charge", params: { obligationId, correctedId, kind } },
  );
}
