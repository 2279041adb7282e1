import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useAccountState } from "@/data/hooks/use-account";
import { countUnread } from "@/domain/reminders/inbox";

export function InboxBell(): ReactElement {
  const { t } = useTranslation("inbox");
  const unreadCount = useAccountState((state) => countUnread(state.inbox));
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t("bellUnread", { unreadCount }) : t("title")}
      badgeCount={unreadCount}
      onPress={() => router.navigate("/inbox")}
    />
  );
}
