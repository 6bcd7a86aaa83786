import { SubjectTile } from "@/components/SubjectTile";
import { Badge } from "@/components/ui/Badge";
import { useCardStyles } from "@/components/ui/Card";
import { BackHeader } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row, RowGroup } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SplitLine } from "@/components/ui/SplitLine";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { LEVEL_NAMES } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import {
  getLevelLessons,
  getLevelSummary,
  getSubjectLessons,
  type LevelReference,
} from "@/content/catalog";
import { SUBJECTS } from "@/content/subjects";
import { MINUTES_PER_ANSWER } from "@/domain/earnTest";
import { isLevelAllowed } from "@/domain/entitlement";
import { countDoneLessons } from "@/domain/lessonProgress";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";
import { LEVELS } from "@/types/subject";

import { useAppNavigation, type RouteProps } from "../navigation/routes";

function LevelCard({ subjectId, level }: LevelReference) {
  const navigation = useAppNavigation();
  const { textMuted } = useColors();
  const { card } = useCardStyles();
  const lessons = getLevelLessons(subjectId, level);
  const doneCount = useStoreState((state) => countDoneLessons(state.lessonProgress, lessons));
  const canEarn = useStoreState((state) => isLevelAllowed(level, state.plan));
  return (
    <Touchable
      onPress={() => navigation.navigate("Lessons", { subjectId, level })}
      style={[card, { padding: SPACING.lg }]}
    >
      <SplitLine>
        <Text variant="heading">{LEVEL_NAMES[level]}</Text>
        {canEarn ? (
          <Badge label={`${MINUTES_PER_ANSWER[level]} min per answer`} />
        ) : (
          <Badge tone="plus" icon="lock-closed" label="Earn with Plus" />
        )}
      </SplitLine>
      <Text isMuted>{getLevelSummary(subjectId, level)}</Text>
      <ProgressBar fraction={doneCount / lessons.length} />
      <SplitLine>
        <Text variant="caption" isMuted>{`${doneCount} of ${lessons.length} lessons`}</Text>
        <Icon name="chevron-forward" color={textMuted} size={18} />
      </SplitLine>
    </Touchable>
  );
}

export function LevelListScreen({ route }: RouteProps<"Levels">) {
  const { subjectId } = route.params;
  const navigation = useAppNavigation();
  const lessons = getSubjectLessons(subjectId);
  const doneCount = useStoreState((state) => countDoneLessons(state.lessonProgress, lessons));
  return (
    <Screen header={<BackHeader title={SUBJECTS[subjectId].name} onBack={navigation.goBack} />}>
      <RowGroup>
        <Row
          title={`${doneCount} of ${lessons.length} lessons done`}
          subtitle="Every lesson is free, at every level."
          leading={<SubjectTile subjectId={subjectId} size={48} />}
        />
      </RowGroup>
      {LEVELS.map((level) => (
        <LevelCard key={level} subjectId={subjectId} level={level} />
      ))}
    </Screen>
  );
}
