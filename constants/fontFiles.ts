import { FONTS } from "./theme";

export const FONT_FILES = {
  [FONTS.regular]: require("@/assets/fonts/Inter-Regular.ttf"),
  [FONTS.medium]: require("@/assets/fonts/Inter-Medium.ttf"),
  [FONTS.semiBold]: require("@/assets/fonts/Inter-SemiBold.ttf"),
  [FONTS.bold]: require("@/assets/fonts/Inter-Bold.ttf"),
  [FONTS.code]: require("@/assets/fonts/SpaceMono-Regular.ttf"),
  [FONTS.icons]: require("@/assets/fonts/Ionicons.ttf"),
};
