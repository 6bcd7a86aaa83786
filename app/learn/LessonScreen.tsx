import { useState } from "react";

import { ProgressHeader } from "@/components/items/ProgressHeader";
import { PracticePlayer, type PracticeScore } from "@/components/practice/PracticePlayer";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Footer, Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { findItems, getLesson } from "@/content/loadLevel";
import { SUBJECTS } from "@/content/subjects";
import { getRemainingItemIds } from "@/domain/lessonProgress";
import { useSandbox } from "@/hooks/useSandbox";
import { useStoreActions, useStoreState } from "@/hooks/useStore";

import { Introduction } from "./Introduction";
import { LessonComplete } from "./LessonComplete";
import { useAppNavigation, type RouteProps } from "../navigation/routes";

export function LessonScreen({ route }: RouteProps<"Lesson">) {
  const lesson = getLesson(route.params.lessonId);
  const navigation = useAppNavigation();
  const { recordFirstAnswer, completeLessonItem } = useStoreActions();
  const records = useStoreState((state) => state.lessonProgress);
  const [items] = useState(() => findItems(getRemainingItemIds(records, lesson)));
  const totalCount = lesson.itemIds.length;
  const [hasStarted, setHasStarted] = useState(items.length < totalCount);
  const [isRereading, setIsRereading] = useState(false);
  const [score, setScore] = useState<PracticeScore | null>(null);
  // The interpreter starts while the introduction is being read.
  useSandbox(score ? [] : items);

  if (score) return <LessonComplete lesson={lesson} score={score} />;

  if (!hasStarted) {
    return (
      <Screen
        header={
          <ProgressHeader
            totalCount={totalCount}
            results={[]}
            hasCurrentItem={false}
            closeLabel="Close lesson"
            onClose={navigation.goBack}
          />
        }
        footer={
          <Footer>
            <Button label="Start exercises" onPress={() => setHasStarted(true)} />
          </Footer>
        }
      >
        <Text
          variant="label"
          isMuted
        >{`${SUBJECTS[lesson.subjectId].name} · Lesson ${lesson.order}`}</Text>
        <Text variant="title" role="heading">
          {lesson.title}
        </Text>
        <Introduction lesson={lesson} />
      </Screen>
    );
  }

  return (
    <>
      <PracticePlayer
        items={items}
        totalCount={totalCount}
        closeLabel="Close lesson"
        headerAction={
          <IconButton
            icon="book-outline"
            label="Read the introduction"
            onPress={() => setIsRereading(true)}
          />
        }
        onFirstAnswer={recordFirstAnswer}
        onCompleteItem={(item) => completeLessonItem(lesson.id, item.id)}
        onFinish={setScore}
        onClose={navigation.goBack}
      />
      {isRereading && (
        <Sheet title={lesson.title} onClose={() => setIsRereading(false)}>
          <Introduction lesson={lesson} />
        </Sheet>
      )}
    </>
  );
}
