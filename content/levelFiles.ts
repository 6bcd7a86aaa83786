import type { Item } from "@/types/item";
import type { IntroductionBlock } from "@/types/lesson";
import type { Level, SubjectId } from "@/types/subject";

/** An item as it is written in a file, without null fields and those that its path implies. */
export type ItemRecord = Pick<Item, "id" | "type" | "prompt" | "answer" | "hint" | "explanation"> &
  Partial<Item>;

export interface LevelFiles {
  lessonFiles: { id: string; introduction: IntroductionBlock[]; items: ItemRecord[] }[];
  earnFiles: ItemRecord[][];
}

/** Each `require` is deferred, so that a level's JSON is evaluated only when it is needed. */
export const LEVEL_FILE_LOADERS: Record<SubjectId, Record<Level, () => LevelFiles>> = {
  python: {
    foundation: () => require("./python/foundation"),
    applied: () => require("./python/applied"),
    advanced: () => require("./python/advanced"),
  },
  javascript: {
    foundation: () => require("./javascript/foundation"),
    applied: () => require("./javascript/applied"),
    advanced: () => require("./javascript/advanced"),
  },
  sql: {
    foundation: () => require("./sql/foundation"),
    applied: () => require("./sql/applied"),
    advanced: () => require("./sql/advanced"),
  },
  spanish: {
    foundation: () => require("./spanish/foundation"),
    applied: () => require("./spanish/applied"),
    advanced: () => require("./spanish/advanced"),
  },
  french: {
    foundation: () => require("./french/foundation"),
    applied: () => require("./french/applied"),
    advanced: () => require("./french/advanced"),
  },
  german: {
    foundation: () => require("./german/foundation"),
    applied: () => require("./german/applied"),
    advanced: () => require("./german/advanced"),
  },
};
