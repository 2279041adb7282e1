import type { ReactElement, ReactNode } from "react";

import { Platform } from "react-native";

import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { ContentColumn } from "./content-column";
import { ListCell } from "./list-cell";
import { BottomSpacer, ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { usePullToRefresh } from "./use-pull-to-refresh";

/** Filtering or sorting must show the first rows, not keep an earlier row in place. */
const SCROLL_ANCHORING = { disabled: true };

interface ListScreenProps<Item>
  extends ScreenFrameProps, Pick<FlashListProps<Item>, "getItemType"> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Pinned between the title and the list. */
  toolbar?: ReactNode;
  /** Scrolls with the list; its children are spaced by the section gap. */
  header?: ReactNode;
  emptyState?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen around a virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  getItemType,
  renderRow,
  toolbar,
  header,
  emptyState,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      {!!toolbar && <ContentColumn style={styles.toolbar}>{toolbar}</ContentColumn>}
      <FlashList
        data={items}
        CellRendererComponent={ListCell}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item }) => <ContentColumn>{renderRow(item)}</ContentColumn>}
        ListHeaderComponent={<ContentColumn style={styles.header}>{header}</ContentColumn>}
        ListEmptyComponent={<ContentColumn>{emptyState}</ContentColumn>}
        ListFooterComponent={<BottomSpacer {...frameProps} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        // Android ignores the prop above, so its keyboard would keep covering the last rows.
        keyboardDismissMode={Platform.OS === "android" ? "on-drag" : "none"}
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  header: { gap: theme.spacing.gutter },
}));
