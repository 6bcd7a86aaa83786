import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { SUBJECTS } from "@/content/subjects";
import type { Item } from "@/types/item";

import { AnswerText } from "./AnswerText";
import { CodeBlock } from "../code/CodeBlock";
import { Text } from "../ui/Text";

export function RightAnswer({ item }: { item: Item }) {
  const { codeRuntime } = SUBJECTS[item.subjectId];
  const isSolution = item.type === "code" && codeRuntime !== "none";
  return (
    <View style={styles.answer}>
      <Text variant="label">{isSolution ? "A solution" : "The answer"}</Text>
      {isSolution ? (
        <CodeBlock source={item.answer} runtime={codeRuntime} />
      ) : (
        <AnswerText item={item} text={item.answer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.xs },
});
