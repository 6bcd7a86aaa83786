import type { CodeRuntime } from "@/types/subject";

import { highlightLines } from "./highlighting";
import { normalizeSource } from "./normalization";
import { findEdit, replaceSelection, type EditorState } from "./textEditing";

export const INDENT_UNITS: Record<CodeRuntime, string> = {
  python: "    ",
  javascript: "  ",
  sql: "  ",
};

const BLOCK_OPENERS: Record<CodeRuntime, RegExp> = {
  python: /[:([{]$/,
  javascript: /[([{]$/,
  sql: /\($/,
};
const OPENING_BRACKET = /^[([{]$/;
const CLOSING_BRACKET = /^[)\]}]$/;

function getLastLine(text: string): string {
  return text.slice(text.lastIndexOf("\n") + 1);
}

function getIndent(line: string): string {
  return line.slice(0, line.length - line.trimStart().length);
}

/** Returns the lines of `source`, with each string and comment replaced by one character. */
function maskLiterals(source: string, runtime: CodeRuntime): string[] {
  return highlightLines(source, runtime).map((spans) =>
    spans
      .map(({ kind, text }) => (kind === "string" ? '"' : kind === "comment" ? " " : text))
      .join(""),
  );
}

/** Returns the index of the line that holds the innermost open bracket of `source`. */
function findOpenBracketLine(source: string, runtime: CodeRuntime): number | undefined {
  const lineIndexes: number[] = [];
  maskLiterals(source, runtime).forEach((line, lineIndex) => {
    for (const character of line) {
      if (OPENING_BRACKET.test(character)) lineIndexes.push(lineIndex);
      if (CLOSING_BRACKET.test(character)) lineIndexes.pop();
    }
  });
  return lineIndexes.at(-1);
}

function insertLineBreak(state: EditorState, runtime: CodeRuntime): EditorState {
  const prefix = state.text.slice(0, state.selection.start);
  const code = maskLiterals(prefix, runtime).at(-1) ?? "";
  const extraIndent = BLOCK_OPENERS[runtime].test(code.trimEnd()) ? INDENT_UNITS[runtime] : "";
  const indent = getIndent(getLastLine(prefix));
  return replaceSelection(state, `\n${indent}${extraIndent}`);
}

/** A bracket that starts its line takes the indent of the line that opened it. */
function insertClosingBracket(
  state: EditorState,
  bracket: string,
  runtime: CodeRuntime,
): EditorState {
  const prefix = state.text.slice(0, state.selection.start);
  const line = getLastLine(prefix);
  const lineIndex = line.trim() === "" ? findOpenBracketLine(prefix, runtime) : undefined;
  if (lineIndex === undefined) return replaceSelection(state, bracket);

  const indent = getIndent(prefix.split("\n")[lineIndex] ?? "");
  const selection = { ...state.selection, start: prefix.length - line.length };
  return replaceSelection({ ...state, selection }, indent + bracket);
}

/** Deletes back to the previous indent stop if only spaces precede `cursor`, or one character. */
function deleteBackward(text: string, cursor: number, runtime: CodeRuntime): EditorState {
  const line = getLastLine(text.slice(0, cursor));
  const unitLength = INDENT_UNITS[runtime].length;
  const deletedLength = /^ +$/.test(line) ? line.length % unitLength || unitLength : 1;
  return replaceSelection({ text, selection: { start: cursor - deletedLength, end: cursor } }, "");
}

/** Inserts at the cursor. A line break keeps or deepens the indent, and a closing bracket ends it. */
export function insertCode(
  state: EditorState,
  insertion: string,
  runtime: CodeRuntime,
): EditorState {
  if (insertion === "\n") return insertLineBreak(state, runtime);
  if (CLOSING_BRACKET.test(insertion)) return insertClosingBracket(state, insertion, runtime);
  return replaceSelection(state, insertion);
}

/** Returns the editor's state after the keyboard has changed its text to `typedText`. */
export function applyTypedCode(
  state: EditorState,
  typedText: string,
  runtime: CodeRuntime,
): EditorState {
  const { text } = state;
  const { selection, insertion } = findEdit(state, typedText);
  const isBackspace =
    insertion === "" &&
    selection.start === selection.end - 1 &&
    selection.end === state.selection.start;
  if (isBackspace) return deleteBackward(text, selection.end, runtime);
  return insertCode({ text, selection }, normalizeSource(insertion), runtime);
}
