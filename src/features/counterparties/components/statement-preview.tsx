import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { useObligationItem, useToday } from "@/data/hooks/use-account";
import { useHistory } from "@/data/hooks/use-history";
import { composeStatement } from "@/features/counterparties/lib/compose-messages";

import { MessagePreview } from "./message-preview";

export function StatementPreview({ obligationId }: { obligationId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const item = useObligationItem(obligationId);
  const { value: history, error } = useHistory(obligationId);
  if (!item) return <EmptyState title={t("errors.unavailable")} />;
  if (!history) return <LoadingState error={error} />;
  return (
    <MessagePreview
      composeText={(language) =>
        composeStatement(item.obligation, history.payments, today, language)
      }
    />
  );
}
