import { getItemTables } from "@/content/datasets";
import { SUBJECTS } from "@/content/subjects";
import { useColors } from "@/hooks/useTheme";
import type { Item } from "@/types/item";
import { removeMarkup } from "@/utils/markup";

import type { Outcome } from "./itemViewProps";
import { CodeBlock } from "../code/CodeBlock";
import { DatasetTables } from "../code/DatasetTables";
import { RichText } from "../ui/RichText";

const LONG_PROMPT_LENGTH = 70;

interface QuestionProps {
  item: Item;
  /** Its answer fills the blank. */
  outcome?: Outcome | null;
}

export function Prompt({ item, outcome }: QuestionProps) {
  const { tones } = useColors();
  const color = outcome?.isCorrect ? tones.primary.text : tones.danger.text;
  return (
    <RichText
      variant={item.prompt.length > LONG_PROMPT_LENGTH ? "longPrompt" : "prompt"}
      role="heading"
      aria-label={removeMarkup(item.prompt)}
      markup={item.prompt}
      filledBlank={outcome?.given ? { text: outcome.given.trim(), color } : undefined}
    />
  );
}

export function Snippet({ item, outcome }: QuestionProps) {
  const { codeRuntime } = SUBJECTS[item.subjectId];
  if (!item.codeSnippet || codeRuntime === "none") return null;
  return (
    <CodeBlock
      source={item.codeSnippet}
      runtime={codeRuntime}
      filledText={outcome?.given.trim() || undefined}
    />
  );
}

/** The prompt with everything that it refers to. */
export function Question({ item, outcome }: QuestionProps) {
  return (
    <>
      <Prompt item={item} outcome={outcome} />
      {item.translation && item.type !== "listen" && <RichText isMuted markup={item.translation} />}
      <DatasetTables tables={getItemTables(item)} />
      <Snippet item={item} outcome={outcome} />
    </>
  );
}
