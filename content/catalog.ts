import type { LessonSummary } from "@/types/lesson";
import { LEVELS, SUBJECT_IDS, type Level, type SubjectId } from "@/types/subject";

import french from "./french/course.json";
import german from "./german/course.json";
import javascript from "./javascript/course.json";
import python from "./python/course.json";
import spanish from "./spanish/course.json";
import sql from "./sql/course.json";

export const ITEMS_PER_LESSON = 8;

const COURSES = { python, javascript, sql, spanish, french, german };

export interface LevelReference {
  subjectId: SubjectId;
  level: Level;
}

export function getLevelSummary(subjectId: SubjectId, level: Level): string {
  return COURSES[subjectId][level].summary;
}

export function getLevelLessons(subjectId: SubjectId, level: Level): LessonSummary[] {
  return COURSES[subjectId][level].lessons.map(({ id, title }, index) => ({
    id,
    title,
    subjectId,
    level,
    order: index + 1,
  }));
}

export function getSubjectLessons(subjectId: SubjectId): LessonSummary[] {
  return LEVELS.flatMap((level) => getLevelLessons(subjectId, level));
}

/** Returns the subject and level that a lesson id or an item id starts with. */
export function parseContentId(id: string): LevelReference | null {
  const [subjectPart, levelPart] = id.split("-");
  const subjectId = SUBJECT_IDS.find((candidate) => candidate === subjectPart);
  const level = LEVELS.find((candidate) => candidate === levelPart);
  return subjectId && level ? { subjectId, level } : null;
}

export function findLessonSummary(lessonId: string): LessonSummary | undefined {
  const reference = parseContentId(lessonId);
  if (!reference) return undefined;
  return getLevelLessons(reference.subjectId, reference.level).find(({ id }) => id === lessonId);
}
