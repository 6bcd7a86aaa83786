import type { ReactNode } from "react";

import type { Item } from "@/types/item";
import type { Submission } from "@/types/submission";

export interface Outcome extends Submission {
  isCorrect: boolean;
  /** False after a miss in Learn, where the learner tries again. */
  isAnswerRevealed: boolean;
}

export interface ItemViewProps {
  item: Item;
  /** `practice` is Learn and Review. */
  mode: "earn" | "practice";
  header: ReactNode;
  /** Replaces the line above the prompt that names the type of item. */
  caption?: string;
  /** Null while the learner is answering. */
  outcome: Outcome | null;
  /** Replaces the item's actions once there is an outcome. */
  feedback: ReactNode;
  onSubmit(submission: Submission): void;
  /** Leaves this type of item out, without scoring it. */
  onSkipType(): void;
}
