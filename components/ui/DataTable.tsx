import { ScrollView, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Text } from "./Text";

const MAX_ROW_COUNT = 50;

interface DataTableProps {
  columns: string[];
  rows: string[][];
}

/** Monospace rows under their column names. Columns fit their content and scroll sideways. */
export function DataTable({ columns, rows }: DataTableProps) {
  const styles = useStyles();
  const shownRows = rows.slice(0, MAX_ROW_COUNT);
  const description = shownRows
    .map((row) => row.map((cell, index) => `${columns[index]} ${cell}`).join(", "))
    .join(". ");
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View accessible role="group" aria-label={description || "No rows"} style={styles.table}>
          {columns.map((column, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              <Text
                variant="smallCode"
                isMuted
                numberOfLines={1}
                style={[styles.cell, styles.headerCell]}
              >
                {column}
              </Text>
              <Text variant="smallCode" style={[styles.cell, styles.bodyCells]}>
                {shownRows.map((row) => row[columnIndex]?.replace(/\n/g, " ")).join("\n")}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      {rows.length !== shownRows.length && (
        <Text variant="caption" isMuted>{`First ${shownRows.length} of ${rows.length} rows`}</Text>
      )}
      {rows.length === 0 && (
        <Text variant="caption" isMuted>
          No rows
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1, flexDirection: "row" },
  column: { flexGrow: 1 },
  cell: { paddingRight: SPACING.md },
  headerCell: { paddingBottom: SPACING.xs, borderBottomWidth: 1, borderColor: colors.border },
  bodyCells: { paddingTop: SPACING.xs },
}));
