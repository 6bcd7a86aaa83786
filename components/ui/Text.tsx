import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({ variant = "body", color, isMuted, isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? (isMuted ? colors.textMuted : colors.text) },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
