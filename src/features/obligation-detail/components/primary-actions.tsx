import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { type Action, Button } from "@/components/ui/button";
import { Row } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import { getAccessRole } from "@/domain/access";
import type { ObligationItem } from "@/domain/ledger/summary";
import { type ObligationAction, listObligationActions } from "@/domain/payments/permissions";
import { buildObligationAction } from "@/features/payments/lib/obligation-actions";

/** The buttons below the balance, or the reason why there are none. */
export function PrimaryActions({ item }: { item: ObligationItem }): ReactNode {
  const { t } = useTranslation("obligationDetail");
  const account = useAccount();
  const selectActions = (...candidates: ObligationAction[]): Action[] =>
    listObligationActions(item, account.userId)
      .filter((action) => candidates.includes(action))
      .map((action) => buildObligationAction(account, item, action))
      .map(({ label, onPress }) => ({ label, onPress }));

  if (item.obligation.archived) {
    const [unarchiveAction] = selectActions("unarchive");
    return (
      <Banner
        icon="archive-outline"
        message={t("archived")}
        actions={unarchiveAction && [unarchiveAction]}
      />
    );
  }
  if (getAccessRole(item.obligation, account.userId) === "viewer")
    return <Banner icon="eye-outline" message={t("viewOnly")} />;

  const actions = selectActions("recordPayment", "markPaid", "enterStatement");
  if (actions.length === 0) return null;
  return (
    <Row isWrapping align="stretch">
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? "primary" : "secondary"}
          isFlexible
        />
      ))}
    </Row>
  );
}
