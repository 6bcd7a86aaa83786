import { memo, useDeferredValue } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";
import { highlightLine, type SourceLine } from "@/domain/highlighting";
import { createThemedStyles, useColors } from "@/hooks/useTheme";
import type { CodeRuntime } from "@/types/subject";

import { CodeLine } from "./CodeLine";
import { Text } from "../ui/Text";

/** A program with more lines than this is renumbered in a deferred render. */
const LONG_PROGRAM_LINE_COUNT = 50;

interface LineProps extends SourceLine {
  runtime: CodeRuntime;
  lineNumber: number;
  gutterWidth: number;
  hasError: boolean;
}

const EditorLine = memo(function EditorLine(props: LineProps) {
  const { text, openDelimiter, runtime, lineNumber, gutterWidth, hasError } = props;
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
      <CodeLine spans={highlightLine({ text, openDelimiter }, runtime)} style={styles.lineText} />
    </View>
  );
});

/** Keys each line by its text, so that a line that only moves is not highlighted again. */
function createLineKeys(lines: SourceLine[]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return lines.map(({ text }) => {
    const count = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, count);
    return `${count}:${text}`;
  });
}

interface EditorLinesProps {
  lines: SourceLine[];
  runtime: CodeRuntime;
  gutterWidth: number;
  errorLine: number | null;
}

export function EditorLines({ lines, runtime, gutterWidth, errorLine }: EditorLinesProps) {
  const keys = createLineKeys(lines);
  // A line break renumbers every later line. A long program shows the edit first.
  const deferredKeys = useDeferredValue(keys);
  const defersRenumbering =
    keys.length > LONG_PROGRAM_LINE_COUNT && keys.length !== deferredKeys.length;
  const numberedKeys = defersRenumbering ? deferredKeys : keys;
  const lineNumbers = new Map(numberedKeys.map((key, index) => [key, index + 1]));
  return lines.map((line, index) => {
    const key = keys[index] ?? "";
    return (
      <EditorLine
        key={key}
        {...line}
        runtime={runtime}
        lineNumber={lineNumbers.get(key) ?? index + 1}
        gutterWidth={gutterWidth}
        hasError={index + 1 === errorLine}
      />
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: "row", paddingRight: SPACING.sm },
  errorLine: { backgroundColor: colors.codeErrorLine },
  lineNumber: { paddingRight: SPACING.md, textAlign: "right" },
  lineText: { flex: 1, minWidth: 0 },
}));
