import { type ReactElement, type ReactNode, useState } from "react";

import { type GestureResponderEvent, View } from "react-native";

import { type ScaleBand, type ScaleLinear, scaleBand, scaleLinear } from "d3-scale";
import Svg, { Line } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { triggerHaptic } from "@/components/feedback/haptics";
import { AppText } from "@/components/ui/app-text";
import type { Centavos } from "@/domain/money";

import { formatAxisAmount } from "./format-axis-amount";

const PLOT_TOP = 12;
const PLOT_BOTTOM = 160;
const AXIS_WIDTH = 50;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 32;
const TICK_COUNT = 3;
/** Keeps the axis meaningful when every value is zero: ₱100. */
const MINIMUM_AXIS_AMOUNT = 10_000;
/** Axis labels have fixed boxes; the selected values beside the chart scale without this limit. */
const MAXIMUM_LABEL_SCALE = 1.1;

export interface ChartScales {
  /** Maps a column index to its band. */
  x: ScaleBand<number>;
  y: ScaleLinear<number, number>;
}

export interface ChartProps {
  /** The text equivalent of the whole chart, for screen readers. */
  description: string;
  /** One short label per column. */
  labels: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

interface ChartFrameProps extends ChartProps {
  maximumAmount: Centavos;
  renderMarks: (scales: ChartScales) => ReactNode;
}

/** Axes and gridlines around SVG marks. A tap anywhere selects the nearest column. */
export function ChartFrame({
  description,
  labels,
  selectedIndex,
  onSelect,
  maximumAmount,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const [width, setWidth] = useState(0);
  const x = scaleBand(labels.keys(), [AXIS_WIDTH, width]);
  const y = scaleLinear(
    [0, Math.max(maximumAmount, MINIMUM_AXIS_AMOUNT)],
    [PLOT_BOTTOM, PLOT_TOP],
  ).nice(TICK_COUNT);
  const ticks = y.ticks(TICK_COUNT);
  const labelInterval = Math.ceil(LABEL_WIDTH / x.step());

  const selectColumn = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.locationX - AXIS_WIDTH) / x.step());
    triggerHaptic("selection");
    onSelect(Math.max(0, Math.min(labels.length - 1, index)));
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.chart}
      // A screen that is not displayed reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectColumn}
    >
      {width > 0 && (
        // Without touchable children, `locationX` is relative to the chart.
        <View pointerEvents="none" style={styles.chart}>
          <Svg width={width} height={PLOT_BOTTOM + LABEL_HEIGHT}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={AXIS_WIDTH}
                x2={width}
                y1={y(tick)}
                y2={y(tick)}
                stroke={tick === 0 ? colors.control : colors.border}
              />
            ))}
            {renderMarks({ x, y })}
          </Svg>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.amountLabel, { top: y(tick) - LABEL_HEIGHT / 2 }]}>
              <AxisLabel text={formatAxisAmount(tick)} />
            </View>
          ))}
          {labels.map(
            (label, index) =>
              (index - selectedIndex) % labelInterval === 0 && (
                <View key={index} style={[styles.columnLabel, { left: x(index)! + x.step() / 2 }]}>
                  <AxisLabel text={label} isSelected={index === selectedIndex} />
                </View>
              ),
          )}
        </View>
      )}
    </View>
  );
}

function AxisLabel({ text, isSelected }: { text: string; isSelected?: boolean }): ReactElement {
  return (
    <AppText
      variant={isSelected ? "captionStrong" : "caption"}
      color={isSelected ? "text" : "muted"}
      maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
      numberOfLines={1}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { height: PLOT_BOTTOM + LABEL_HEIGHT },
  amountLabel: {
    position: "absolute",
    width: AXIS_WIDTH - theme.spacing.xs,
    height: LABEL_HEIGHT,
    justifyContent: "center",
  },
  columnLabel: {
    position: "absolute",
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: "center",
  },
}));
