import type { ReactElement } from "react";

import Svg, { Ellipse, G, Path } from "react-native-svg";

import type { BirdOutfit } from "@/domain/schemas/user-profile";

import { BirdFace } from "./bird-face";
import { OUTFIT_DRAWINGS } from "./bird-outfits";
import { BIRD_COLORS, type BirdPose, POSE_SHAPES } from "./poses";

interface BirdDrawingProps {
  pose: BirdPose;
  size: number;
  outfit?: BirdOutfit;
}

/** The still bird without its sun, in a 200-unit square. Its body is symmetric about x = 0. */
export function BirdDrawing({ pose, size, outfit = "none" }: BirdDrawingProps): ReactElement {
  const shape = POSE_SHAPES[pose];
  return (
    <Svg width={size} height={size} viewBox="-94 0 200 200">
      <Path
        d="M-13 155V174M-21 175H-6M13 155V174M6 175H21"
        stroke={BIRD_COLORS.leg}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      {pose === "due_soon" && (
        <Path
          d="M-50 52L-58 43M-58 66L-70 61M-61 82H-73"
          stroke={BIRD_COLORS.body}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
      <G transform={`rotate(${shape.bodyAngle} 0 158)`}>
        <G transform={`rotate(${shape.tailAngle} 34 138)`}>
          <Path d="M30 148Q86 132 92 76Q62 96 32 128Z" fill={BIRD_COLORS.wing} />
          <Path d="M28 146Q92 104 66 40Q52 66 50 92Q46 114 28 126Z" fill={BIRD_COLORS.shadow} />
        </G>
        {outfit !== "salakot" && (
          <Path d="M-8 48Q-14 30 1 22Q-1 32 3 37Q8 29 17 31Q9 37 9 48Z" fill={BIRD_COLORS.body} />
        )}
        <Path
          d="M0 43C30 43 46 64 48 94C54 136 34 161 0 161C-34 161-54 136-48 94C-46 64-30 43 0 43Z"
          fill={BIRD_COLORS.body}
        />
        <Ellipse cy={134} rx={28} ry={22} fill={BIRD_COLORS.belly} />
        {shape.wingAngles.map((angle, index) => (
          <Path
            key={index}
            d="M0-4C-15 2-17 28 3 47C14 30 14 4 0-4Z"
            fill={BIRD_COLORS.wing}
            transform={`scale(${index === 0 ? 1 : -1} 1) translate(-42 108) rotate(${angle})`}
          />
        ))}
        <BirdFace shape={shape} />
        {OUTFIT_DRAWINGS[outfit]}
      </G>
    </Svg>
  );
}
