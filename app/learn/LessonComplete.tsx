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

  // A lesson also opens from Home and Earn result, so the Learn stack can be on another subject.
  const openLessonList = () => {
    const routes = [
      { name: "Subjects" },
      { name: "Levels", params: { subjectId } },
      { name: "Lessons", params: { subjectId, level } },
    ];
    navigation.popTo("Tabs", { screen: "Learn", params: { state: { routes } } });
  };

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
