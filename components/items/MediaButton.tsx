import { ActivityIndicator } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/theme";
import { createThemedStyles, useColors } from "@/hooks/useTheme";

import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

interface MediaButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  isBusy?: boolean;
}

/** The large play or record button. */
export function MediaButton({ icon, label, onPress, size = 88, isBusy = false }: MediaButtonProps) {
  const { onPrimary } = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={onPrimary} />
      ) : (
        <Icon name={icon} color={onPrimary} size={size * 0.45} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primary,
  },
}));
