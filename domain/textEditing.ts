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

export function replaceSelection({ text, selection }: EditorState, insertion: string): EditorState {
  const cursor = selection.start + insertion.length;
  return {
    text: text.slice(0, selection.start) + insertion + text.slice(selection.end),
    selection: { start: cursor, end: cursor },
  };
}
