import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { FeedbackPanel } from "@/components/items/FeedbackPanel";
import { ItemView } from "@/components/items/ItemView";
import { ProgressHeader } from "@/components/items/ProgressHeader";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Confirmation } from "@/components/ui/Confirmation";
import { Screen } from "@/components/ui/Screen";
import { findItems } from "@/content/loadLevel";
import { getEarnedMinutes, MINUTES_PER_ANSWER } from "@/domain/earnTest";
import { getCreditableMinutes, MAX_BALANCE } from "@/domain/ledger";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { usePreparedAudio } from "@/hooks/usePlayback";
import { useSandbox } from "@/hooks/useSandbox";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import { formatCount } from "@/utils/formatting";

import { useEarnTest } from "./useEarnTest";
import { useAppNavigation, type RouteProps } from "../navigation/routes";

function describeLeaving(earnedMinutes: number, balance: number): string {
  if (earnedMinutes === 0) return "You haven’t earned any minutes in it yet.";
  const keptMinutes = getCreditableMinutes(balance, earnedMinutes);
  const earnedText = `the ${formatCount(earnedMinutes, "minute")} you’ve earned so far`;
  return keptMinutes < earnedMinutes
    ? `Your balance stops at ${MAX_BALANCE}, so you keep ${keptMinutes} of ${earnedText}.`
    : `You keep ${earnedText}.`;
}

export function EarnTestScreen({ route }: RouteProps<"EarnTest">) {
  const { testId } = route.params;
  const navigation = useAppNavigation();
  const { submitEarnAnswer, excludeEarnItemType, leaveEarnTest } = useStoreActions();
  const test = useEarnTest(testId);
  const balance = useStoreState((state) => state.document.balance);
  const [index, setIndex] = useState(test?.answers.length ?? 0);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const [submitAnswer] = useAsyncAction(submitEarnAnswer);
  const [excludeType] = useAsyncAction(excludeEarnItemType);
  const remainingItems = findItems(test?.questionIds.slice(index) ?? []);
  const [item, nextItem] = remainingItems;
  const status = test?.status;

  useSandbox(remainingItems);
  usePreparedAudio(nextItem);
  usePreventRemove(status === "inProgress", () => setIsConfirmingExit(true));
  useEffect(() => {
    if (status === undefined) navigation.goBack();
    if (status === "abandoned") navigation.replace("EarnResult", { testId });
  }, [status, navigation, testId]);

  if (!test || !item) return <Screen />;

  const answer = test.answers[index];
  const outcome = answer
    ? { given: answer.given, isCorrect: answer.correct, isAnswerRevealed: true }
    : null;
  const earnedMinutes = getEarnedMinutes(test);
  const creditedMinutes =
    status === "inProgress" ? getCreditableMinutes(balance, earnedMinutes) : test.minutesAwarded;
  const reward =
    creditedMinutes < earnedMinutes ? "Balance full" : `+${MINUTES_PER_ANSWER[test.level]} min`;
  const showResult = () => navigation.replace("EarnResult", { testId });

  return (
    <>
      <ItemView
        key={item.id}
        item={item}
        mode="earn"
        caption={`Question ${index + 1} of ${test.length}`}
        header={
          <ProgressHeader
            totalCount={test.length}
            results={test.answers.map(({ correct }) => correct)}
            hasCurrentItem={!answer}
            closeLabel="Close test"
            onClose={status === "finished" ? showResult : () => setIsConfirmingExit(true)}
          >
            <Badge icon="time" label={`+${creditedMinutes} min`} />
          </ProgressHeader>
        }
        outcome={outcome}
        feedback={
          outcome && (
            <FeedbackPanel
              item={item}
              outcome={outcome}
              reward={outcome.isCorrect ? reward : undefined}
            >
              <Button
                label="Continue"
                onPress={nextItem ? () => setIndex(index + 1) : showResult}
              />
            </FeedbackPanel>
          )
        }
        onSubmit={(submission) => submitAnswer(item.id, submission)}
        onSkipType={() => excludeType(item.type)}
      />
      {isConfirmingExit && status === "inProgress" && (
        <Confirmation
          title="End this test?"
          message={describeLeaving(earnedMinutes, balance)}
          cancelLabel="Keep going"
          confirmLabel="End test"
          onCancel={() => setIsConfirmingExit(false)}
          onConfirm={leaveEarnTest}
        />
      )}
    </>
  );
}
