import { StyleSheet, View } from "react-native";

import { SubjectTile } from "@/components/SubjectTile";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row, RowGroup } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { StatTiles } from "@/components/ui/StatTiles";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { getSubjectLessons } from "@/content/catalog";
import { SUBJECTS } from "@/content/subjects";
import { countDoneLessons } from "@/domain/lessonProgress";
import { getAccuracyPercent } from "@/domain/statistics";
import { useStoreState } from "@/hooks/useStore";
import { useStreakLength } from "@/hooks/useStreakLength";
import type { AnswerCount } from "@/types/statistics";
import { SUBJECT_IDS } from "@/types/subject";

import { ReviewRow } from "./ReviewRow";
import { useReviewSummary } from "./reviewSummary";
import { WeekChart } from "./WeekChart";

function AccuracyRow({ count }: { count: AnswerCount }) {
  return (
    <Row
      title={SUBJECTS[count.subjectId].name}
      subtitle={`${count.correctCount} of ${count.totalCount} right first time`}
      leading={<SubjectTile subjectId={count.subjectId} />}
      trailing={
        <Text variant="bodyStrong" style={styles.percent}>{`${getAccuracyPercent([count])}%`}</Text>
      }
    >
      <ProgressBar fraction={count.correctCount / count.totalCount} />
    </Row>
  );
}

export function ProgressOverview() {
  const statistics = useStoreState((state) => state.document.statistics);
  const lessonProgress = useStoreState((state) => state.lessonProgress);
  const streakLength = useStreakLength();
  const reviewSummary = useReviewSummary();
  const doneCount = countDoneLessons(lessonProgress, SUBJECT_IDS.flatMap(getSubjectLessons));
  const accuracy = getAccuracyPercent(statistics.answerCounts);
  const subjectCounts = SUBJECT_IDS.flatMap((id) =>
    statistics.answerCounts.filter(({ subjectId }) => subjectId === id),
  );

  return (
    <View style={styles.overview}>
      <StatTiles
        stats={[
          { icon: "flame", tone: "warning", value: String(streakLength), label: "Day streak" },
          { icon: "book", value: String(doneCount), label: "Lessons done" },
          {
            icon: "checkmark-done",
            tone: "plus",
            value: accuracy === null ? "–" : `${accuracy}%`,
            label: "Correct",
          },
        ]}
      />
      <WeekChart />
      <RowGroup>
        <ReviewRow summary={reviewSummary} />
      </RowGroup>
      {subjectCounts.length > 0 && (
        <Section title="Accuracy">
          <RowGroup>
            {subjectCounts.map((count) => (
              <AccuracyRow key={count.subjectId} count={count} />
            ))}
          </RowGroup>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  percent: { minWidth: 44, textAlign: "right" },
});
