import type { TextStyle } from "react-native";

import type { SubjectId } from "@/types/subject";

export type Tone = "primary" | "danger" | "warning" | "plus" | "neutral";

export interface ToneColors {
  text: string;
  surface: string;
  border: string;
}

const SHARED_COLORS = {
  onHero: "#FFFFFF",
  onHeroCaption: "#A7F3D0",
  heroTick: "#6EE7B7",
  heroTrack: "rgba(255, 255, 255, 0.16)",
  heroBorder: "rgba(255, 255, 255, 0.45)",
  wrongMark: "#EF4444",
  codeHighlight: "rgba(255, 255, 255, 0.16)",
  codeErrorLine: "rgba(239, 68, 68, 0.2)",
  shadow: "rgba(0, 0, 0, 0.18)",
  transparent: "transparent",
  syntax: {
    text: "#E5E7EB",
    keyword: "#C4B5FD",
    string: "#6EE7B7",
    number: "#FCD34D",
    call: "#7DD3FC",
    comment: "#9CA3AF",
    blank: "#FFFFFF",
  },
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: "#F9FAFB",
  surface: "#FFFFFF",
  border: "#E5E7EB",
  borderStrong: "#D1D5DB",
  text: "#111827",
  textMuted: "#6B7280",
  primary: "#047857",
  onPrimary: "#FFFFFF",
  /** For marks and bars only: white text on it has a contrast of 3.8:1. */
  accent: "#059669",
  mutedMark: "#8B93A1",
  hero: "#065F46",
  codeSurface: "#111827",
  codeBorder: "#111827",
  inlineCodeSurface: "rgba(17, 24, 39, 0.07)",
  backdrop: "rgba(17, 24, 39, 0.5)",
  tones: {
    primary: { text: "#047857", surface: "#ECFDF5", border: "#A7F3D0" },
    danger: { text: "#B91C1C", surface: "#FEF2F2", border: "#FECACA" },
    warning: { text: "#B45309", surface: "#FFFBEB", border: "#FDE68A" },
    plus: { text: "#6D28D9", surface: "#F5F3FF", border: "#DDD6FE" },
    neutral: { text: "#4B5563", surface: "#F3F4F6", border: "#E5E7EB" },
  } satisfies Record<Tone, ToneColors>,
  subjects: {
    python: "#1D4ED8",
    javascript: "#854D0E",
    sql: "#155E75",
    spanish: "#9A3412",
    french: "#4338CA",
    german: "#BE185D",
  } satisfies Record<SubjectId, string>,
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: "#0B0F14",
  surface: "#151B23",
  border: "#262F3B",
  borderStrong: "#374151",
  text: "#F3F4F6",
  textMuted: "#9CA3AF",
  primary: "#34D399",
  onPrimary: "#022C22",
  accent: "#10B981",
  mutedMark: "#6B7280",
  hero: "#064E3B",
  codeSurface: "#05080C",
  codeBorder: "#262F3B",
  inlineCodeSurface: "rgba(243, 244, 246, 0.1)",
  backdrop: "rgba(0, 0, 0, 0.65)",
  tones: {
    primary: { text: "#34D399", surface: "#0B2B22", border: "#065F46" },
    danger: { text: "#FCA5A5", surface: "#2C1416", border: "#7F1D1D" },
    warning: { text: "#FCD34D", surface: "#2A200C", border: "#78350F" },
    plus: { text: "#C4B5FD", surface: "#211A3A", border: "#4C1D95" },
    neutral: { text: "#C3C9D2", surface: "#1F2731", border: "#262F3B" },
  },
  subjects: {
    python: "#93C5FD",
    javascript: "#FDE047",
    sql: "#67E8F9",
    spanish: "#FDBA74",
    french: "#A5B4FC",
    german: "#F9A8D4",
  },
};

/** Returns a six-digit hex color at 12% opacity. */
export function createTint(color: string): string {
  return `${color}1F`;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 6, button: 8, card: 12, hero: 16 };
export const BUTTON_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

export const FONTS = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
  code: "SpaceMono-Regular",
  icons: "Ionicons",
};

export const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };
export const CODE_FONT: TextStyle = {
  fontFamily: FONTS.code,
  fontVariant: ["no-common-ligatures"],
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 60, lineHeight: 68, letterSpacing: -2, ...TABULAR },
  countdown: {
    fontFamily: FONTS.bold,
    fontSize: 46,
    lineHeight: 54,
    letterSpacing: -1.5,
    ...TABULAR,
  },
  longCountdown: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -1,
    ...TABULAR,
  },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  prompt: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  longPrompt: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  option: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 17 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 11 },
  code: { ...CODE_FONT, fontSize: 14, lineHeight: 22 },
  smallCode: { ...CODE_FONT, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Dynamic Type limits for text that is large already, as in iOS's own text styles. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  countdown: 1,
  longCountdown: 1,
  title: 1.5,
};
