import { type SheetAction, showSheet } from "@/components/feedback/overlays";
import type { Obligation } from "@/domain/schemas/obligation";
import { StatementPreview } from "@/features/counterparties/components/statement-preview";
import { i18n } from "@/lib/i18n";

import { openPerson } from "./people-navigation";

/** Returns the statement action and, for an own obligation with a payee, the link to that person. */
export function listCounterpartyActions(obligation: Obligation, userId: string): SheetAction[] {
  const { id, payee, ownerId } = obligation;
  const statementAction: SheetAction = {
    icon: "reader-outline",
    label: i18n.t("counterparties:statement.action"),
    onPress: () =>
      showSheet({
        title: i18n.t("counterparties:statement.title"),
        content: <StatementPreview obligationId={id} />,
      }),
  };
  if (!payee || ownerId !== userId) return [statementAction];
  const label = i18n.t("counterparties:person.open", { name: payee });
  return [statementAction, { icon: "person-outline", label, onPress: () => openPerson(payee) }];
}
