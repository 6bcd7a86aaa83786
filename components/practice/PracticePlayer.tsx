import { useState, type ReactNode } from "react";

import { SUBJECTS } from "@/content/subjects";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { usePreparedAudio } from "@/hooks/usePlayback";
import { useSandbox } from "@/hooks/useSandbox";
import type { Item, ItemType } from "@/types/item";

import { PracticeItem } from "./PracticeItem";
import { ProgressHeader } from "../items/ProgressHeader";
import { Text } from "../ui/Text";

export interface PracticeScore {
  answerCount: number;
  /** Items that were right at the first attempt. */
  correctCount: number;
  /** True if the counts leave out the items of an earlier visit. */
  isPartial: boolean;
}

interface PracticePlayerProps {
  /** The items that are left, read once. */
  items: Item[];
  /** Includes the items of an earlier visit. */
  totalCount: number;
  closeLabel: string;
  headerAction?: ReactNode;
  /** Names each item's subject, for a sequence that mixes them. */
  showsSubject?: boolean;
  onFirstAnswer(item: Item, isCorrect: boolean): Promise<void>;
  /** Called for each item that is passed, revealed or skipped. */
  onCompleteItem?(item: Item): Promise<void>;
  onFinish(score: PracticeScore): Promise<void> | void;
  onClose(): void;
}

/** Plays a sequence of items for Learn and Review. It never awards minutes. */
export function PracticePlayer(props: PracticePlayerProps) {
  const { totalCount, onCompleteItem } = props;
  const [queue, setQueue] = useState(props.items);
  const [score, setScore] = useState<PracticeScore>({
    answerCount: 0,
    correctCount: 0,
    isPartial: props.items.length < totalCount,
  });
  const [item, nextItem] = queue;
  useSandbox(queue);
  usePreparedAudio(nextItem);

  const advanceTo = async (remainingItems: Item[]) => {
    if (remainingItems.length === 0) await props.onFinish(score);
    else setQueue(remainingItems);
  };

  const [showNextItem] = useAsyncAction(() => advanceTo(queue.slice(1)));

  const [skipType] = useAsyncAction(async (type: ItemType) => {
    const skippedItems = queue.filter((queued) => queued.type === type);
    await Promise.all(skippedItems.map((skipped) => onCompleteItem?.(skipped)));
    await advanceTo(queue.filter((queued) => queued.type !== type));
  });

  if (!item) return null;
  const doneCount = totalCount - queue.length;

  const recordFirstAnswer = async (isCorrect: boolean) => {
    await props.onFirstAnswer(item, isCorrect);
    setScore({
      ...score,
      answerCount: score.answerCount + 1,
      correctCount: score.correctCount + (isCorrect ? 1 : 0),
    });
  };

  return (
    <PracticeItem
      key={item.id}
      item={item}
      caption={props.showsSubject ? SUBJECTS[item.subjectId].name : undefined}
      header={
        <ProgressHeader
          totalCount={totalCount}
          results={Array(doneCount).fill(true)}
          hasCurrentItem
          closeLabel={props.closeLabel}
          onClose={props.onClose}
        >
          <Text variant="caption" isMuted>{`${doneCount + 1} of ${totalCount}`}</Text>
          {props.headerAction}
        </ProgressHeader>
      }
      onFirstAnswer={recordFirstAnswer}
      onComplete={async () => onCompleteItem?.(item)}
      onContinue={showNextItem}
      onSkipType={() => skipType(item.type)}
    />
  );
}
