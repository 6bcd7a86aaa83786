import { SUBJECTS } from "@/content/subjects";

import { ChoiceView } from "./ChoiceView";
import { CodeView } from "./CodeView";
import type { ItemViewProps } from "./itemViewProps";
import { SpeakView } from "./SpeakView";
import { TypedView } from "./TypedView";

/** A whole screen for one item. Give it the item's id as its `key`. */
export function ItemView(view: ItemViewProps) {
  const { type, options, subjectId } = view.item;
  const { codeRuntime } = SUBJECTS[subjectId];
  if (type === "code" && codeRuntime !== "none")
    return <CodeView {...view} runtime={codeRuntime} />;
  if (type === "speak") return <SpeakView {...view} />;
  return options ? <ChoiceView {...view} /> : <TypedView {...view} />;
}
