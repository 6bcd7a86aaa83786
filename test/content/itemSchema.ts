import { z } from "zod";

import type { ItemRecord } from "@/content/levelFiles";
import { SUBJECTS } from "@/content/subjects";
import { MAX_TYPED_ANSWER_LENGTH } from "@/domain/grading";
import type { SubjectId } from "@/types/subject";

import {
  countBlanks,
  flagSchema,
  hasBalancedMarkup,
  proseSchema,
  sourceSchema,
  spokenTextSchema,
  textSchema,
} from "./fieldSchemas";

const OPTION_COUNT = 4;
const MAX_PROMPT_LENGTH = 200;
const DICTATION_PROMPT = "Type what you hear.";

const typedAnswerSchema = textSchema.max(MAX_TYPED_ANSWER_LENGTH).regex(/^.+$/, "must be one line");

const commonFields = {
  id: textSchema,
  prompt: proseSchema.max(MAX_PROMPT_LENGTH),
  answer: sourceSchema,
  hint: proseSchema,
  explanation: proseSchema,
};
const pickedFields = { ...commonFields, options: z.array(sourceSchema).length(OPTION_COUNT) };
const typedFields = {
  ...commonFields,
  answer: typedAnswerSchema,
  acceptedAnswers: z.array(typedAnswerSchema).min(1).optional(),
  isCaseSensitive: flagSchema,
};

function hasValidOptions({ options, answer }: { options: string[]; answer: string }): boolean {
  return new Set(options).size === options.length && options.includes(answer);
}
const INVALID_OPTIONS = "options must be distinct and include answer";

const snippetFields = {
  codeSnippet: sourceSchema.optional(),
  isOutputQuestion: flagSchema,
  expectedOutput: sourceSchema.optional(),
  testHarnessSource: sourceSchema.optional(),
  datasetId: textSchema.optional(),
};

function hasOutputExactlyForBlank(item: Partial<ItemRecord>): boolean {
  return countBlanks(item.codeSnippet) > 0 === (item.expectedOutput !== undefined);
}
const OUTPUT_MISMATCH = "expectedOutput must be set if and only if codeSnippet has a blank";

/** Whether each option can run as a whole SQL query. Only SQL items have a `datasetId`. */
function hasRunnableOptions(item: Partial<ItemRecord>): boolean {
  return item.datasetId !== undefined && item.codeSnippet === undefined && !item.hasProseOptions;
}

const programmingChoiceSchema = z
  .strictObject({
    ...pickedFields,
    ...snippetFields,
    type: z.literal("choice"),
    hasProseOptions: flagSchema,
  })
  .refine(hasValidOptions, INVALID_OPTIONS)
  .refine(
    (item) => hasRunnableOptions(item) || hasOutputExactlyForBlank(item),
    `${OUTPUT_MISMATCH}, unless options are whole queries on datasetId`,
  )
  .refine(
    (item) => !item.hasProseOptions || item.options.every(hasBalancedMarkup),
    "options have unbalanced markup",
  )
  .refine(
    (item) => countBlanks(item.prompt) + countBlanks(item.codeSnippet) <= 1,
    "prompt and codeSnippet must have at most one blank between them",
  )
  .refine(
    (item) => !item.isOutputQuestion || (item.codeSnippet && countBlanks(item.codeSnippet) === 0),
    "isOutputQuestion requires a codeSnippet without a blank",
  );

const programmingFillSchema = z
  .strictObject({
    ...typedFields,
    ...snippetFields,
    type: z.literal("fill"),
    codeSnippet: sourceSchema,
  })
  .refine(hasOutputExactlyForBlank, OUTPUT_MISMATCH)
  .refine((item) => countBlanks(item.prompt) === 0, "prompt must not have a blank")
  .refine(
    (item) => countBlanks(item.codeSnippet) === (item.isOutputQuestion ? 0 : 1),
    "codeSnippet must have exactly one blank, or none if isOutputQuestion is set",
  );

const codeSchema = z.strictObject({
  ...commonFields,
  ...snippetFields,
  type: z.literal("code"),
  codeStarter: z.string(),
  expectedOutput: sourceSchema,
  isOutputQuestion: z.never().optional(),
});

const typedLanguageFields = {
  ...typedFields,
  translation: textSchema,
  requiresAccents: flagSchema,
};
const pickedLanguageFields = {
  ...pickedFields,
  options: z.array(proseSchema).length(OPTION_COUNT),
};

const languageChoiceSchema = z
  .strictObject({
    ...pickedLanguageFields,
    type: z.literal("choice"),
    translation: textSchema.optional(),
  })
  .refine(hasValidOptions, INVALID_OPTIONS)
  .refine((item) => countBlanks(item.prompt) <= 1, "prompt must have at most one blank");

const languageFillSchema = z
  .strictObject({ ...typedLanguageFields, type: z.literal("fill") })
  .refine((item) => countBlanks(item.prompt) === 1, "prompt must have exactly one blank");

const listenFields = {
  type: z.literal("listen"),
  audioText: spokenTextSchema,
  translation: textSchema,
};

const pickedListenSchema = z
  .strictObject({ ...pickedLanguageFields, ...listenFields })
  .refine(hasValidOptions, INVALID_OPTIONS);

const typedListenSchema = z
  .strictObject({ ...typedLanguageFields, ...listenFields, prompt: z.literal(DICTATION_PROMPT) })
  .refine((item) => item.answer === item.audioText, "answer must equal audioText");

const speakSchema = z
  .strictObject({
    ...commonFields,
    type: z.literal("speak"),
    answer: spokenTextSchema,
    acceptedAnswers: typedFields.acceptedAnswers,
    translation: textSchema,
  })
  .refine((item) => item.answer === item.prompt, "answer must equal prompt");

/** Selects the schema by the item's kind, so that an issue names a field and not a whole union. */
export function getItemSchema(subjectId: SubjectId, item: ItemRecord): z.ZodType {
  if (SUBJECTS[subjectId].kind === "code") {
    return z.discriminatedUnion("type", [
      programmingChoiceSchema,
      programmingFillSchema,
      codeSchema,
    ]);
  }
  return z.discriminatedUnion("type", [
    languageChoiceSchema,
    languageFillSchema,
    item.options ? pickedListenSchema : typedListenSchema,
    speakSchema,
  ]);
}
