import type { CodeRuntime } from "@/types/subject";

import { normalizeSource } from "./normalization";
import { replaceSelection, type EditorState } from "./textEditing";

export const INDENT_UNITS: Record<CodeRuntime, string> = {
  python: "    ",
  javascript: "  ",
  sql: "  ",
};

const BLOCK_OPENERS: Record<CodeRuntime, RegExp> = {
  python: /[:([{]\s*$/,
  javascript: /[([{]\s*$/,
  sql: /\(\s*$/,
};

function getLineBeforeCursor({ text, selection }: EditorState): string {
  const textBeforeCursor = text.slice(0, selection.start);
  return textBeforeCursor.slice(textBeforeCursor.lastIndexOf("\n") + 1);
}

/** Extends the selection back to the previous indent stop, if only spaces precede the cursor. */
function selectIndentLevel(state: EditorState, runtime: CodeRuntime): EditorState | null {
  const line = getLineBeforeCursor(state);
  if (!/^ +$/.test(line)) return null;
  const unitLength = INDENT_UNITS[runtime].length;
  const start = state.selection.start - (line.length % unitLength || unitLength);
  return { ...state, selection: { ...state.selection, start } };
}

/** Inserts at the cursor. A line break keeps or deepens the indent, and a closing bracket ends it. */
export function insertCode(
  state: EditorState,
  insertion: string,
  runtime: CodeRuntime,
): EditorState {
  if (insertion === "\n") {
    const line = getLineBeforeCursor(state);
    const indent = line.slice(0, line.length - line.trimStart().length);
    const extraIndent = BLOCK_OPENERS[runtime].test(line) ? INDENT_UNITS[runtime] : "";
    return replaceSelection(state, `\n${indent}${extraIndent}`);
  }
  const dedented = /^[)\]}]$/.test(insertion) ? selectIndentLevel(state, runtime) : null;
  return replaceSelection(dedented ?? state, insertion);
}

/** Returns the editor's state after the keyboard has changed its text to `typedText`. */
export function applyTypedCode(
  state: EditorState,
  typedText: string,
  runtime: CodeRuntime,
): EditorState {
  const { text, selection } = state;
  const prefix = text.slice(0, selection.start);
  const suffix = text.slice(selection.end);

  const isBackspace =
    selection.start === selection.end && typedText === prefix.slice(0, -1) + suffix;
  const dedented = isBackspace ? selectIndentLevel(state, runtime) : null;
  if (dedented) return replaceSelection(dedented, "");

  const isInsertion =
    typedText.length > prefix.length + suffix.length &&
    typedText.startsWith(prefix) &&
    typedText.endsWith(suffix);
  if (isInsertion) {
    const insertion = typedText.slice(prefix.length, typedText.length - suffix.length);
    return insertCode(state, normalizeSource(insertion), runtime);
  }

  const normalizedText = normalizeSource(typedText);
  const cursor = Math.max(0, normalizedText.length - suffix.length);
  return { text: normalizedText, selection: { start: cursor, end: cursor } };
}
