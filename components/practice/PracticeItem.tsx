import { useState, type ReactNode } from "react";

import { gradeSubmission } from "@/domain/grading";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { Item } from "@/types/item";
import type { Submission } from "@/types/submission";

import { FeedbackPanel } from "../items/FeedbackPanel";
import { ItemView } from "../items/ItemView";
import type { Outcome } from "../items/itemViewProps";
import { Button, ButtonRow } from "../ui/Button";

const MISSES_BEFORE_REVEAL = 3;

interface PracticeItemProps {
  item: Item;
  header: ReactNode;
  caption?: string;
  onFirstAnswer(isCorrect: boolean): Promise<void>;
  /** Called once, when the item is answered correctly or its answer is shown. */
  onComplete(): Promise<void>;
  onContinue(): void;
  onSkipType(): void;
}

/** One item with unlimited retries. An outcome is shown only after it has been saved. */
export function PracticeItem({
  item,
  header,
  caption,
  onFirstAnswer,
  onComplete,
  onContinue,
  onSkipType,
}: PracticeItemProps) {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [retryCount, setRetryCount] = useState(0);

  const retryItem = () => {
    setOutcome(null);
    setRetryCount(retryCount + 1);
  };

  const [submit] = useAsyncAction(async (submission: Submission) => {
    const { isCorrect } = gradeSubmission(item, submission);
    if (attemptCount === 0) await onFirstAnswer(isCorrect);
    setAttemptCount(attemptCount + 1);
    if (isCorrect) await onComplete();
    setOutcome({ ...submission, isCorrect, isAnswerRevealed: isCorrect });
  });

  const [revealAnswer] = useAsyncAction(async (miss: Outcome) => {
    await onComplete();
    setOutcome({ ...miss, isAnswerRevealed: true });
  });

  const feedback = outcome && (
    <FeedbackPanel item={item} outcome={outcome}>
      {outcome.isAnswerRevealed ? (
        <Button label="Continue" onPress={onContinue} />
      ) : (
        <ButtonRow>
          {attemptCount >= MISSES_BEFORE_REVEAL && (
            <Button variant="secondary" label="Show answer" onPress={() => revealAnswer(outcome)} />
          )}
          <Button label="Try again" onPress={retryItem} />
        </ButtonRow>
      )}
    </FeedbackPanel>
  );

  return (
    <ItemView
      // A retry of a speak item starts afresh. Typed text is kept, to be corrected.
      key={item.type === "speak" ? retryCount : 0}
      item={item}
      mode="practice"
      header={header}
      caption={caption}
      outcome={outcome}
      feedback={feedback}
      onSubmit={submit}
      onSkipType={onSkipType}
    />
  );
}
