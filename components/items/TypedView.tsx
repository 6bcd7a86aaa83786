import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { SUBJECTS } from "@/content/subjects";
import type { TextEditorHandle } from "@/hooks/useTextEditor";
import type { Item } from "@/types/item";

import { AnswerInput } from "./AnswerInput";
import { GiveUpButton } from "./GiveUpButton";
import { ItemLayout } from "./ItemLayout";
import type { ItemViewProps } from "./itemViewProps";
import { ListenPanel, SkipListeningButton } from "./ListenPanel";
import { Question } from "./Question";
import { getSymbolKeys } from "../code/symbolKeys";
import { Button, ButtonRow } from "../ui/Button";
import { KeyRow, type Key } from "../ui/KeyRow";

function getCaption(item: Item): string {
  if (item.type === "listen") return "Listen";
  return item.isOutputQuestion ? "Type the answer" : "Fill in the blank";
}

function getExtraKeys(item: Item): Key[] {
  const { codeRuntime, accentedLetters } = SUBJECTS[item.subjectId];
  if (codeRuntime !== "none") return getSymbolKeys(codeRuntime);
  return accentedLetters.map((letter) => ({ label: letter, insertion: letter }));
}

/** A fill-in, or a listen item that is answered by typing. */
export function TypedView(view: ItemViewProps) {
  const { item, outcome, onSubmit } = view;
  const inputRef = useRef<TextEditorHandle>(null);
  const answerRef = useRef<View>(null);
  const [hasText, setHasText] = useState(false);
  const isListening = item.type === "listen";
  const isCode = !item.locale;

  const submitText = () => {
    if (hasText && inputRef.current) onSubmit({ given: inputRef.current.getText() });
  };

  return (
    <ItemLayout
      view={view}
      focusRef={answerRef}
      defaultCaption={getCaption(item)}
      actions={
        <ButtonRow>
          {view.mode === "earn" && <GiveUpButton onSubmit={onSubmit} />}
          <Button label="Check" isDisabled={!hasText} onPress={submitText} />
        </ButtonRow>
      }
    >
      <Question item={item} outcome={outcome} />
      {isListening && <ListenPanel view={view} />}
      <View ref={answerRef} style={styles.answer}>
        <AnswerInput
          ref={inputRef}
          isCode={isCode}
          // A snippet or a table has to be read first, and the keyboard would push it out of view.
          isFocusedAtOnce={!isCode && !isListening}
          outcome={outcome}
          onEdit={(text) => setHasText(text.trim() !== "")}
          onSubmit={submitText}
        />
        {!outcome && (
          <KeyRow
            keys={getExtraKeys(item)}
            textVariant={isCode ? "code" : "option"}
            onInsert={(text) => inputRef.current?.insert(text)}
          />
        )}
      </View>
      {isListening && <SkipListeningButton view={view} />}
    </ItemLayout>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.md },
});
