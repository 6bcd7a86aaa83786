import type { StyleProp, TextStyle } from "react-native";

import type { Item } from "@/types/item";
import { hasProseAnswers } from "@/utils/markup";

import { RichText } from "../ui/RichText";
import { Text } from "../ui/Text";

interface AnswerTextProps {
  item: Item;
  /** An option or an answer of `item`. */
  text: string;
  style?: StyleProp<TextStyle>;
}

/** Shows an answer as code or as prose, whichever the item uses. */
export function AnswerText({ item, text, style }: AnswerTextProps) {
  const isCode = !hasProseAnswers(item);
  if (item.options && !isCode) return <RichText variant="option" markup={text} style={style} />;
  return (
    <Text variant={isCode ? "code" : "option"} style={style}>
      {text}
    </Text>
  );
}
