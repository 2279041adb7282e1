import { StyleSheet } from "react-native-unistyles";

import { type AppTheme, buildTheme } from "./themes";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: AppTheme;
    dark: AppTheme;
  }
}

StyleSheet.configure({
  themes: { light: buildTheme("light", "blue"), dark: buildTheme("dark", "blue") },
  settings: { adaptiveThemes: true },
});
