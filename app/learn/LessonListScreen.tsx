import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { BackHeader } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Tile } from "@/components/ui/IconTile";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row, RowGroup } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { LEVEL_NAMES } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { getLevelLessons, ITEMS_PER_LESSON } from "@/content/catalog";
import { SUBJECTS } from "@/content/subjects";
import { countDoneLessons, findNextLesson, findProgress } from "@/domain/lessonProgress";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";
import type { LessonSummary } from "@/types/lesson";

import { useAppNavigation, type RouteProps } from "../navigation/routes";

const TILE_SIZE = 32;

function LessonRow({ lesson, isNext }: { lesson: LessonSummary; isNext: boolean }) {
  const navigation = useAppNavigation();
  const { accent, onPrimary, tones } = useColors();
  const progress = useStoreState((state) => findProgress(state.lessonProgress, lesson.id));
  const isDone = progress?.status === "done";
  const tone = isNext ? tones.primary : tones.neutral;
  const countPrefix = progress ? `${progress.completedItemIds.length} of ` : "";
  return (
    <Row
      title={lesson.title}
      subtitle={isDone ? "Done" : `${countPrefix}${ITEMS_PER_LESSON} exercises`}
      leading={
        <Tile backgroundColor={isDone ? accent : tone.surface} size={TILE_SIZE}>
          {isDone ? (
            <Icon name="checkmark" color={onPrimary} />
          ) : (
            <Text variant="bodyStrong" color={tone.text} allowFontScaling={false}>
              {lesson.order}
            </Text>
          )}
        </Tile>
      }
      accessory={isNext && <Badge label={progress ? "Continue" : "Start"} />}
      trailing={isNext ? null : undefined}
      onPress={() => navigation.navigate("Lesson", { lessonId: lesson.id })}
    />
  );
}

export function LessonListScreen({ route }: RouteProps<"Lessons">) {
  const { subjectId, level } = route.params;
  const navigation = useAppNavigation();
  const records = useStoreState((state) => state.lessonProgress);
  const lessons = getLevelLessons(subjectId, level);
  const doneCount = countDoneLessons(records, lessons);
  const nextLesson = findNextLesson(records, lessons);
  return (
    <Screen
      header={
        <BackHeader
          title={`${SUBJECTS[subjectId].name} · ${LEVEL_NAMES[level]}`}
          onBack={navigation.goBack}
        />
      }
    >
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar fraction={doneCount / lessons.length} />
        </View>
        <Text variant="caption" isMuted>{`${doneCount} of ${lessons.length}`}</Text>
      </View>
      <RowGroup>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} isNext={lesson === nextLesson} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  bar: { flex: 1 },
});
