import { type ReactElement, useContext } from "react";

import { Circle, Ellipse, G, Path } from "react-native-svg";

import { BlinkContext } from "./blink-provider";
import { BIRD_COLORS, type PoseShape } from "./poses";

const LINE_PROPS = { stroke: BIRD_COLORS.white, strokeLinecap: "round", fill: "none" } as const;

/** Drawn around the origin. `side` is −1 for the left eye and 1 for the right. */
function Eye({ eyes, side }: { eyes: PoseShape["eyes"]; side: number }): ReactElement {
  const isBlinking = useContext(BlinkContext);
  if (eyes === "smiling") return <Path d="M-9 4Q0-9 9 4" strokeWidth={4.5} {...LINE_PROPS} />;
  if (isBlinking) return <Path d="M-9 1Q0 7 9 1" strokeWidth={3.5} {...LINE_PROPS} />;
  return (
    <>
      <Circle r={eyes === "wide" ? 12.5 : 11} fill={BIRD_COLORS.white} />
      <Circle cx={-side} cy={0.5} r={eyes === "wide" ? 6 : 7} fill={BIRD_COLORS.shadow} />
      <Circle cx={2 - side} cy={-2.5} r={2.4} fill={BIRD_COLORS.white} />
      {eyes === "worried" && (
        <Path
          d={`M${side * 10}-13Q${side * 2}-14 ${side * -5}-19`}
          strokeWidth={3}
          {...LINE_PROPS}
        />
      )}
    </>
  );
}

export function BirdFace({ shape }: { shape: PoseShape }): ReactElement {
  return (
    <>
      {[-1, 1].map((side) => (
        <G key={side} transform={`translate(${side * 19} 82)`}>
          <Ellipse
            cx={side * 11}
            cy={16}
            rx={6.5}
            ry={4.2}
            fill={BIRD_COLORS.cheek}
            opacity={0.75}
          />
          <Eye eyes={shape.eyes} side={side} />
        </G>
      ))}
      {shape.isBeakOpen && <Path d="M-6.5 98Q0 117 6.5 98Z" fill={BIRD_COLORS.mouth} />}
      <Path
        d={`M-9 94Q0 87 9 94L0 ${shape.isBeakOpen ? 102 : 106}Z`}
        fill={BIRD_COLORS.beak}
        stroke={BIRD_COLORS.beak}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}
