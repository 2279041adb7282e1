import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill, PillRow } from "@/components/ui/pills";
import { Column, Row } from "@/components/ui/stack";
import { SummaryRow } from "@/components/ui/summary-row";
import type { Share } from "@/domain/schemas/share";
import { useInviteAnswers } from "@/features/sharing/hooks/use-invite-answers";

/** One invite. When it has several `shares`, the answer applies to those that are left selected. */
export function InviteCard({ shares }: { shares: readonly Share[] }): ReactElement {
  const { t } = useTranslation("sharing");
  const [excludedIds, setExcludedIds] = useState<Record<string, boolean>>({});
  const isSingle = shares.length === 1;
  const selectedShares = shares.filter(({ id }) => isSingle || !excludedIds[id]);
  const { acceptInvites, declineInvites, isAccepting, isDeclining } =
    useInviteAnswers(selectedShares);
  const isDisabled = selectedShares.length === 0 || isAccepting || isDeclining;
  const { obligationName, ownerName, role } = shares[0]!;

  return (
    <Card testID="invite-card">
      <Column gap="md">
        <SummaryRow
          icon="people-outline"
          title={isSingle ? obligationName : t("invites.several", { itemCount: shares.length })}
          subtitle={t(`invites.from.${role}`, { person: ownerName })}
        />
        {!isSingle && (
          <PillRow aria-label={t("invites.choose")}>
            {shares.map(({ id, obligationName: label }) => (
              <Pill
                key={id}
                role="checkbox"
                label={label}
                icon={excludedIds[id] ? "add" : "checkmark"}
                isSelected={!excludedIds[id]}
                onPress={() => setExcludedIds({ ...excludedIds, [id]: !excludedIds[id] })}
              />
            ))}
          </PillRow>
        )}
        <Row isWrapping>
          <Button
            label={t("invites.accept")}
            isFlexible
            isBusy={isAccepting}
            disabled={isDisabled}
            onPress={acceptInvites}
          />
          <Button
            variant="secondary"
            label={t("invites.decline")}
            isFlexible
            isBusy={isDeclining}
            disabled={isDisabled}
            onPress={declineInvites}
          />
        </Row>
      </Column>
    </Card>
  );
}
