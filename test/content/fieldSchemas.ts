import { z } from "zod";

import { BLANK } from "@/types/item";
import { parseMarkup } from "@/utils/markup";

const INLINE_CODE = /`[^`]+`/g;
const BOLD_TEXT = /\*\*[^*]+\*\*/g;

export function countBlanks(text = ""): number {
  return text.split(BLANK).length - 1;
}

export function hasBalancedMarkup(text: string): boolean {
  return !/`|\*\*/.test(text.replace(INLINE_CODE, "code").replace(BOLD_TEXT, "bold"));
}

/** Inside bold text or inline code, `parseMarkup` yields literal underscores and no blank. */
function hasNestedBlank(text: string): boolean {
  return parseMarkup(text).some((span) => span.type !== "blank" && span.text.includes(BLANK));
}

/** Source code or program output, in which leading and trailing whitespace is significant. */
export const sourceSchema = z.string().regex(/\S/, "must not be blank");

export const textSchema = sourceSchema.refine(
  (text) => text === text.trim(),
  "must not have leading or trailing whitespace",
);

export const proseSchema = textSchema
  .refine(hasBalancedMarkup, "has unbalanced markup")
  .refine((text) => !hasNestedBlank(text), "must not have a blank inside bold text or inline code");

/** Target-language text that is synthesized or recognized. */
export const spokenTextSchema = textSchema.regex(/^[^`*_]+$/, "must not contain markup or a blank");

/** A flag that does not apply is omitted, never `false`. */
export const flagSchema = z.literal(true).optional();
