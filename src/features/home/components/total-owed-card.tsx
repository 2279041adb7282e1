import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { BirdHeader } from "@/components/bird/bird-header";
import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import { BIRD_LINE_POSES } from "@/features/home/lib/bird-line";
import type { HomeModel } from "@/features/home/lib/home-model";
import { formatDate } from "@/lib/format-date";

export function TotalOwedCard({
  model: { totals, birdLine },
  today,
}: {
  model: HomeModel;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation("home");
  const { kind, name = "", amount = 0, date = today, count = 0 } = birdLine;
  return (
    <Card variant="hero">
      <BirdHeader pose={BIRD_LINE_POSES[kind]} birdSize={88}>
        <AppText variant="label" color="onHeroMuted">
          {t("totalOwed")}
        </AppText>
        <AmountFigure amount={totals.owedAmount} color="onHero" testID="total-owed" />
        <AppText variant="footnote" color="onHeroMuted" testID="paid-this-month">
          {t("paidThisMonth", { amount: formatAmount(totals.paidThisMonthAmount) })}
        </AppText>
      </BirdHeader>
      <Divider isOnHero />
      <AppText variant="footnote" color="onHero" testID="bird-line">
        {t(`bird.${kind}`, {
          name,
          amount: formatAmount(amount),
          date: formatDate(date, today),
          count,
        })}
      </AppText>
    </Card>
  );
}
