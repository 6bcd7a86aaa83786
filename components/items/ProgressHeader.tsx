import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { IconButton } from "../ui/IconButton";

interface ProgressHeaderProps {
  totalCount: number;
  /** One for each finished item: false draws it as wrong. */
  results: boolean[];
  hasCurrentItem: boolean;
  closeLabel: string;
  onClose(): void;
}

/** The close button and a bar with a segment for each item. `children` follow the bar. */
export function ProgressHeader({
  totalCount,
  results,
  hasCurrentItem,
  closeLabel,
  onClose,
  children,
}: PropsWithChildren<ProgressHeaderProps>) {
  const styles = useStyles();

  const getSegmentStyle = (index: number) => {
    if (index < results.length) return results[index] ? styles.correct : styles.wrong;
    return hasCurrentItem && index === results.length ? styles.current : null;
  };

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
      <View
        accessible
        role="progressbar"
        aria-label={`${results.length} of ${totalCount} done`}
        style={styles.bar}
      >
        {Array.from({ length: totalCount }, (_, index) => (
          <View key={index} style={[styles.segment, getSegmentStyle(index)]} />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  bar: { flex: 1, flexDirection: "row", gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.border },
  correct: { backgroundColor: colors.accent },
  wrong: { backgroundColor: colors.wrongMark },
  current: { backgroundColor: colors.textMuted },
}));
