import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/stack";

import { ReceiptPicture } from "./receipt-picture";

const MAXIMUM_SCALE = 6;
const ZOOM_FACTOR = 2;

/** `x` and `y` offset the picture's centre from the viewport's, in points. */
type Transform = Record<"scale" | "x" | "y", number>;

/** A receipt that zooms by pinch, double tap or buttons, and pans within its viewport. */
export function ZoomablePicture({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation("receipts");
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const constrainTransform = ({ scale, x, y }: Transform): Transform => {
    "worklet";
    const maximumX = (viewport.get().width * (scale - 1)) / 2;
    const maximumY = (viewport.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maximumX, maximumX), y: clamp(y, -maximumY, maximumY) };
  };
  /** Scales by `factor` while `focalPoint`, by default the centre, stays where it is. */
  const computeZoom = (factor: number, focalPoint?: { x: number; y: number }): Transform => {
    "worklet";
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAXIMUM_SCALE);
    const focalX = focalPoint ? focalPoint.x - viewport.get().width / 2 : 0;
    const focalY = focalPoint ? focalPoint.y - viewport.get().height / 2 : 0;
    return constrainTransform({
      scale,
      x: focalX + ((current.x - focalX) * scale) / current.scale,
      y: focalY + ((current.y - focalY) * scale) / current.scale,
    });
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      transform.set(computeZoom(scaleChange, { x: focalX, y: focalY }));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform({ scale, x: x + changeX, y: y + changeY }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      "worklet";
      transform.set(withTiming(computeZoom(transform.get().scale > 1 ? 0 : ZOOM_FACTOR, { x, y })));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const pictureStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const animateZoom = (factor: number): void => transform.set(withTiming(computeZoom(factor)));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) =>
            viewport.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={pictureStyle}>
            <ReceiptPicture uri={uri} contentFit="contain" label={t("photo")} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="none" style={styles.controls}>
        <IconButton
          icon="remove"
          label={t("zoomOut")}
          onPress={() => animateZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton icon="add" label={t("zoomIn")} onPress={() => animateZoom(ZOOM_FACTOR)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1 },
  viewport: {
    flex: 1,
    overflow: "hidden",
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.track,
  },
  controls: {
    position: "absolute",
    right: theme.spacing.sm,
    bottom: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
