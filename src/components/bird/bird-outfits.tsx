import type { ReactElement } from "react";

import { Circle, G, Path } from "react-native-svg";

import type { BirdOutfit } from "@/domain/schemas/user-profile";

import { BIRD_COLORS } from "./poses";

const GARLAND_OFFSETS = [-39, -27, -14, 0, 14, 27, 39];
const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** Drawn over the bird, in its coordinates. */
export const OUTFIT_DRAWINGS: Record<BirdOutfit, ReactElement | null> = {
  none: null,
  salakot: (
    <>
      <Path
        d="M-58 62Q-26 46 0 22Q26 46 58 62Q0 74-58 62Z"
        fill="#F3DFAE"
        stroke={BIRD_COLORS.leg}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d="M0 24L-28 66M0 24V68M0 24L28 66M-33 48Q0 56 33 48"
        stroke={BIRD_COLORS.leg}
        strokeWidth={1.3}
        fill="none"
      />
      <Circle cy={21} r={4} fill={BIRD_COLORS.leg} />
    </>
  ),
  sampaguita: (
    <>
      {GARLAND_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} ${128 - offset ** 2 / 95})`}>
          {PETAL_ANGLES.map((angle) => (
            <Circle
              key={angle}
              cy={-4.2}
              r={3.3}
              fill={BIRD_COLORS.white}
              transform={`rotate(${angle})`}
            />
          ))}
          <Circle r={2.2} fill={BIRD_COLORS.beak} />
        </G>
      ))}
    </>
  ),
  sunglasses: (
    <>
      <Path
        d="M-35 71H-4V82Q-5 95-20 95Q-35 95-35 80ZM35 71H4V82Q5 95 20 95Q35 95 35 80ZM-4 75H4"
        fill="#0D0F14"
        stroke={BIRD_COLORS.white}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d="M-27 85L-20 77M12 85L19 77"
        stroke={BIRD_COLORS.belly}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  ),
};
