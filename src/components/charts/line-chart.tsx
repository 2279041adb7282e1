import type { ReactElement } from "react";

import { area, curveMonotoneX, line } from "d3-shape";
import { Circle, Line, Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import type { Centavos } from "@/domain/money";

import { ChartFrame, type ChartProps, type ChartScales } from "./chart-frame";

const STROKE_WIDTH = 2.5;
const POINT_RADIUS = 5;

/** A line through one amount per column, with a marker on the selected one. */
export function LineChart({
  amounts,
  ...chartProps
}: ChartProps & { amounts: readonly Centavos[] }): ReactElement {
  const { colors } = useUnistyles().theme;
  const renderMarks = ({ x, y }: ChartScales): ReactElement => {
    const points = amounts.map((amount, index): [number, number] => [
      x(index)! + x.step() / 2,
      y(amount),
    ]);
    const [selectedX, selectedY] = points[chartProps.selectedIndex]!;
    return (
      <>
        <Path
          d={area().y0(y(0)).curve(curveMonotoneX)(points)!}
          fill={colors.accent}
          fillOpacity={0.1}
        />
        <Path
          d={line().curve(curveMonotoneX)(points)!}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={selectedY}
          y2={y(0)}
          stroke={colors.control}
          strokeDasharray="3 3"
        />
        <Circle
          cx={selectedX}
          cy={selectedY}
          r={POINT_RADIUS}
          fill={colors.mango}
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
        />
      </>
    );
  };
  return (
    <ChartFrame {...chartProps} maximumAmount={Math.max(...amounts)} renderMarks={renderMarks} />
  );
}
