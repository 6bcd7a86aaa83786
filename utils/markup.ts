import { BLANK, type Item } from "@/types/item";

export interface MarkupSpan {
  type: "plain" | "code" | "bold" | "blank";
  text: string;
}

const MARKUP = new RegExp(`(\`[^\`]+\`|\\*\\*[^*]+\\*\\*|${BLANK})`);

/** Splits course prose into spans of `code`, **bold**, blanks and plain text. */
export function parseMarkup(markup: string): MarkupSpan[] {
  // `split` puts the captured delimiters at the odd indexes.
  return markup.split(MARKUP).map((text, index) => {
    if (index % 2 === 0) return { type: "plain", text };
    if (text === BLANK) return { type: "blank", text };
    return text.startsWith("`")
      ? { type: "code", text: text.slice(1, -1) }
      : { type: "bold", text: text.slice(2, -2) };
  });
}

/** Returns the text as a screen reader should say it. */
export function removeMarkup(markup: string): string {
  return parseMarkup(markup)
    .map((span) => (span.type === "blank" ? "blank" : span.text))
    .join("");
}

/** True if the item's options and answer are prose. Otherwise they are code, shown verbatim. */
export function hasProseAnswers(item: Item): boolean {
  return item.locale !== null || item.hasProseOptions === true;
}

/** Returns an option or the answer of `item` without markup. */
export function getPlainAnswer(item: Item, text: string): string {
  return hasProseAnswers(item) ? removeMarkup(text) : text;
}
