import { type ReactElement, useState } from "react";

import { View } from "react-native";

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

/** A prominent amount that takes a smaller variant and font scale to fit its parent's width. */
export function AmountFigure({
  amount,
  variant = "display",
  ...textProps
}: AmountFigureProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const text = formatAmount(amount);
  const getFittingScale = (candidate: TextVariant): number =>
    width / (TOKENS.typography[candidate].fontSize * CHARACTER_WIDTH_RATIO * text.length);
  const fittingVariant =
    VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(variant)).find(
      (candidate) => getFittingScale(candidate) >= 1,
    ) ?? "footnoteStrong";
  const maximumScale = Math.min(
    getFittingScale(fittingVariant),
    getMaximumFontScale(fittingVariant),
  );
  return (
    // A screen that is not displayed reports a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <AppText
        variant={fittingVariant}
        maxFontSizeMultiplier={Math.max(1, maximumScale)}
        numberOfLines={1}
        adjustsFontSizeToFit
        {...textProps}
      >
        {text}
      </AppText>
    </View>
  );
}
