import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function HeroCard({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View style={[styles.hero, style]} {...props} />;
}

export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  hero: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
  },
}));
