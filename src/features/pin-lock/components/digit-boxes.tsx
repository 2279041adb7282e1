import { type ReactElement, useEffect } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { Row } from "@/components/ui/stack";
import { PIN_LENGTH } from "@/domain/pin/pin-policy";
import type { ColorName } from "@/styles/themes";

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface DigitBoxesProps {
  digitCount: number;
  /** Each increase shakes the boxes. */
  rejectionCount: number;
  isInvalid: boolean;
}

/** One box per digit. It shows and announces how many were entered, never which. */
export function DigitBoxes({
  digitCount,
  rejectionCount,
  isInvalid,
}: DigitBoxesProps): ReactElement {
  const { t } = useTranslation("pinLock");
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(
      withSequence(
        ...SHAKE_OFFSETS.map((target) => withTiming(target, { duration: SHAKE_STEP_MS })),
      ),
    );
  }, [offset, rejectionCount]);

  return (
    <Animated.View style={shakeStyle}>
      <Row
        role="img"
        accessible
        aria-label={t("pad.progress", { digitCount, totalCount: PIN_LENGTH })}
        gap="md"
        justify="center"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={styles.box(isInvalid ? "danger" : index === digitCount ? "accent" : "border")}
          >
            {index < digitCount && <View style={styles.dot} />}
          </View>
        ))}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (borderColor: ColorName) => ({
    width: theme.size.control,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: theme.radius.tile,
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.card,
  }),
  dot: {
    width: 14,
    height: 14,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  },
}));
