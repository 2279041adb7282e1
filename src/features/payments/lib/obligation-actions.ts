import { router } from "expo-router";

import { type SheetAction, showSaveError, showSheet } from "@/components/feedback/overlays";
import type { IconName } from "@/components/ui/icon";
import type { Account } from "@/data/session/account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { type ObligationAction, listObligationActions } from "@/domain/payments/permissions";
import type { Obligation } from "@/domain/schemas/obligation";
import { i18n } from "@/lib/i18n";
import { closeScreen, openObligation, openPaymentForm } from "@/lib/navigation";

import {
  confirmClosure,
  confirmDeletion,
  confirmMarkPaid,
  confirmSkip,
  toggleArchived,
} from "./confirm-actions";
import { getBalanceType } from "./describe-balance";
import { openAdjustmentForm } from "./payment-navigation";

const ACTION_ICONS: Record<ObligationAction, IconName> = {
  recordPayment: "wallet-outline",
  markPaid: "checkmark-circle-outline",
  edit: "create-outline",
  share: "person-add-outline",
  enterStatement: "document-text-outline",
  addCharge: "add-circle-outline",
  waive: "remove-circle-outline",
  skip: "play-skip-forward-outline",
  close: "stop-circle-outline",
  archive: "archive-outline",
  unarchive: "arrow-undo-outline",
  delete: "trash-outline",
};

/** The detail screen has buttons for these, so its menu omits them. */
const BUTTON_ACTIONS: readonly ObligationAction[] = ["recordPayment", "markPaid"];
const DETAIL_ONLY_ACTIONS: readonly ObligationAction[] = ["addCharge", "waive", "close"];

function getActionLabel(action: ObligationAction, obligation: Obligation): string {
  if (action === "edit" || action === "delete") return i18n.t(`actions.${action}`);
  if (action === "addCharge" || action === "waive" || action === "close")
    return i18n.t(`payments:${getBalanceType(obligation)}.${action}`);
  return i18n.t(`payments:actions.${action}`);
}

/** Returns the label and the handler of `action`, which reports a failed save itself. */
export function buildObligationAction(
  account: Account,
  item: ObligationItem,
  action: ObligationAction,
  onDelete?: () => void,
): SheetAction {
  const obligationId = item.obligation.id;
  const openRoute = (pathname: string): void =>
    router.navigate({ pathname, params: { obligationId } });
  const handlers: Record<ObligationAction, () => Promise<void> | void> = {
    recordPayment: () => openPaymentForm(obligationId),
    markPaid: () => confirmMarkPaid(account, item),
    edit: () => openRoute("/debt-form"),
    share: () => openRoute("/share"),
    enterStatement: () => openRoute("/card-statement"),
    addCharge: () => openAdjustmentForm(obligationId, "charge"),
    waive: () => openAdjustmentForm(obligationId, "waiver"),
    skip: () => confirmSkip(account, item),
    close: () => confirmClosure(account, item),
    archive: () => toggleArchived(account, item),
    unarchive: () => toggleArchived(account, item),
    delete: () => confirmDeletion(account, item, onDelete),
  };
  return {
    label: getActionLabel(action, item.obligation),
    icon: ACTION_ICONS[action],
    isDestructive: action === "delete",
    onPress: () => handlers[action]()?.catch(showSaveError),
  };
}

/** Shows the quick actions of a row. A viewer has none, so the detail opens instead. */
export function showObligationActions(account: Account, item: ObligationItem): void {
  const actions = listObligationActions(item, account.userId)
    .filter((action) => !DETAIL_ONLY_ACTIONS.includes(action))
    .map((action) => buildObligationAction(account, item, action));
  if (actions.length === 0) openObligation(item.obligation.id);
  else showSheet({ title: item.obligation.name, actions });
}

/** Returns the detail screen's menu, with `extraActions` before Delete, which closes that screen. */
export function listMenuActions(
  account: Account,
  item: ObligationItem,
  extraActions: readonly SheetAction[],
): SheetAction[] {
  const actions = listObligationActions(item, account.userId)
    .filter((action) => !BUTTON_ACTIONS.includes(action))
    .map((action) => buildObligationAction(account, item, action, closeScreen));
  return [
    ...actions.filter((action) => !action.isDestructive),
    ...extraActions,
    ...actions.filter((action) => action.isDestructive),
  ];
}
