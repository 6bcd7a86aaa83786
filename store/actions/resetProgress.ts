import { commitDocument, createEmptyDocument } from "../persistence/documentStorage";
import { getArchivePrefix, LEARNING_PREFIX } from "../persistence/keys";
import type { StoreContext } from "../storeContext";
import { syncShield } from "./syncShield";

/**
 * Clears lessons, reviews, tests and the ledger, and keeps the plan, restrictions and settings.
 * The sync that follows ends a running unlock, with no refund, and deletes the listed keys.
 */
export async function resetProgress(context: StoreContext): Promise<void> {
  const { settings, restrictions, nextRecordNumber, pendingDeletions, archive } =
    context.getState().document;
  await commitDocument(context, {
    ...createEmptyDocument(context.services),
    settings,
    restrictions,
    nextRecordNumber,
    pendingDeletions: [
      ...new Set([...pendingDeletions, LEARNING_PREFIX, getArchivePrefix(archive.id)]),
    ],
  });
  context.setState({ lessonProgress: [], reviewCounts: {}, hasDamagedProgress: false });
  await syncShield(context);
}
