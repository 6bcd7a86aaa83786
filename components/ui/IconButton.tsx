import type { IconName } from "@/constants/icons";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from "@/constants/theme";
import { createThemedStyles, useColors } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  isBorderless?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = MIN_TOUCH_SIZE,
  isBorderless,
  isDisabled,
}: IconButtonProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        !isBorderless && styles.bordered,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isBorderless ? colors.textMuted : colors.text} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.button },
  bordered: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  disabled: { opacity: DISABLED_OPACITY },
}));
