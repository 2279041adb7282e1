import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { EmptyState, LoadingState, UnavailableScreen } from "@/components/layout/screen-states";
import { useAccount, useObligationItem, useToday } from "@/data/hooks/use-account";
import { useHistory } from "@/data/hooks/use-history";
import { canCorrectRow, canEnterStatement, canRecordRow } from "@/domain/payments/permissions";
import type { RowContext } from "@/domain/payments/row-context";
import { getCorrectionId } from "@/domain/payments/row-ids";
import type { Payment } from "@/domain/schemas/payment";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";

export interface RowFormProps {
  context: RowContext;
  /** The id of the row that the form saves. */
  rowId: string;
  correctedRow: Payment | undefined;
}

interface RowFormLoaderProps {
  obligationId: string;
  kind: Exclude<Payment["kind"], "void"> | "statement";
  correctedId?: string;
  children: (props: RowFormProps) => ReactElement;
}

/** Loads an obligation's rows and checks the user's access, which a link can bypass, before a form. */
export function RowFormLoader({
  obligationId,
  kind,
  correctedId,
  children,
}: RowFormLoaderProps): ReactElement {
  const { t } = useTranslation("payments");
  const { userId, services } = useAccount();
  const today = useToday();
  const obligation = useObligationItem(obligationId)?.obligation;
  const { value: history, error } = useHistory(obligationId);
  const [rowId] = useState(() =>
    correctedId ? getCorrectionId(correctedId) : services.createId(),
  );

  // A saved form is still visible while it closes, and must not count its own row a second time.
  const [payments, setPayments] = useState(history?.payments);
  if (
    history &&
    history.payments !== payments &&
    !(payments && history.payments.some(({ id }) => id === rowId))
  )
    setPayments(history.payments);

  if (!obligation) return <MissingRecordScreen />;
  if (!payments)
    return (
      <Screen kind="modal" title={obligation.name}>
        <LoadingState error={error} />
      </Screen>
    );

  const context = { obligation, payments, userId, today, currentTime: services.getCurrentTime() };
  const correctedRow = payments.find((row) => row.id === correctedId && row.kind === kind);
  if (correctedId && !(correctedRow && canCorrectRow(context, correctedRow)))
    return <MissingRecordScreen />;
  const isAllowed =
    kind === "statement"
      ? canEnterStatement(obligation, userId)
      : canRecordRow(obligation, userId, kind);
  if (isAllowed) return children({ context, rowId, correctedRow });
  if (obligation.ownerId === userId && !obligation.archived)
    return <UnavailableScreen reason="unknownLink" />;
  return (
    <Screen kind="modal" title={obligation.name}>
      <EmptyState title={t(obligation.archived ? "errors.archived" : "errors.notAllowed")} />
    </Screen>
  );
}
