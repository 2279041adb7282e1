import { type ReactElement, useMemo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { showSaveError } from "@/components/feedback/overlays";
import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState } from "@/components/layout/screen-states";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/section";
import { markInboxRead } from "@/data/commands/update-inbox";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { countUnread, sortNewestFirst } from "@/domain/reminders/inbox";
import { InboxRow } from "@/features/inbox/components/inbox-row";

export function InboxScreen(): ReactElement {
  const { t } = useTranslation("inbox");
  const { store } = useAccount();
  const inbox = useAccountState((state) => state.inbox);
  const entries = useMemo(() => sortNewestFirst(inbox), [inbox]);
  const unreadCount = countUnread(inbox);
  const markAllRead = (): void => void markInboxRead(store, () => true).catch(showSaveError);

  return (
    <ListScreen
      title={t("title")}
      headerActions={
        <IconButton
          icon="mail-outline"
          label={t("invites")}
          onPress={() => router.navigate("/invites")}
        />
      }
      toolbar={
        unreadCount > 0 && (
          <Section
            title={t("unreadCount", { unreadCount })}
            action={{ label: t("markAllRead"), onPress: markAllRead }}
          />
        )
      }
      items={entries}
      getKey={(entry) => entry.id}
      renderRow={(entry) => <InboxRow entry={entry} />}
      emptyState={<EmptyState title={t("emptyTitle")} message={t("emptyMessage")} />}
    />
  );
}
