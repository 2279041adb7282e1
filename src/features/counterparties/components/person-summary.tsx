import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { type Person, getNetDirection } from "@/domain/counterparties/people";
import { HeroFigure } from "@/features/analytics/components/hero-figure";

import { FollowUpButton } from "./follow-up-button";
import { PositionFigures } from "./position-figures";

/** The net position, both of its sides when there are two, and the person's actions. */
export function PersonSummary({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation("counterparties");
  return (
    <Column gap="md">
      <Card variant="hero" testID="person-summary">
        <HeroFigure
          label={t(`net.${getNetDirection(person)}`)}
          amount={person.netMagnitude}
          testID="net-amount"
        />
        {person.owedAmount > 0 && person.receivableAmount > 0 && (
          <>
            <Divider isOnHero />
            <PositionFigures position={person} />
          </>
        )}
      </Card>
      <FollowUpButton items={person.items} payee={person.name} />
      <Button
        variant="secondary"
        icon="add"
        label={t("person.addAnother")}
        onPress={() => router.navigate({ pathname: "/debt-form", params: { payee: person.name } })}
      />
    </Column>
  );
}
