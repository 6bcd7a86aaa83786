import { useContext, useImperativeHandle, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { RADIUS, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { FontScaleContext } from "@/context/FontScaleContext";
import { applyTypedCode, insertCode } from "@/domain/codeEditing";
import { splitSource } from "@/domain/highlighting";
import { createEditorState } from "@/domain/textEditing";
import { useTextEditor, type TextEditorHandle } from "@/hooks/useTextEditor";
import { createThemedStyles, useColors } from "@/hooks/useTheme";
import { MAX_SOURCE_LENGTH } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

import { EditorLines } from "./EditorLines";
import { RUN_ERROR_MESSAGES } from "./runErrorMessages";
import { Banner } from "../ui/Banner";

const MIN_LINE_COUNT = 5;
/** The advance of one Space Mono character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;

export interface CodeEditorHandle extends TextEditorHandle {
  reset(): void;
}

interface CodeEditorProps {
  ref: Ref<CodeEditorHandle>;
  starter: string;
  runtime: CodeRuntime;
  isEditable: boolean;
  /** 1-based. */
  errorLine: number | null;
  onEdit(source: string): void;
}

/** A transparent input over highlighted lines. Both wrap at the same width, so they align. */
export function CodeEditor({
  ref,
  starter,
  runtime,
  isEditable,
  errorLine,
  onEdit,
}: CodeEditorProps) {
  const colors = useColors();
  const styles = useStyles();
  const fontScale = useContext(FontScaleContext);
  const { text, isOverLimit, applyEdit, getText, inputRef, inputProps } = useTextEditor({
    initialText: starter,
    maxLength: MAX_SOURCE_LENGTH,
    onEdit,
  });

  useImperativeHandle(ref, () => ({
    getText,
    insert: (insertion) => applyEdit((state) => insertCode(state, insertion, runtime)),
    reset: () => applyEdit(() => createEditorState(starter)),
  }));

  const lines = splitSource(text, runtime);
  const digitCount = Math.max(2, String(lines.length).length);
  const gutterWidth =
    digitCount * CHARACTER_WIDTH * TYPOGRAPHY.code.fontSize * fontScale + SPACING.lg;

  return (
    <>
      {isOverLimit && <Banner tone="danger" message={RUN_ERROR_MESSAGES.sourceTooLong} />}
      <View style={styles.editor}>
        <View aria-hidden style={[styles.lines, isEditable && styles.editableLines]}>
          <EditorLines
            lines={lines}
            runtime={runtime}
            gutterWidth={gutterWidth}
            errorLine={errorLine}
          />
        </View>
        <TextInput
          ref={inputRef}
          {...inputProps}
          aria-label="Code editor"
          multiline
          placeholder={isEditable ? "Tap to write your code" : undefined}
          placeholderTextColor={colors.syntax.comment}
          scrollEnabled={false}
          readOnly={!isEditable}
          keyboardType="ascii-capable"
          selectionColor={colors.heroTick}
          onChangeText={(typedText) =>
            applyEdit((state) => applyTypedCode(state, typedText, runtime), typedText)
          }
          style={[styles.input, { left: gutterWidth }]}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  editor: {
    borderWidth: 1,
    borderColor: colors.codeBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.codeSurface,
    overflow: "hidden",
  },
  lines: { marginVertical: SPACING.md },
  editableLines: { minHeight: MIN_LINE_COUNT * TYPOGRAPHY.code.lineHeight },
  input: {
    ...StyleSheet.absoluteFill,
    ...TYPOGRAPHY.code,
    right: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: 0,
    paddingHorizontal: 0,
    color: colors.transparent,
  },
}));
