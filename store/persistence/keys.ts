import type { LevelReference } from "@/content/catalog";

export const DOCUMENT_KEY = "document";
export const ENTITLEMENT_KEY = "entitlement";

export const LEARNING_PREFIX = "learning/";
export const LESSONS_KEY = `${LEARNING_PREFIX}lessons`;
export const REVIEW_COUNTS_KEY = `${LEARNING_PREFIX}reviewCounts`;

export function getReviewKey({ subjectId, level }: LevelReference): string {
  return `${LEARNING_PREFIX}review/${subjectId}-${level}`;
}

export function getArchivePrefix(archiveId: string): string {
  return `archive/${archiveId}/`;
}

export function getArchivePageKey(archiveId: string, pageIndex: number): string {
  return `${getArchivePrefix(archiveId)}${pageIndex}`;
}

export function getBackupKey(key: string, wallMs: number): string {
  return `unreadable/${key}/${wallMs}`;
}
