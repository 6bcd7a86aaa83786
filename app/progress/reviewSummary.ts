import { summarizeReviews, type ReviewSummary } from "@/domain/review";
import { useStoreState } from "@/hooks/useStore";
import { formatCount } from "@/utils/formatting";

export function useReviewSummary(): ReviewSummary {
  const reviewCounts = useStoreState((state) => state.reviewCounts);
  const today = useStoreState((state) => state.today);
  return summarizeReviews(Object.values(reviewCounts).flat(), today);
}

export function describeReviews({ dueCount, daysUntilNext }: ReviewSummary): string {
  if (dueCount > 0) return `${formatCount(dueCount, "question is", "questions are")} due`;
  if (daysUntilNext === null) return "Questions you miss come back here";
  return daysUntilNext === 1 ? "Next review tomorrow" : `Next review in ${daysUntilNext} days`;
}
