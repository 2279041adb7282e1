import type { ReactElement } from "react";

import { scaleBand } from "d3-scale";
import { Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import type { Centavos } from "@/domain/money";
import type { ColorName } from "@/styles/themes";

import { ChartFrame, type ChartProps, type ChartScales } from "./chart-frame";

const BAR_RADIUS = 2;
/** A small amount stays visible beside a much larger one. */
const MINIMUM_BAR_HEIGHT = 2;

interface BarSeries {
  color: ColorName;
  /** One amount per column. */
  amounts: readonly Centavos[];
}

/** Grouped bars: each column has one bar per series, in the order of `series`. */
export function BarChart({
  series,
  ...chartProps
}: ChartProps & { series: readonly BarSeries[] }): ReactElement {
  const { colors, spacing } = useUnistyles().theme;
  const renderMarks = ({ x, y }: ChartScales): ReactElement => {
    const offset = scaleBand(series.keys(), [0, x.step()]).paddingInner(0.15).paddingOuter(0.6);
    return (
      <>
        <Rect
          x={x(chartProps.selectedIndex)}
          width={x.step()}
          height={y(0)}
          rx={spacing.sm}
          fill={colors.accent}
          fillOpacity={0.08}
        />
        {series.flatMap(({ color, amounts }, seriesIndex) =>
          amounts.map((amount, index) => {
            const height = amount === 0 ? 0 : Math.max(MINIMUM_BAR_HEIGHT, y(0) - y(amount));
            return (
              <Rect
                key={`${seriesIndex}/${index}`}
                x={x(index)! + offset(seriesIndex)!}
                y={y(0) - height}
                width={offset.bandwidth()}
                height={height}
                rx={BAR_RADIUS}
                fill={colors[color]}
              />
            );
          }),
        )}
      </>
    );
  };
  return (
    <ChartFrame
      {...chartProps}
      maximumAmount={Math.max(...series.flatMap(({ amounts }) => amounts))}
      renderMarks={renderMarks}
    />
  );
}
