import type { ReactElement } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { requestConfirmation, showToast } from "@/components/feedback/overlays";
import { DateTimeField } from "@/components/form/date-time-field";
import { FormScreen } from "@/components/form/form-screen";
import { AmountField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { enterStatement } from "@/data/commands/adjust-balance";
import { useAccount } from "@/data/hooks/use-account";
import type { RowContext } from "@/domain/payments/row-context";
import { buildStatement, suggestStatementDates } from "@/domain/payments/statements";
import { ObligationSummaryRow } from "@/features/payments/components/obligation-summary-row";
import { RowFormLoader } from "@/features/payments/components/row-form-loader";
import { describeOutcome } from "@/features/payments/lib/describe-balance";
import { createStatementSchema } from "@/features/payments/lib/statement-schema";
import { formatDate } from "@/lib/format-date";
import { closeScreen } from "@/lib/navigation";

function StatementForm({ context }: { context: RowContext }): ReactElement {
  const { t } = useTranslation("payments");
  const { store } = useAccount();
  const { obligation, today } = context;
  const { issuedOn = "", dueDate = "" } = suggestStatementDates(obligation, today);
  const schema = createStatementSchema(today);
  const form = useAppForm({
    schema,
    defaultValues: { balance: "", minimumDue: "", issuedOn, dueDate },
    async save(input) {
      const latestIssuedOn = obligation.statement?.issuedOn;
      if (latestIssuedOn && input.issuedOn < latestIssuedOn) {
        const isConfirmed = await requestConfirmation({
          title: t("statement.olderTitle", { date: formatDate(latestIssuedOn, today) }),
          message: t("statement.olderMessage"),
          confirmLabel: t("statement.olderConfirm"),
        });
        if (!isConfirmed) return;
      }
      await enterStatement(store, obligation.id, input);
      showToast(t("statement.saved"));
      return closeScreen;
    },
  });
  const { control } = form;
  const input = schema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title={t("actions.enterStatement")}
      form={form}
      preview={input && describeOutcome(context, buildStatement(context, input))}
    >
      <ObligationSummaryRow context={context} />
      <AmountField
        control={control}
        name="balance"
        label={t("statement.balance")}
        hint={t("statement.balanceHint")}
        isLarge
        autoFocus
      />
      <AmountField
        control={control}
        name="minimumDue"
        label={t("statement.minimumDue")}
        hint={t("statement.minimumDueHint")}
      />
      <DateTimeField
        control={control}
        name="issuedOn"
        mode="date"
        label={t("statement.issuedOn")}
        hint={t("statement.issuedOnHint")}
        maximumDate={today}
      />
      <DateTimeField control={control} name="dueDate" mode="date" label={t("statement.dueDate")} />
    </FormScreen>
  );
}

export function CardStatementScreen({
  obligationId = "",
}: {
  obligationId?: string;
}): ReactElement {
  return (
    <RowFormLoader obligationId={obligationId} kind="statement">
      {({ context }) => <StatementForm context={context} />}
    </RowFormLoader>
  );
}
