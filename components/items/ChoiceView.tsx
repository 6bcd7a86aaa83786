import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { shuffle } from "@/domain/shuffle";
import { useServices } from "@/hooks/useServices";
import { getPlainAnswer } from "@/utils/markup";

import { AnswerText } from "./AnswerText";
import { ItemLayout } from "./ItemLayout";
import type { ItemViewProps } from "./itemViewProps";
import { ListenPanel, SkipListeningButton } from "./ListenPanel";
import { Question } from "./Question";
import { Button } from "../ui/Button";
import { SelectableCard, SelectionMark } from "../ui/SelectableCard";

/** A choice item, or a listen item that is answered by picking. */
export function ChoiceView(view: ItemViewProps) {
  const { item, outcome, onSubmit } = view;
  const { random, haptics } = useServices();
  const [options] = useState(() => shuffle(item.options ?? [], () => random.nextFloat()));
  const [selectedOption, setSelectedOption] = useState<string | null>(null);
  const optionsRef = useRef<View>(null);
  const isListening = item.type === "listen";

  // The outcome holds the submitted option, so a retry starts with none selected.
  if (outcome && selectedOption !== null) setSelectedOption(null);

  const selectOption = (option: string) => {
    haptics.play("selection");
    setSelectedOption(option);
  };

  const submitSelection = () => {
    if (selectedOption !== null) onSubmit({ given: selectedOption });
  };

  return (
    <ItemLayout
      view={view}
      focusRef={optionsRef}
      defaultCaption={isListening ? "Listen" : "Choose the answer"}
      actions={
        <Button label="Check" isDisabled={selectedOption === null} onPress={submitSelection} />
      }
    >
      <Question item={item} outcome={outcome} />
      {isListening && <ListenPanel view={view} />}
      <View ref={optionsRef} role="radiogroup" aria-label="Options" style={styles.options}>
        {options.map((option) => {
          const isChosen = option === (outcome?.given ?? selectedOption);
          const isRevealed = outcome?.isAnswerRevealed === true && option === item.answer;
          const marks = {
            isSelected: isChosen || isRevealed,
            isWrong: isChosen && outcome?.isCorrect === false,
          };
          return (
            <SelectableCard
              key={option}
              {...marks}
              aria-checked={isChosen}
              aria-label={getPlainAnswer(item, option)}
              disabled={outcome !== null}
              onPress={() => selectOption(option)}
              style={styles.option}
            >
              <AnswerText item={item} text={option} style={styles.optionText} />
              <SelectionMark {...marks} isUngraded={!outcome} />
            </SelectableCard>
          );
        })}
      </View>
      {isListening && <SkipListeningButton view={view} />}
    </ItemLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { minHeight: 54, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  optionText: { flex: 1 },
});
