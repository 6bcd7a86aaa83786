import { RADIUS, SPACING } from "@/constants/theme";
import { createThemedStyles, useColors } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface SelectionProps {
  isSelected: boolean;
  isWrong?: boolean;
}

/** One option of a radio group. */
export function SelectableCard({
  isSelected,
  isWrong,
  style,
  ...props
}: SelectionProps & TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.card,
        (isSelected || isWrong) && styles.selected,
        isWrong && styles.wrong,
        style,
      ]}
      {...props}
    />
  );
}

/** An answer that `isUngraded` gets a dot, since a check mark would read as correct. */
export function SelectionMark({
  isSelected,
  isWrong,
  isUngraded,
}: SelectionProps & { isUngraded?: boolean }) {
  const colors = useColors();
  if (isWrong) return <Icon name="close-circle" color={colors.tones.danger.text} size={24} />;
  if (isSelected)
    return (
      <Icon
        name={isUngraded ? "radio-button-on" : "checkmark-circle"}
        color={colors.accent}
        size={24}
      />
    );
  return <Icon name="ellipse-outline" color={colors.mutedMark} size={24} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  // The inset shadow thickens the border without moving the content.
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.tones.primary.surface,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  wrong: {
    borderColor: colors.tones.danger.text,
    backgroundColor: colors.tones.danger.surface,
    boxShadow: `inset 0 0 0 1px ${colors.tones.danger.text}`,
  },
}));
