import { type ReactElement, createContext, memo, useContext, useEffect } from "react";

import { View } from "react-native";

import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import type { BirdOutfit } from "@/domain/schemas/user-profile";

import { BirdDrawing } from "./bird-drawing";
import { BlinkProvider } from "./blink-provider";
import { type BirdPose, POSE_SHAPES } from "./poses";

const HOP_HEIGHT_RATIO = 0.07;

/** The outfit that every bird wears unless it is given another. */
export const BirdOutfitContext = createContext<BirdOutfit>("none");

interface BirdProps {
  pose: BirdPose;
  size: number;
  outfit?: BirdOutfit;
}

/** The animated bird on its sun. It is decorative: the text beside it carries the meaning. */
export const Bird = memo(function Bird({ pose, size, outfit }: BirdProps): ReactElement {
  const accountOutfit = useContext(BirdOutfitContext);
  const elevation = useSharedValue(0);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -elevation.get() * size * HOP_HEIGHT_RATIO }],
  }));

  useEffect(() => {
    const { hopCount } = POSE_SHAPES[pose];
    if (hopCount === 0) return;
    const ascent = withTiming(1, { duration: 220, easing: Easing.out(Easing.quad) });
    const descent = withTiming(0, { duration: 220, easing: Easing.in(Easing.quad) });
    elevation.set(withRepeat(withSequence(ascent, descent), hopCount));
  }, [elevation, pose]);

  return (
    <View aria-hidden style={styles.sun(size)} testID={`bird-${pose}`}>
      <Animated.View style={hopStyle}>
        <BlinkProvider>
          <BirdDrawing pose={pose} size={size} outfit={outfit ?? accountOutfit} />
        </BlinkProvider>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  sun: (size: number) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: theme.colors.mango,
  }),
}));
