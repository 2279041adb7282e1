import { type ReactElement, type ReactNode, useCallback } from "react";

import { Platform } from "react-native";

import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { ContentColumn } from "./content-column";
import { ListCell } from "./list-cell";
import { BottomSpacer, ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { usePullToRefresh } from "./use-pull-to-refresh";

/** Filtering or sorting must show the first rows, not keep an earlier row in place. */
const SCROLL_ANCHORING = { disabled: true };
/** FlashList's default on phones. In a browser its default is twice this. */
const DRAW_DISTANCE = 250;

interface ListScreenProps<Item>
  extends ScreenFrameProps, Pick<FlashListProps<Item>, "getItemType" | "onEndReached"> {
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

/** A screen around a virtualised list. `items` must not change in a transition. */
export function ListScreen<Item>({
  items,
  getKey,
  getItemType,
  onEndReached,
  renderRow,
  toolbar,
  header,
  emptyState,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <ContentColumn>{renderRow(item)}</ContentColumn>,
    [renderRow],
  );
  return (
    <ScreenFrame {...frameProps}>
      {!!toolbar && <ContentColumn style={styles.toolbar}>{toolbar}</ContentColumn>}
      <FlashList
        data={items}
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={ListCell}
        keyExtractor={getKey}
        getItemType={getItemType}
        onEndReached={onEndReached}
        renderItem={renderItem}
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
