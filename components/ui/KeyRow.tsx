import { ScrollView } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type TextVariant } from "@/constants/theme";
import { useDeferredItems } from "@/hooks/useDeferredItems";
import { useServices } from "@/hooks/useServices";
import { createThemedStyles } from "@/hooks/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Fills the widest iPhone. */
const FIRST_SCREEN_KEY_COUNT = 9;

export interface Key {
  label: string;
  insertion: string;
}

interface KeyRowProps {
  keys: Key[];
  textVariant: TextVariant;
  onInsert(text: string): void;
}

/** Extra keys for an input. The row spans the screen's margins, and scrolls if it is longer. */
export function KeyRow({ keys, textVariant, onInsert }: KeyRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const shownKeys = useDeferredItems(keys, FIRST_SCREEN_KEY_COUNT);

  const pressKey = (key: Key) => {
    haptics.play("selection");
    onInsert(key.insertion);
  };

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {shownKeys.map((key) => (
        <Touchable
          key={key.label}
          aria-label={`Insert ${key.label}`}
          onPress={() => pressKey(key)}
          style={styles.key}
        >
          <Text variant={textVariant}>{key.label}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { flexGrow: 1, gap: SPACING.xs + 1, paddingHorizontal: SPACING.lg },
  key: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
