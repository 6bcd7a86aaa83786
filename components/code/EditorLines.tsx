import { memo } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";
import type { SyntaxSpan } from "@/domain/highlighting";
import { createThemedStyles, useColors } from "@/hooks/useTheme";

import { areSpansEqual, CodeLine } from "./CodeLine";
import { Text } from "../ui/Text";

interface LineProps {
  spans: SyntaxSpan[];
  lineNumber: number;
  gutterWidth: number;
  hasError: boolean;
}

function NumberedLine({ spans, lineNumber, gutterWidth, hasError }: LineProps) {
  const { syntax } = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.line, hasError && styles.errorLine]}>
      <Text
        variant="code"
        color={syntax.comment}
        style={[styles.lineNumber, { width: gutterWidth }]}
      >
        {lineNumber}
      </Text>
      <CodeLine spans={spans} style={styles.lineText} />
    </View>
  );
}

const EditorLine = memo(
  NumberedLine,
  (previous, next) =>
    previous.lineNumber === next.lineNumber &&
    previous.gutterWidth === next.gutterWidth &&
    previous.hasError === next.hasError &&
    areSpansEqual(previous.spans, next.spans),
);

/** Keys each line by its text, so that a line that only moves keeps its spans. */
function createLineKeys(source: string): string[] {
  const occurrenceCounts = new Map<string, number>();
  return source.split("\n").map((line) => {
    const count = (occurrenceCounts.get(line) ?? 0) + 1;
    occurrenceCounts.set(line, count);
    return `${count}:${line}`;
  });
}

interface EditorLinesProps {
  source: string;
  lines: SyntaxSpan[][];
  gutterWidth: number;
  errorLine: number | null;
}

export function EditorLines({ source, lines, gutterWidth, errorLine }: EditorLinesProps) {
  const keys = createLineKeys(source);
  return lines.map((spans, index) => (
    <EditorLine
      key={keys[index]}
      spans={spans}
      lineNumber={index + 1}
      gutterWidth={gutterWidth}
      hasError={index + 1 === errorLine}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: "row", paddingRight: SPACING.sm },
  errorLine: { backgroundColor: colors.codeErrorLine },
  lineNumber: { paddingRight: SPACING.md, textAlign: "right" },
  lineText: { flex: 1 },
}));
