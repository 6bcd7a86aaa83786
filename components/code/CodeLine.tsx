import { memo } from "react";
import { Text as NativeText, type StyleProp, type TextStyle } from "react-native";

import type { SyntaxSpan } from "@/domain/highlighting";
import { useColors } from "@/hooks/useTheme";

import { Text } from "../ui/Text";

interface CodeLineProps {
  spans: SyntaxSpan[];
  style?: StyleProp<TextStyle>;
}

export function areSpansEqual(first: SyntaxSpan[], second: SyntaxSpan[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ kind, text }, index) => kind === second[index]?.kind && text === second[index].text,
    )
  );
}

function HighlightedLine({ spans, style }: CodeLineProps) {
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

export const CodeLine = memo(
  HighlightedLine,
  (previous, next) => previous.style === next.style && areSpansEqual(previous.spans, next.spans),
);
