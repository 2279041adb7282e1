/**
 * React Native's View without the Unistyles wrapper, for inline styles that differ per instance.
 * The wrapper registers each view, and in a browser rewrites the stylesheet for each new value.
 */
export { View as PlainView } from "react-native";
