import type { PracticeScore } from "@/components/practice/PracticePlayer";
import { PracticeSummary } from "@/components/practice/PracticeSummary";
import { Button } from "@/components/ui/Button";
import { getSubjectLessons } from "@/content/catalog";
import { findNextLesson } from "@/domain/lessonProgress";
import { useStoreState } from "@/hooks/useStore";
import type { Lesson } from "@/types/lesson";

import { useAppNavigation } from "../navigation/routes";

export function LessonComplete({ lesson, score }: { lesson: Lesson; score: PracticeScore }) {
  const { subjectId, level } = lesson;
  const navigation = useAppNavigation();
  const records = useStoreState((state) => state.lessonProgress);
  const nextLesson = findNextLesson(records, getSubjectLessons(subjectId));

  const openLessonList = () =>
    navigation.popTo("Tabs", {
      screen: "Learn",
      params: { screen: "Lessons", params: { subjectId, level }, initial: false, pop: true },
    });

  return (
    <PracticeSummary title="Lesson complete" message={lesson.title} score={score}>
      <Button label="Back to lessons" onPress={openLessonList} />
      {nextLesson && (
        <Button
          variant="secondary"
          label="Next lesson"
          onPress={() => navigation.replace("Lesson", { lessonId: nextLesson.id })}
        />
      )}
    </PracticeSummary>
  );
}
