import type { Item } from "@/types/item";
import type { Lesson } from "@/types/lesson";
import type { Level, SubjectId } from "@/types/subject";

import { getLevelLessons, parseContentId } from "./catalog";
import { LEVEL_FILE_LOADERS, type ItemRecord } from "./levelFiles";
import { SUBJECTS } from "./subjects";

export interface LevelContent {
  lessons: Lesson[];
  /** The Earn pool: the lessons' items, then the Earn-only items. */
  items: Item[];
}

const loadedLevels = new Map<string, LevelContent>();

function buildLevel(subjectId: SubjectId, level: Level): LevelContent {
  const { lessonFiles, earnFiles } = LEVEL_FILE_LOADERS[subjectId][level]();
  const buildItem = (record: ItemRecord, lessonId: string | null): Item => ({
    options: null,
    codeStarter: null,
    expectedOutput: null,
    audioText: null,
    ...record,
    lessonId,
    subjectId,
    level,
    locale: SUBJECTS[subjectId].locale,
  });

  const lessons = getLevelLessons(subjectId, level).map((summary) => {
    const file = lessonFiles.find(({ id }) => id === summary.id);
    if (!file) throw new Error(`No lesson file has the id "${summary.id}".`);
    return { ...summary, introduction: file.introduction, itemIds: file.items.map(({ id }) => id) };
  });
  const items = [
    ...lessonFiles.flatMap((file) => file.items.map((record) => buildItem(record, file.id))),
    ...earnFiles.flat().map((record) => buildItem(record, null)),
  ];
  return { lessons, items };
}

export function loadLevel(subjectId: SubjectId, level: Level): LevelContent {
  const key = `${subjectId}-${level}`;
  const content = loadedLevels.get(key) ?? buildLevel(subjectId, level);
  loadedLevels.set(key, content);
  return content;
}

function loadLevelOf(contentId: string): LevelContent | undefined {
  const reference = parseContentId(contentId);
  return reference ? loadLevel(reference.subjectId, reference.level) : undefined;
}

/** Returns undefined for an id that is no longer in the course. */
export function findItem(itemId: string): Item | undefined {
  return loadLevelOf(itemId)?.items.find(({ id }) => id === itemId);
}

/** Returns the items that are still in the course, in the order of `itemIds`. */
export function findItems(itemIds: string[]): Item[] {
  return itemIds.flatMap((itemId) => findItem(itemId) ?? []);
}

export function getLesson(lessonId: string): Lesson {
  const lesson = loadLevelOf(lessonId)?.lessons.find(({ id }) => id === lessonId);
  if (!lesson) throw new Error(`No lesson has the id "${lessonId}".`);
  return lesson;
}
