import { type PropsWithChildren } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { IconName } from "@/constants/icons";
import {
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type Colors,
} from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

import { detectDoubleTap } from "./doubleTap";
import { Grid } from "./Grid";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function getVariants(colors: Colors) {
  const { primary, surface, hero, onHero, transparent, tones } = colors;
  return {
    primary: { fill: primary, border: primary, text: colors.onPrimary },
    secondary: { fill: surface, border: colors.borderStrong, text: colors.text },
    danger: { fill: surface, border: tones.danger.border, text: tones.danger.text },
    link: { fill: transparent, border: transparent, text: primary },
    heroPrimary: { fill: onHero, border: onHero, text: hero },
    heroSecondary: { fill: transparent, border: colors.heroBorder, text: onHero },
  };
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof ReturnType<typeof getVariants>;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for VoiceOver, where the label alone would be unclear. */
  accessibleLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = "primary", icon, isDisabled = false, isBusy = false } = props;
  const { fill, border, text } = getVariants(useColors())[variant];

  const handlePress = (event: GestureResponderEvent) => {
    if (!detectDoubleTap(event)) props.onPress();
  };

  return (
    <Touchable
      aria-label={props.accessibleLabel ?? label}
      aria-busy={isBusy}
      accessibilityHint={props.accessibilityHint}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        props.isCompact && styles.compact,
        variant === "link" && styles.link,
        { backgroundColor: fill, borderColor: border },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon name={icon} color={text} size={18} />}
      <Text variant="bodyStrong" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <Grid columnCount={2}>{children}</Grid>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    borderWidth: 0,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
