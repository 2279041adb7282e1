import { type CalendarDate, fromEpochDay, toEpochDay } from "@/domain/calendar-date";
import { getDeadline } from "@/domain/ledger/terms";
import { formatAmount } from "@/domain/money";
import type { PlannedAlert, SummaryAlert } from "@/domain/reminders/alert-planner";
import type { DueAlert } from "@/domain/reminders/due-alerts";
import { getAlertAmount } from "@/domain/reminders/unpaid-dues";
import type { Obligation } from "@/domain/schemas/obligation";
import { formatDate, formatWeekdayDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";
import type { NotificationRequest } from "@/services/notifications/notification-scheduler";

type DueTiming = "upcoming" | "tomorrow" | "today" | "overdue" | "undated";

interface DueDescription extends Pick<Obligation, "balanceType"> {
  /** Undefined hides the amount. */
  amount: number | undefined;
  dueDate: CalendarDate | undefined;
  /** The date on which the text is read. */
  alertDate: CalendarDate;
}

function getDueTiming({ dueDate, alertDate }: DueDescription): DueTiming {
  if (!dueDate) return "undated";
  if (dueDate <= alertDate) return dueDate === alertDate ? "today" : "overdue";
  return toEpochDay(dueDate) - toEpochDay(alertDate) === 1 ? "tomorrow" : "upcoming";
}

/** Returns a sentence such as "₱480 is due tomorrow, Jan 8." */
export function describeDue(description: DueDescription): string {
  const { balanceType = "payable", amount, dueDate, alertDate } = description;
  const timing = getDueTiming(description);
  const formatDueDate = timing === "upcoming" ? formatWeekdayDate : formatDate;
  return i18n.t(`reminders:alert.${balanceType}.${timing}`, {
    amount: amount === undefined ? i18n.t("reminders:alert.hiddenAmount") : formatAmount(amount),
    date: dueDate ? formatDueDate(dueDate, alertDate) : "",
  });
}

/**
 * Creates a memoised converter of planned alerts to requests in the current language. A request's id
 * derives from its subject and time, so planning the same alert again never duplicates it.
 */
export function createRequestBuilder(
  hidesAmounts: boolean,
): (alert: PlannedAlert) => NotificationRequest {
  const requests = new WeakMap<DueAlert, NotificationRequest>();
  // The alerts of a series mostly share one sentence, and translating is their largest cost.
  const texts = new Map<string, string>();
  const memoizeText = (key: string, renderText: () => string): string => {
    let text = texts.get(key);
    if (text === undefined) texts.set(key, (text = renderText()));
    return text;
  };
  const summaryBody = i18n.t("reminders:alert.summaryBody");

  const buildSummaryRequest = (alert: SummaryAlert): NotificationRequest => {
    const { id: obligationId, name } = alert.item.obligation;
    const otherCount = alert.obligationCount - 1;
    const request = { id: `summary@${alert.fireAt}`, fireAt: alert.fireAt, body: summaryBody };
    if (otherCount === 0)
      return { ...request, title: name, subject: { kind: "summary", obligationId } };
    const title = memoizeText(`summary/${otherCount}/${name}`, () =>
      i18n.t("reminders:alert.summaryTitle", { name, otherCount }),
    );
    return { ...request, title, subject: { kind: "summary" } };
  };

  const buildDueRequest = ({ item, fireAt, epochDay, dueDate }: DueAlert): NotificationRequest => {
    const { id: obligationId, name, balanceType } = item.obligation;
    const alertDate = fromEpochDay(epochDay);
    const { amount, lastDueDate } = getAlertAmount(item, dueDate, alertDate);
    const deadline = dueDate && getDeadline(item.obligation, dueDate);
    const visibleAmount = hidesAmounts ? undefined : amount;
    const due = { balanceType, amount: visibleAmount, dueDate: deadline, alertDate };
    const textKey = `${balanceType}/${getDueTiming(due)}/${amount}/${deadline}/${alertDate.slice(0, 4)}`;
    return {
      id: `${obligationId}@${fireAt}`,
      fireAt,
      title: name,
      body: memoizeText(textKey, () => describeDue(due)),
      subject: { kind: "due", obligationId, ...(lastDueDate && { dueDate: lastDueDate }) },
    };
  };

  return (alert) => {
    if ("obligationCount" in alert) return buildSummaryRequest(alert);
    let request = requests.get(alert);
    if (!request) requests.set(alert, (request = buildDueRequest(alert)));
    return request;
  };
}
