import { z } from "zod";

import { ITEMS_PER_LESSON } from "@/content/catalog";
import { SUBJECTS } from "@/content/subjects";
import { LEVELS, type SubjectId } from "@/types/subject";

import { proseSchema, sourceSchema, spokenTextSchema, textSchema } from "./fieldSchemas";

const LESSONS_PER_LEVEL = 10;
const MAX_ITEMS_PER_EARN_FILE = 40;

function hasCompleteRows({ columns, rows }: { columns: unknown[]; rows: unknown[][] }): boolean {
  return rows.every((row) => row.length === columns.length);
}
const INCOMPLETE_ROWS = "each row must have one cell for each column";

const cellSchema = proseSchema.or(z.literal(""));

const tableBlockSchema = z
  .strictObject({
    type: z.literal("table"),
    columns: z.array(cellSchema).min(2).max(3),
    rows: z.array(z.array(cellSchema)).min(1),
  })
  .refine(hasCompleteRows, INCOMPLETE_ROWS);

const commonBlockSchemas = [
  z.strictObject({ type: z.literal("text"), text: proseSchema }),
  z.strictObject({ type: z.literal("tip"), title: textSchema, text: proseSchema }),
  tableBlockSchema,
] as const;

const BLOCK_SCHEMAS = {
  code: z.discriminatedUnion("type", [
    ...commonBlockSchemas,
    z.strictObject({
      type: z.literal("code"),
      source: sourceSchema,
      output: sourceSchema.optional(),
      datasetId: textSchema.optional(),
    }),
    z.strictObject({
      type: z.literal("dataset"),
      datasetId: textSchema,
      tableNames: z.array(textSchema).min(1),
    }),
  ]),
  language: z.discriminatedUnion("type", [
    ...commonBlockSchemas,
    z.strictObject({
      type: z.literal("phrases"),
      phrases: z.array(z.strictObject({ text: spokenTextSchema, translation: textSchema })).min(1),
    }),
  ]),
};

/** Validates the item count only. `getItemSchema` validates the items. */
export function getLessonFileSchema(subjectId: SubjectId): z.ZodType {
  return z.strictObject({
    id: textSchema,
    introduction: z.array(BLOCK_SCHEMAS[SUBJECTS[subjectId].kind]).min(2),
    items: z.array(z.unknown()).length(ITEMS_PER_LESSON),
  });
}

export const earnFileSchema = z.array(z.unknown()).min(1).max(MAX_ITEMS_PER_EARN_FILE);

export const courseFileSchema = z.record(
  z.enum(LEVELS),
  z.strictObject({
    summary: textSchema,
    lessons: z
      .array(z.strictObject({ id: textSchema, title: textSchema }))
      .length(LESSONS_PER_LEVEL),
  }),
);

export const datasetsFileSchema = z.array(
  z.strictObject({
    id: textSchema,
    tables: z.array(
      z
        .strictObject({
          name: textSchema,
          columns: z.array(z.strictObject({ name: textSchema, definition: textSchema })).min(1),
          rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
        })
        .refine(hasCompleteRows, INCOMPLETE_ROWS),
    ),
  }),
);
