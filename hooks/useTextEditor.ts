import { useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { createEditorState, type EditorState, type TextSelection } from "@/domain/textEditing";

/** No correction, prediction or smart spacing, which would change or give away an answer. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

/** What the keys and buttons outside an input can do to it. */
export interface TextEditorHandle {
  getText(): string;
  insert(text: string): void;
}

interface TextEditorOptions {
  initialText: string;
  maxLength: number;
  /** Called after each edit. It should set state only when a summary of the text changes. */
  onEdit(text: string): void;
}

/** Holds an input's text and cursor. An edit past `maxLength` is refused whole. */
export function useTextEditor({ initialText, maxLength, onEdit }: TextEditorOptions) {
  const inputRef = useRef<TextInput>(null);
  const stateRef = useRef(createEditorState(initialText));
  const replacedTextRef = useRef<string | undefined>(undefined);
  const [text, setText] = useState(initialText);
  // Set only after an edit that the input did not make itself, so that it keeps its own cursor.
  const [selection, setSelection] = useState<TextSelection>();
  const [isOverLimit, setIsOverLimit] = useState(false);

  /** `typedText` is what the input holds already, if the edit came from the keyboard. */
  const applyEdit = (edit: (state: EditorState) => EditorState, typedText?: string) => {
    const next = edit(stateRef.current);
    const isRefused = next.text.length > maxLength;
    replacedTextRef.current = isRefused || next.text !== typedText ? typedText : undefined;
    setIsOverLimit(isRefused);
    if (isRefused) return;
    stateRef.current = next;
    setText(next.text);
    setSelection(next.text === typedText ? undefined : next.selection);
    onEdit(next.text);
    if (typedText === undefined) inputRef.current?.focus();
  };

  const onSelectionChange: TextInputProps["onSelectionChange"] = ({ nativeEvent }) => {
    // iOS reports the cursor in the typed text even after an edit has replaced that text.
    if ("text" in nativeEvent && nativeEvent.text === replacedTextRef.current) return;
    stateRef.current = { ...stateRef.current, selection: nativeEvent.selection };
    setSelection(undefined);
  };

  return {
    text,
    isOverLimit,
    applyEdit,
    getText: () => stateRef.current.text,
    inputRef,
    inputProps: { value: text, selection, onSelectionChange, ...VERBATIM_INPUT_PROPS },
  };
}
