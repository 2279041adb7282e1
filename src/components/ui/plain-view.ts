/**
 * React Native's primitives without Unistyles, for layout that does not depend on the theme
 * and is rendered often, and for inline styles that differ per instance. Unistyles registers a view
 * on each render, and in a browser rewrites the stylesheet for each new value.
 */
export {
  Pressable as PlainPressable,
  StyleSheet as PlainStyleSheet,
  View as PlainView,
} from "react-native";
