import { Text as NativeText, type StyleProp, type TextStyle } from "react-native";

import type { SyntaxSpan } from "@/domain/highlighting";
import { useColors } from "@/hooks/useTheme";

import { Text } from "../ui/Text";

interface CodeLineProps {
  spans: SyntaxSpan[];
  style?: StyleProp<TextStyle>;
}

export function CodeLine({ spans, style }: CodeLineProps) {
  const { syntax, codeHighlight } = useColors();
  return (
    <Text variant="code" color={syntax.text} style={style}>
      {/* An empty line needs a character to keep its height. */}
      {spans.length === 0 && " "}
      {spans.map(({ kind, text }, index) =>
        kind === "text" ? (
          text
        ) : (
          <NativeText
            key={index}
            style={[
              { color: syntax[kind] },
              kind === "blank" && { backgroundColor: codeHighlight },
            ]}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}
