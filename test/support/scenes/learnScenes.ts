import { getLevelLessons } from "@/content/catalog";
import { getLesson } from "@/content/loadLevel";
import { SUBJECTS } from "@/content/subjects";
import type { SubjectId } from "@/types/subject";

import { getLessonItem, resumeLesson, submitAnswer } from "../browserItems";
import { completeLessonItems, grantPlus } from "../browserState";
import { createItemScene } from "./itemScene";
import type { Scene } from "./scene";
import { NEW_USER, WEEK_OF_USE } from "./setups";

const ITEM = getLessonItem("spanish", "choice");
const OTHER_ITEM_IDS = getLesson(ITEM.lessonId).itemIds.filter((id) => id !== ITEM.id);

/** Returns a `navigate` function that opens the Learn tab and presses the rows named `titles`. */
function openRows(...titles: string[]) {
  return async (app) => {
    await app.openTab("Learn");
    for (const title of titles) await app.tap(app.page.getByRole("button", { name: title }).last());
  };
}

function createIntroductionScenes(subjectId: SubjectId): Scene[] {
  const [{ title }] = getLevelLessons(subjectId, "foundation");
  const scene = {
    setup: NEW_USER,
    navigate: openRows(SUBJECTS[subjectId].name, "Foundation", title),
    expectedText: "Start exercises",
  };
  return [
    { ...scene, name: `learn-introduction-${subjectId}` },
    { ...scene, name: `learn-introduction-${subjectId}-end`, isScrolledToEnd: true },
  ];
}

export const LEARN_SCENES: Scene[] = [
  {
    name: "learn-subjects-new",
    setup: NEW_USER,
    navigate: openRows(),
    expectedText: "Programming",
  },
  {
    name: "learn-subjects",
    setup: WEEK_OF_USE,
    navigate: openRows(),
    expectedText: /^3 of \d+ lessons$/,
  },
  {
    name: "learn-levels-free",
    setup: WEEK_OF_USE,
    navigate: openRows("Python"),
    expectedText: "Earn with Plus",
  },
  {
    name: "learn-levels-plus",
    setup: [...WEEK_OF_USE, grantPlus],
    navigate: openRows("Python"),
    expectedText: "3 min per answer",
  },
  {
    name: "learn-lessons-new",
    setup: NEW_USER,
    navigate: openRows("German", "Advanced"),
    expectedText: "German · Advanced",
  },
  {
    name: "learn-lessons",
    setup: WEEK_OF_USE,
    navigate: openRows("Python", "Foundation"),
    expectedText: "3 of 8 exercises",
  },
  ...(["python", "sql", "spanish"] as const).flatMap(createIntroductionScenes),
  createItemScene("learn", ITEM, {
    name: "introduction-sheet",
    navigate: (app) => app.pressButtons("Read the introduction"),
    expectedText: getLesson(ITEM.lessonId).title,
  }),
  {
    name: "learn-complete",
    setup: [...NEW_USER, completeLessonItems(ITEM.lessonId, OTHER_ITEM_IDS)],
    async navigate(app) {
      await resumeLesson(app);
      await submitAnswer(app, ITEM, true);
      await app.pressButtons("Continue");
    },
    expectedText: "Lesson complete",
  },
];
