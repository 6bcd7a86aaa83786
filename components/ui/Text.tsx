import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({ variant = "body", color, isMuted, isCentered, style, ...props }: TextProps) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles[variant],
        isMuted ? styles.muted : styles.plain,
        color !== undefined && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  ...TYPOGRAPHY,
  plain: { color: colors.text },
  muted: { color: colors.textMuted },
  centered: { textAlign: "center" },
}));
