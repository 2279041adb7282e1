import { type ReactElement, useState } from "react";

import { View } from "react-native";

import { useUnistyles } from "react-native-unistyles";

import { type Centavos, formatAmount } from "@/domain/money";
import { getMaximumFontScale } from "@/styles/text-scale";
import { TOKENS, type TextVariant } from "@/styles/themes";

import { AppText, type AppTextProps } from "./app-text";

const VARIANTS_BY_SIZE = ["display", "title", "figure", "heading", "bodyStrong"] as const;
/** An upper estimate of a bold amount's mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface AmountFigureProps extends Pick<AppTextProps, "color" | "align" | "testID"> {
  amount: Centavos;
  variant?: (typeof VARIANTS_BY_SIZE)[number];
}

/** Keeps the smaller variants from outgrowing `figure` with large text. */
function getFigureScaleLimit(variant: TextVariant): number {
  return Math.min(getMaximumFontScale(variant), getMaximumFontScale("figure"));
}

/** A prominent amount that takes a smaller variant when it would not fit its parent's width. */
export function AmountFigure({
  amount,
  variant = "display",
  ...textProps
}: AmountFigureProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const text = formatAmount(amount);
  const { fontScale } = useUnistyles().rt;
  const fittingFontSize = width / (CHARACTER_WIDTH_RATIO * text.length);
  const fittingVariant =
    VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(variant)).find(
      (candidate) =>
        TOKENS.typography[candidate].fontSize *
          Math.min(fontScale, getFigureScaleLimit(candidate)) <=
        fittingFontSize,
    ) ?? "footnoteStrong";
  return (
    // A screen that is not displayed reports a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <AppText
        variant={fittingVariant}
        maxFontSizeMultiplier={getFigureScaleLimit(fittingVariant)}
        numberOfLines={1}
        adjustsFontSizeToFit
        {...textProps}
      >
        {text}
      </AppText>
    </View>
  );
}
