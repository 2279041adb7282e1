export interface PoseShape {
  eyes: "open" | "wide" | "worried" | "smiling";
  /** Degrees by which the left and the right wing are raised from the body. */
  wingAngles: readonly [number, number];
  /** Degrees by which the tail is lowered. */
  tailAngle: number;
  bodyAngle: number;
  isBeakOpen: boolean;
  hopCount: number;
}

export const POSE_SHAPES = {
  welcome: {
    eyes: "open",
    wingAngles: [118, 0],
    tailAngle: 0,
    bodyAngle: 4,
    isBeakOpen: true,
    hopCount: 1,
  },
  calm: {
    eyes: "open",
    wingAngles: [0, 0],
    tailAngle: 0,
    bodyAngle: 0,
    isBeakOpen: false,
    hopCount: 0,
  },
  due_soon: {
    eyes: "wide",
    wingAngles: [62, 0],
    tailAngle: -7,
    bodyAngle: 0,
    isBeakOpen: true,
    hopCount: 0,
  },
  overdue: {
    eyes: "worried",
    wingAngles: [-28, -28],
    tailAngle: 22,
    bodyAngle: -6,
    isBeakOpen: false,
    hopCount: 0,
  },
  payment: {
    eyes: "smiling",
    wingAngles: [48, 48],
    tailAngle: -3,
    bodyAngle: -4,
    isBeakOpen: true,
    hopCount: 2,
  },
  payoff: {
    eyes: "smiling",
    wingAngles: [122, 122],
    tailAngle: 16,
    bodyAngle: 0,
    isBeakOpen: true,
    hopCount: 4,
  },
} as const satisfies Record<string, PoseShape>;

export type BirdPose = keyof typeof POSE_SHAPES;

/** The bird looks the same in every theme and accent. */
export const BIRD_COLORS = {
  body: "#1B2C5A",
  shadow: "#111C3D",
  wing: "#3C60AC",
  belly: "#5F84CC",
  beak: "#F5923A",
  mouth: "#B8531B",
  leg: "#7A4A12",
  cheek: "#E8909A",
  white: "#FFFFFF",
};
