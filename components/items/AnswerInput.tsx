import { useEffect, useImperativeHandle, useState, type Ref } from "react";
import { TextInput } from "react-native";

import { CODE_FONT, RADIUS, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { MAX_TYPED_ANSWER_LENGTH } from "@/domain/grading";
import { replaceSelection } from "@/domain/textEditing";
import { useTextEditor, type TextEditorHandle } from "@/hooks/useTextEditor";
import { createThemedStyles, useColors } from "@/hooks/useTheme";

import type { Outcome } from "./itemViewProps";
import { Banner } from "../ui/Banner";

interface AnswerInputProps {
  ref: Ref<TextEditorHandle>;
  isCode: boolean;
  /** Opens the keyboard on arrival and on each retry. */
  isFocusedAtOnce: boolean;
  outcome: Outcome | null;
  onEdit(text: string): void;
  onSubmit(): void;
}

export function AnswerInput({
  ref,
  isCode,
  isFocusedAtOnce,
  outcome,
  onEdit,
  onSubmit,
}: AnswerInputProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { isOverLimit, applyEdit, getText, inputRef, inputProps } = useTextEditor({
    initialText: "",
    maxLength: MAX_TYPED_ANSWER_LENGTH,
    onEdit,
  });

  const shouldFocus = isFocusedAtOnce && outcome === null;
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus, inputRef]);

  useImperativeHandle(ref, () => ({
    getText,
    insert: (insertion) => applyEdit((state) => replaceSelection(state, insertion)),
  }));

  return (
    <>
      <TextInput
        ref={inputRef}
        {...inputProps}
        aria-label="Your answer"
        placeholder={outcome ? "No answer" : "Type your answer"}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardType={isCode ? "ascii-capable" : "default"}
        enterKeyHint="done"
        readOnly={outcome !== null}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => applyEdit((state) => ({ ...state, text }), text)}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          isCode && CODE_FONT,
          isFocused && styles.focused,
          outcome && (outcome.isCorrect ? styles.correct : styles.wrong),
        ]}
      />
      {isOverLimit && (
        <Banner
          tone="danger"
          message={`An answer can be up to ${MAX_TYPED_ANSWER_LENGTH} characters long.`}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TYPOGRAPHY.input,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  correct: { borderColor: colors.accent, backgroundColor: colors.tones.primary.surface },
  wrong: { borderColor: colors.tones.danger.text, backgroundColor: colors.tones.danger.surface },
}));
