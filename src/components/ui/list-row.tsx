import { type ReactElement, type ReactNode, memo } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { getReservedWidth, isTextOversized } from "@/styles/text-scale";
import { type ColorName, TOKENS, type Tone } from "@/styles/themes";

import { AppText, type AppTextProps } from "./app-text";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { PlainStyleSheet, PlainView } from "./plain-view";
import { Touchable } from "./touchable";

export interface ListRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** The right column's first line, usually an amount. */
  value?: string;
  valueColor?: ColorName;
  /** The right column's second line, usually a date. `detailColor` also makes it bold. */
  detail?: string;
  detailColor?: ColorName;
  /** The start of a user's note, below the subtitle or in place of a missing one. */
  note?: string;
  /** A line below both columns. */
  footer?: ReactNode;
  /** A separate control at the end of the row, outside its pressable area. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

/** One line of both columns. Without `trailing` text it needs no container to lay out. */
function TextLine({
  text,
  trailing,
  ...textProps
}: AppTextProps & { text: string; trailing: AppTextProps }): ReactElement {
  if (!trailing.children) return <AppText {...textProps}>{text}</AppText>;
  return (
    <PlainView style={plainStyles.line}>
      <AppText {...textProps} style={styles.leading(getReservedWidth(text))}>
        {text}
      </AppText>
      <AppText {...trailing} style={styles.trailing} />
    </PlainView>
  );
}

const RowDivider = memo(function RowDivider({ isInset }: { isInset: boolean }): ReactElement {
  return <View style={styles.divider(isInset)} />;
});

/** A flat two-column row with an inset divider. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  valueColor,
  detail,
  detailColor,
  note,
  footer,
  accessory,
  hasChevron,
  onPress,
  onLongPress,
  testID,
}: ListRowProps): ReactElement {
  const secondLine = subtitle || note || "";
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} isOptional />}
      <PlainView style={plainStyles.lines}>
        <TextLine
          variant="bodyStrong"
          text={title}
          trailing={{ children: value, variant: "bodyStrong", color: valueColor }}
        />
        {!!(secondLine || detail) && (
          <TextLine
            variant="caption"
            color="muted"
            numberOfLines={subtitle ? undefined : 1}
            text={secondLine}
            trailing={{
              children: detail,
              variant: detailColor ? "captionStrong" : "caption",
              color: detailColor ?? "muted",
            }}
          />
        )}
        {!!(subtitle && note) && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {note}
          </AppText>
        )}
        {!!footer && <PlainView style={plainStyles.footer}>{footer}</PlainView>}
      </PlainView>
      {hasChevron && <Icon name="chevron-forward" color="muted" size={18} />}
    </>
  );
  return (
    <PlainView style={plainStyles.row} testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} plainStyle={plainStyles.content}>
          {content}
        </Touchable>
      ) : (
        <PlainView style={plainStyles.content}>{content}</PlainView>
      )}
      {accessory}
      <RowDivider isInset={icon !== undefined} />
    </PlainView>
  );
}

const plainStyles = PlainStyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: TOKENS.spacing.md },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: TOKENS.spacing.md,
    minHeight: TOKENS.size.control,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 2 },
  // The right column moves below the left one when large text leaves the left too narrow.
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: TOKENS.spacing.md },
  footer: { minHeight: TOKENS.spacing.md, justifyContent: "flex-end" },
});

const styles = StyleSheet.create((theme, runtime) => ({
  leading: (reservedWidth: number) => ({
    flexGrow: 1,
    flexBasis: reservedWidth * runtime.fontScale,
    minWidth: 0,
  }),
  trailing: { marginLeft: "auto" },
  divider: (isInset: boolean) => ({
    position: "absolute",
    bottom: 0,
    right: 0,
    left:
      isInset && !isTextOversized(runtime.screen.width, runtime.fontScale)
        ? theme.size.tile + theme.spacing.md
        : 0,
    height: 1,
    backgroundColor: theme.colors.border,
  }),
}));
