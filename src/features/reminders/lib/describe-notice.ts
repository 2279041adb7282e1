import { describeDue } from "@/data/reminders/alert-requests";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import type { InboxEntry } from "@/domain/schemas/notice";
import type { Obligation } from "@/domain/schemas/obligation";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";
import type { NotificationText } from "@/services/notifications/notification-scheduler";

interface NoticeContext extends Pick<Obligation, "balanceType"> {
  today: CalendarDate;
  hidesAmounts?: boolean;
}

/** Returns the text of `entry` in the current language, for the inbox and for its notification. */
export function describeNotice(
  entry: InboxEntry,
  { today, hidesAmounts, balanceType }: NoticeContext,
): NotificationText {
  const { kind, date, reason } = entry;
  const amount = hidesAmounts ? undefined : entry.amount;
  const name = entry.name || i18n.t("inbox:unknownName");
  const actorName = entry.actorName || i18n.t("inbox:unknownActor");
  const details = [entry.name, amount && formatAmount(amount), date && formatDate(date, today)]
    .filter(Boolean)
    .join(" · ");
  const buildText = (title: string, ...lines: (string | undefined)[]): NotificationText => ({
    title,
    body: lines.filter(Boolean).join("\n"),
  });

  switch (kind) {
    case "reminder":
      return buildText(name, describeDue({ balanceType, amount, dueDate: date, alertDate: today }));
    case "payment_recorded":
    case "invite_received":
    case "invite_accepted":
      return buildText(i18n.t(`inbox:${kind}`, { actorName }), details);
    case "share_ended": {
      const cause =
        reason === "left" || reason === "deleted" || reason === "restored" ? reason : "revoked";
      return buildText(name, i18n.t(`inbox:share_ended.${cause}`, { actorName }));
    }
    case "change_refused":
      return buildText(
        i18n.t(`inbox:change_refused.titles.${entry.collection ?? "obligations"}`),
        details,
        i18n.t(
          entry.collection === "payments" || entry.collection === "receipts"
            ? "inbox:change_refused.accessEnded"
            : "inbox:change_refused.body",
        ),
      );
    default:
      return buildText(
        i18n.t(`inbox:${kind}.title`),
        entry.collection === "users" ? i18n.t("tabs.settings") : details,
        reason,
        i18n.t(`inbox:${kind}.body`),
      );
  }
}
