import type { ReactElement } from "react";

import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/stack";
import type { Centavos } from "@/domain/money";

interface HeroFigureProps {
  label: string;
  amount: Centavos;
  variant?: "display" | "figure";
  testID: string;
}

/** A labelled amount on a hero card. */
export function HeroFigure({ label, ...figureProps }: HeroFigureProps): ReactElement {
  return (
    <Column gap="none">
      <AppText variant="label" color="onHeroMuted">
        {label}
      </AppText>
      <AmountFigure {...figureProps} color="onHero" />
    </Column>
  );
}
