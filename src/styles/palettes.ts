import type { Accent } from "@/domain/schemas/user-profile";

export type ColorScheme = "light" | "dark";

const SHARED_COLORS = {
  mango: "#F6B93B",
  onMango: "#1B1D24",
  onHero: "#FFFFFF",
  onHeroMuted: "#E3E6EE",
  heroDivider: "rgba(255, 255, 255, 0.2)",
};

export const NEUTRAL_COLORS = {
  light: {
    ...SHARED_COLORS,
    background: "#F8F5EE",
    card: "#FFFFFF",
    text: "#1B1D24",
    muted: "#62646C",
    border: "#E6E2D8",
    track: "#E4E0D5",
    control: "#8A8C94",
    backdrop: "rgba(13, 15, 20, 0.45)",
    onAccent: "#FFFFFF",
    danger: "#B42318",
    dangerSoft: "#FDEAE7",
    warning: "#8A5200",
    warningSoft: "#FCEFD3",
    success: "#17693F",
    successSoft: "#E1F2E7",
    info: "#3C4A66",
  },
  dark: {
    ...SHARED_COLORS,
    background: "#0D0F14",
    card: "#171A21",
    text: "#F3F1EA",
    muted: "#A5A8B2",
    border: "#282C36",
    track: "#2B303B",
    control: "#6F737E",
    backdrop: "rgba(0, 0, 0, 0.65)",
    onAccent: "#0D0F14",
    danger: "#FF9A8F",
    dangerSoft: "#361A19",
    warning: "#F6C560",
    warningSoft: "#312712",
    success: "#72D6A0",
    successSoft: "#142D21",
    info: "#B4C0DA",
  },
};

/** `deep` is the light accent and both heroes; `bright` is the dark accent. */
export const ACCENT_PALETTES: Record<
  Accent,
  { deep: string; bright: string; soft: Record<ColorScheme, string> }
> = {
  blue: { deep: "#1E3A6E", bright: "#9DBBF5", soft: { light: "#E6EBF5", dark: "#1A2438" } },
  green: { deep: "#1F5138", bright: "#8FD5AE", soft: { light: "#E3EFE6", dark: "#16291F" } },
  teal: { deep: "#0F5560", bright: "#7FD3DE", soft: { light: "#DFEFF0", dark: "#12292E" } },
  purple: { deep: "#4F3286", bright: "#C6B0F5", soft: { light: "#EDE8F6", dark: "#251E38" } },
  terracotta: { deep: "#8C3B1C", bright: "#F2AC8C", soft: { light: "#F7E8DF", dark: "#321F17" } },
  rose: { deep: "#8E2653", bright: "#F5A6C6", soft: { light: "#F8E7ED", dark: "#331A25" } },
  bronze: { deep: "#664A12", bright: "#E2C27E", soft: { light: "#F2EBD8", dark: "#2B2413" } },
  graphite: { deep: "#30343E", bright: "#CDD1DB", soft: { light: "#EAEAEC", dark: "#23262E" } },
};
