import { SubjectTile } from "@/components/SubjectTile";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row, RowGroup } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { LEVEL_NAMES } from "@/constants/labels";
import { findLessonSummary, getSubjectLessons, ITEMS_PER_LESSON } from "@/content/catalog";
import { SUBJECTS } from "@/content/subjects";
import { findNextLesson, findProgress } from "@/domain/lessonProgress";
import { useStoreState } from "@/hooks/useStore";

import { useAppNavigation } from "../navigation/routes";
import { ReviewRow } from "../progress/ReviewRow";
import { useReviewSummary } from "../progress/reviewSummary";

export function NextLessonSection() {
  const navigation = useAppNavigation();
  const records = useStoreState((state) => state.lessonProgress);
  const earnSubjectId = useStoreState((state) => state.document.settings.earnChoice.subjectId);
  const reviewSummary = useReviewSummary();
  const latestRecord = records.at(-1);
  const subjectId =
    (latestRecord && findLessonSummary(latestRecord.lessonId)?.subjectId) ?? earnSubjectId;
  const subjectName = SUBJECTS[subjectId].name;
  const lesson = findNextLesson(records, getSubjectLessons(subjectId));
  const completedCount = (lesson && findProgress(records, lesson.id)?.completedItemIds.length) ?? 0;

  const openLesson = () => {
    if (lesson) navigation.navigate("Lesson", { lessonId: lesson.id });
    else
      navigation.navigate("Tabs", { screen: "Learn", params: { screen: "Subjects", pop: true } });
  };

  return (
    <Section title={latestRecord ? "Continue learning" : "Start learning"}>
      <RowGroup>
        <Row
          title={lesson?.title ?? `${subjectName} complete`}
          subtitle={
            lesson
              ? `${subjectName} · ${LEVEL_NAMES[lesson.level]} · Lesson ${lesson.order}`
              : "Pick your next subject"
          }
          leading={<SubjectTile subjectId={subjectId} />}
          accessory={
            <Button
              variant="secondary"
              isCompact
              label="Learn"
              accessibleLabel={`Learn ${lesson?.title ?? "another subject"}`}
              onPress={openLesson}
            />
          }
        >
          {completedCount > 0 && <ProgressBar fraction={completedCount / ITEMS_PER_LESSON} />}
        </Row>
        {reviewSummary.dueCount > 0 && <ReviewRow summary={reviewSummary} />}
      </RowGroup>
    </Section>
  );
}
