import { Text as NativeText } from "react-native";

import { CODE_FONT, FONTS, TYPOGRAPHY } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { parseMarkup } from "@/utils/markup";

import { Text, type TextProps } from "./Text";

/** Space Mono looks larger than Inter at the same size. */
const CODE_SCALE = 0.92;

interface RichTextProps extends Omit<TextProps, "children"> {
  /** Course prose. Never text that the learner typed, which must not be read as markup. */
  markup: string;
  filledBlank?: { text: string; color: string };
}

export function RichText({ markup, filledBlank, ...textProps }: RichTextProps) {
  const styles = useStyles();
  const codeSize = { fontSize: TYPOGRAPHY[textProps.variant ?? "body"].fontSize * CODE_SCALE };
  return (
    <Text {...textProps}>
      {parseMarkup(markup).map(({ type, text }, index) => {
        if (type === "plain") return text;
        if (type === "blank" && filledBlank) {
          return (
            <NativeText key={index} style={[styles.filledBlank, { color: filledBlank.color }]}>
              {filledBlank.text}
            </NativeText>
          );
        }
        return (
          <NativeText key={index} style={[styles[type], type === "code" && codeSize]}>
            {type === "blank" ? text.repeat(2) : text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: { ...CODE_FONT, color: colors.text, backgroundColor: colors.inlineCodeSurface },
  bold: { fontFamily: FONTS.bold },
  blank: { color: colors.textMuted, letterSpacing: -1 },
  filledBlank: { textDecorationLine: "underline" },
}));
