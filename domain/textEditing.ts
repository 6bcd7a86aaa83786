export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

/** Returns `text` with the cursor at its end. */
export function createEditorState(text: string): EditorState {
  return { text, selection: { start: text.length, end: text.length } };
}

/** `selection` may be stale and lie past the end of `text`. The returned cursor never does. */
export function replaceSelection({ text, selection }: EditorState, insertion: string): EditorState {
  const textBeforeCursor = text.slice(0, selection.start) + insertion;
  const cursor = textBeforeCursor.length;
  return {
    text: textBeforeCursor + text.slice(selection.end),
    selection: { start: cursor, end: cursor },
  };
}

export interface TextEdit {
  /** The replaced range of the previous text. */
  selection: TextSelection;
  insertion: string;
}

/** Returns the shortest replacement that turns `text` into `typedText`. */
function findShortestEdit(text: string, typedText: string): TextEdit {
  let end = text.length;
  let typedEnd = typedText.length;
  while (end > 0 && typedEnd > 0 && text[end - 1] === typedText[typedEnd - 1]) {
    end -= 1;
    typedEnd -= 1;
  }
  let start = 0;
  while (start < Math.min(end, typedEnd) && text[start] === typedText[start]) start += 1;
  return { selection: { start, end }, insertion: typedText.slice(start, typedEnd) };
}

/**
 * Returns the edit that produced `typedText`. The selection locates it among repeated characters,
 * unless the selection is stale or the keyboard has changed text outside it.
 */
export function findEdit({ text, selection }: EditorState, typedText: string): TextEdit {
  const prefix = text.slice(0, selection.start);
  const suffix = text.slice(selection.end);
  const insertion = typedText.slice(prefix.length, typedText.length - suffix.length);
  if (typedText === prefix + insertion + suffix) {
    return { selection: { start: prefix.length, end: text.length - suffix.length }, insertion };
  }
  if (selection.start === selection.end && typedText === prefix.slice(0, -1) + suffix) {
    return { selection: { start: prefix.length - 1, end: prefix.length }, insertion: "" };
  }
  return findShortestEdit(text, typedText);
}
