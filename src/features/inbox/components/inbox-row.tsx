import { type ReactElement, memo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { showSaveError } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { Row } from "@/components/ui/stack";
import { markInboxRead } from "@/data/commands/update-inbox";
import { useAccount, useObligationItem, useToday } from "@/data/hooks/use-account";
import { toLocalDateTime } from "@/domain/calendar-date";
import { getDeadline } from "@/domain/ledger/terms";
import { hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import type { InboxEntry } from "@/domain/schemas/notice";
import { ENTRY_KINDS } from "@/features/inbox/lib/entry-kinds";
import { describeNotice } from "@/features/reminders/lib/describe-notice";
import { formatDateTime } from "@/lib/format-date";
import { openObligation } from "@/lib/navigation";

export const InboxRow = memo(function InboxRow({ entry }: { entry: InboxEntry }): ReactElement {
  const { t } = useTranslation("inbox");
  const { store } = useAccount();
  const today = useToday();
  const item = useObligationItem(entry.obligationId);
  const { icon, tone, route } = ENTRY_KINDS[entry.kind];
  const isReminder = entry.kind === "reminder";
  const date =
    isReminder && item && entry.date ? getDeadline(item.obligation, entry.date) : entry.date;
  const { title, body } = describeNotice(
    { ...entry, date },
    {
      today,
      balanceType: item?.obligation.balanceType,
    },
  );
  const isSettled = isReminder && !(item && hasUnpaidDue(item, entry.date));

  const openEntry = (): void => {
    markInboxRead(store, ({ id }) => id === entry.id).catch(showSaveError);
    if (route) router.navigate(route);
    else if (item) openObligation(item.obligation.id);
  };

  return (
    <ListRow
      testID="inbox-entry"
      icon={isSettled ? "checkmark" : icon}
      tone={isSettled ? "success" : tone}
      title={title}
      onPress={route || item || !entry.isRead ? openEntry : undefined}
      footer={
        <>
          <AppText variant="footnote" color={entry.isRead ? "muted" : "text"}>
            {isSettled ? t("settled") : body}
          </AppText>
          <Row justify="space-between">
            <AppText variant="caption" color="muted">
              {formatDateTime(toLocalDateTime(entry.createdAt), today)}
            </AppText>
            {!entry.isRead && (
              <AppText variant="captionStrong" color="accent">
                {t("unread")}
              </AppText>
            )}
          </Row>
        </>
      }
    />
  );
});
