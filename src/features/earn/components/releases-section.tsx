import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useToday } from "@/data/hooks/use-account";
import { listReleases } from "@/domain/earnings/commissions";
import type { Commission } from "@/domain/earnings/records";
import { formatAmount } from "@/domain/money";
import { formatDate } from "@/lib/format-date";

export function ReleasesSection({
  commissions,
}: {
  commissions: readonly Commission[];
}): ReactNode {
  const { t } = useTranslation("earn");
  const today = useToday();
  const releases = listReleases(commissions);
  if (releases.length === 0) return null;
  return (
    <Section title={t("releases.title")} testID="releases">
      {releases.map(({ date, isHeld, amount, commissionCount }) => (
        <ListRow
          key={`${date}:${isHeld}`}
          icon={isHeld ? "hourglass-outline" : "calendar-outline"}
          tone={isHeld ? "warning" : "accent"}
          title={t("releases.commissionCount", { count: commissionCount })}
          subtitle={t(isHeld ? "releases.held" : "releases.availableOn", {
            date: formatDate(date, today),
          })}
          value={formatAmount(amount)}
        />
      ))}
    </Section>
  );
}
