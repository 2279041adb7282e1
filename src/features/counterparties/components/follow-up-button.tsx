import type { ReactElement, ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { showSheet } from "@/components/feedback/overlays";
import { EmptyState } from "@/components/layout/screen-states";
import { Button } from "@/components/ui/button";
import { useAccountState, useToday } from "@/data/hooks/use-account";
import { isCollectable } from "@/domain/counterparties/follow-up";
import type { ObligationItem } from "@/domain/ledger/summary";
import { composeFollowUp } from "@/features/counterparties/lib/compose-messages";

import { MessagePreview } from "./message-preview";

interface FollowUpProps {
  items: readonly ObligationItem[];
  payee: string | undefined;
}

/** Reads `items` from the store again, since a payment may sync while the sheet is open. */
function FollowUpPreview({ items, payee }: FollowUpProps): ReactElement {
  const { t } = useTranslation("counterparties");
  const today = useToday();
  const itemsById = useAccountState((state) => state.itemsById);
  const currentItems = items.flatMap(({ obligation }) => itemsById.get(obligation.id) ?? []);
  if (!currentItems.some(isCollectable)) return <EmptyState title={t("followUp.settled")} />;
  return (
    <MessagePreview
      composeText={(language) => composeFollowUp(currentItems, payee, today, language)}
    />
  );
}

/** Renders nothing unless `items` include money lent that is owed now. */
export function FollowUpButton(props: FollowUpProps): ReactNode {
  const { t } = useTranslation("counterparties");
  if (!props.items.some(isCollectable)) return null;
  return (
    <Button
      variant="secondary"
      icon="chatbubble-ellipses-outline"
      label={t("followUp.action")}
      onPress={() =>
        showSheet({ title: t("followUp.title"), content: <FollowUpPreview {...props} /> })
      }
    />
  );
}
