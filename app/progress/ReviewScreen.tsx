import { useEffect, useState } from "react";

import { PracticePlayer, type PracticeScore } from "@/components/practice/PracticePlayer";
import { PracticeSummary } from "@/components/practice/PracticeSummary";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { BackHeader } from "@/components/ui/Header";
import { Footer, Screen } from "@/components/ui/Screen";
import { findItems } from "@/content/loadLevel";
import { useStoreActions } from "@/hooks/useStore";
import type { Item } from "@/types/item";

import { describeReviews, useReviewSummary } from "./reviewSummary";
import { useAppNavigation } from "../navigation/routes";

export function ReviewScreen() {
  const navigation = useAppNavigation();
  const { loadDueItemIds, recordReviewAnswer, recordActiveDay } = useStoreActions();
  const summary = useReviewSummary();
  const [items, setItems] = useState<Item[] | "loading" | "failed">("loading");
  const [score, setScore] = useState<PracticeScore | null>(null);
  const restartReview = () => navigation.replace("Review");

  useEffect(() => {
    loadDueItemIds().then(
      (itemIds) => setItems(findItems(itemIds)),
      () => setItems("failed"),
    );
  }, [loadDueItemIds]);

  const finishReview = async (finalScore: PracticeScore) => {
    if (finalScore.answerCount === 0) return navigation.goBack();
    await recordActiveDay();
    setScore(finalScore);
  };

  if (score) {
    return (
      <PracticeSummary title="Review complete" message={describeReviews(summary)} score={score}>
        <Button label="Done" onPress={navigation.goBack} />
        {summary.dueCount > 0 && (
          <Button variant="secondary" label="Review more" onPress={restartReview} />
        )}
      </PracticeSummary>
    );
  }

  if (Array.isArray(items) && items.length > 0) {
    return (
      <PracticePlayer
        items={items}
        totalCount={items.length}
        closeLabel="Close review"
        showsSubject
        onFirstAnswer={recordReviewAnswer}
        onFinish={finishReview}
        onClose={navigation.goBack}
      />
    );
  }

  if (items === "loading") return <Screen />;
  const hasFailed = items === "failed";
  return (
    <Screen
      header={<BackHeader title="Review" onBack={navigation.goBack} />}
      footer={
        <Footer>
          {hasFailed ? (
            <Button icon="refresh" label="Retry" onPress={restartReview} />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )}
        </Footer>
      }
    >
      {hasFailed ? (
        <EmptyState
          icon="alert-circle"
          tone="warning"
          title="Your review didn’t open"
          message="Make sure your iPhone has some free space, then try again."
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title="All caught up"
          message="A question you miss comes back here right away, then after 1, 3, 7 and 21 days."
        />
      )}
    </Screen>
  );
}
