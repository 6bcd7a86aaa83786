// Validates the raw files. structure.pools.test.ts validates the counts, the mix and the grading.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getLevelLessons } from "@/content/catalog";
import { LEVEL_FILE_LOADERS } from "@/content/levelFiles";
import { SUBJECTS } from "@/content/subjects";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";

import {
  courseFileSchema,
  datasetsFileSchema,
  earnFileSchema,
  getLessonFileSchema,
} from "./fileSchemas";
import { getItemSchema } from "./itemSchema";

const CONTENT_DIRECTORY = path.join(__dirname, "../../content");

function readContentFile(...segments) {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, ...segments), "utf8"));
}

function getSchemaIssues(schema, value, label) {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map((issue) => `${[label, ...issue.path].join(".")}: ${issue.message}`);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

const datasets = readContentFile("sql", "datasets.json");

describe("sql datasets.json", () => {
  it("matches the schema", () => {
    expect(getSchemaIssues(datasetsFileSchema, datasets, "datasets")).toEqual([]);
  });

  it("has unique ids", () => {
    expect(findDuplicates(datasets.map(({ id }) => id))).toEqual([]);
  });
});

describe.each(SUBJECT_IDS)("%s", (subjectId) => {
  it("has a course.json that matches the schema", () => {
    const course = readContentFile(subjectId, "course.json");
    expect(getSchemaIssues(courseFileSchema, course, "course")).toEqual([]);
  });

  describe.each(LEVELS)("%s", (level) => {
    const fileNames = readdirSync(path.join(CONTENT_DIRECTORY, subjectId, level)).sort();
    const readFiles = (prefix) =>
      fileNames
        .filter((fileName) => fileName.startsWith(prefix))
        .map((fileName) => readContentFile(subjectId, level, fileName));
    const lessonFiles = readFiles("lesson-");
    const earnFiles = readFiles("earn-");
    const items = [...lessonFiles.flatMap((file) => file.items), ...earnFiles.flat()];
    const blocks = lessonFiles.flatMap((file) => file.introduction);
    const idPrefix = `${subjectId}-${level}`;

    it("has only lesson files, Earn files and index.ts", () => {
      const pattern = /^(lesson-\d\d\.json|earn-\d\.json|index\.ts)$/;
      expect(fileNames.filter((fileName) => !pattern.test(fileName))).toEqual([]);
    });

    it("exports every file from index.ts, in order", () => {
      expect({ ...LEVEL_FILE_LOADERS[subjectId][level]() }).toEqual({ lessonFiles, earnFiles });
    });

    it("has one lesson file for each lesson in course.json", () => {
      const expectedIds = getLevelLessons(subjectId, level).map(({ id }) => id);
      expect(lessonFiles.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    });

    it("has lesson files that match the schema", () => {
      const schema = getLessonFileSchema(subjectId);
      expect(lessonFiles.flatMap((file) => getSchemaIssues(schema, file, file.id))).toEqual([]);
    });

    it("has Earn files that match the schema", () => {
      const issues = earnFiles.flatMap((file, index) =>
        getSchemaIssues(earnFileSchema, file, `earn-${index + 1}`),
      );
      expect(issues).toEqual([]);
    });

    it("has items that match the schema of their type", () => {
      const issues = items.flatMap((item) =>
        getSchemaIssues(getItemSchema(subjectId, item), item, item.id),
      );
      expect(issues).toEqual([]);
    });

    it("has a worked example in every introduction", () => {
      const exampleType = SUBJECTS[subjectId].kind === "code" ? "code" : "phrases";
      const lessonsWithoutExample = lessonFiles.filter(
        ({ introduction }) => !introduction.some(({ type }) => type === exampleType),
      );
      expect(lessonsWithoutExample.map(({ id }) => id)).toEqual([]);
    });

    it("has well-formed ids", () => {
      const findMalformedIds = (records, pattern) =>
        records.map(({ id }) => id).filter((id) => !new RegExp(`^${pattern}$`).test(id));
      expect([
        ...findMalformedIds(lessonFiles, `${idPrefix}-\\d{2}`),
        ...lessonFiles.flatMap((file) => findMalformedIds(file.items, `${file.id}-\\d+`)),
        ...findMalformedIds(earnFiles.flat(), `${idPrefix}-e\\d{3}`),
      ]).toEqual([]);
    });

    // The id prefix makes uniqueness within a level imply uniqueness across all courses.
    it("has unique ids", () => {
      expect(findDuplicates([...lessonFiles, ...items].map(({ id }) => id))).toEqual([]);
    });

    it("references only datasets and tables that exist", () => {
      const availableDatasets = SUBJECTS[subjectId].codeRuntime === "sql" ? datasets : [];
      const isResolvable = ({ datasetId, tableNames = [] }) => {
        const tables = availableDatasets.find(({ id }) => id === datasetId)?.tables;
        return tables && tableNames.every((name) => tables.some((table) => table.name === name));
      };
      const references = [...items, ...blocks].filter(({ datasetId }) => datasetId);
      expect(references.filter((reference) => !isResolvable(reference))).toEqual([]);
    });
  });
});
