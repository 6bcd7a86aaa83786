import type { UnlockBlocker } from "@/domain/unlockSession";
import type { TokenKind } from "@/types/restrictionSet";
import type { Level } from "@/types/subject";

export const LEVEL_NAMES: Record<Level, string> = {
  foundation: "Foundation",
  applied: "Applied",
  advanced: "Advanced",
};

export const TOKEN_KIND_NOUNS: Record<TokenKind, { singular: string; plural: string }> = {
  app: { singular: "app", plural: "apps" },
  category: { singular: "category", plural: "categories" },
  webDomain: { singular: "website", plural: "websites" },
};

export const UNLOCK_BLOCKER_REASONS: Record<UnlockBlocker, string> = {
  unauthorized: "Unlocking needs Screen Time access",
  nothingRestricted: "Nothing is locked yet",
  alreadyUnlocked: "An unlock is already running",
  noBalance: "Take a test to earn minutes",
};
