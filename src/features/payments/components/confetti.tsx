import { type ReactElement, useEffect } from "react";

import { View, useWindowDimensions } from "react-native";

import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { BIRD_COLORS } from "@/components/bird/poses";
import { NEUTRAL_COLORS } from "@/styles/palettes";
import { TOKENS } from "@/styles/themes";

const BURST_DURATION_MS = 1_600;
const COLORS = [
  NEUTRAL_COLORS.dark.mango,
  BIRD_COLORS.belly,
  BIRD_COLORS.cheek,
  NEUTRAL_COLORS.dark.success,
];

/** Positions from 0 to 1 by the R2 low-discrepancy sequence, which scatters points without clusters. */
const PARTICLES = Array.from({ length: 42 }, (_, index) => ({
  x: (index * 0.754_877_666) % 1,
  y: (index * 0.569_840_291) % 1,
  angle: (index * index * 37) % 720,
  color: COLORS[Math.floor(index / 3) % COLORS.length],
}));

interface ParticleProps {
  particle: (typeof PARTICLES)[number];
  /** The width over which the particles spread. */
  width: number;
  progress: SharedValue<number>;
}

function Particle({
  particle: { x, y, angle, color },
  width,
  progress,
}: ParticleProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const remainder = 1 - progress.get();
    return {
      opacity: Math.min(1, progress.get() * 4),
      transform: [
        { translateX: remainder * (0.5 - x) * width },
        { translateY: remainder * (1.5 - y) * width * 0.4 },
        { rotate: `${progress.get() * angle}deg` },
      ],
    };
  });
  const shape = {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: 7,
    height: 13,
    borderRadius: 2,
    backgroundColor: color,
  } as const;
  return <Animated.View style={[shape, style]} />;
}

/** Fills the space above the bird with a burst that comes to rest. With reduced motion it starts at rest. */
export function Confetti(): ReactElement {
  const width = Math.min(useWindowDimensions().width, TOKENS.size.column);
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.exp) }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.area} testID="confetti">
      {PARTICLES.map((particle, index) => (
        <Particle key={index} particle={particle} width={width} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 56, maxHeight: 180, pointerEvents: "none" },
});
