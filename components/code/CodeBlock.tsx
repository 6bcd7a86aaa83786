import { ScrollView, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { highlightLines, markBlank } from "@/domain/highlighting";
import { createThemedStyles } from "@/hooks/useTheme";
import { BLANK } from "@/types/item";
import type { CodeRuntime } from "@/types/subject";

import { CodeLine } from "./CodeLine";

interface CodeBlockProps {
  source: string;
  runtime: CodeRuntime;
  /** Shown in place of the blank. */
  filledText?: string;
}

export function CodeBlock({ source, runtime, filledText }: CodeBlockProps) {
  const styles = useStyles();
  const spokenSource = source.split(BLANK).join(` ${filledText ?? "blank"} `);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      indicatorStyle="white"
      style={styles.block}
    >
      <View accessible role="group" aria-label={`Code: ${spokenSource}`} style={styles.lines}>
        {highlightLines(source, runtime).map((spans, index) => (
          <CodeLine key={index} spans={markBlank(spans, filledText)} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderColor: colors.codeBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.codeSurface,
  },
  lines: { padding: SPACING.md },
}));
