import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import type { ReviewSummary } from "@/domain/review";

import { describeReviews } from "./reviewSummary";
import { useAppNavigation } from "../navigation/routes";

export function ReviewRow({ summary }: { summary: ReviewSummary }) {
  const navigation = useAppNavigation();
  return (
    <Row
      title="Review"
      subtitle={describeReviews(summary)}
      leading={<IconTile icon="repeat" tone={summary.dueCount > 0 ? "warning" : "neutral"} />}
      onPress={() => navigation.navigate("Review")}
    />
  );
}
