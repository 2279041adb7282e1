import { useWindowDimensions } from "react-native";

/** The height, in points, that the bird, the boxes and the full-size keypad need together. */
const REGULAR_HEIGHT = 740;

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < REGULAR_HEIGHT;
}
