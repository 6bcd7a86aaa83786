import { createDocument, splitArchivePage } from "@/domain/document";
import type { LedgerEntry } from "@/types/ledgerEntry";
import type { StoredDocument } from "@/types/storedDocument";

import { ignoreFailure, type StoreContext, type StoreServices } from "../storeContext";
import { isArchivePage, isNewerDocument, isStoredDocument } from "./documentSchema";
import { readJson, writeJson } from "./jsonStorage";
import { DOCUMENT_KEY, getArchivePageKey, getBackupKey } from "./keys";

export type DocumentProblem = "unreadable" | "newerVersion";

export function createEmptyDocument({ clock, random }: StoreServices): StoredDocument {
  const archiveId = Math.floor(random.nextFloat() * 2 ** 32).toString(36);
  return createDocument(archiveId, clock.read().wallMs);
}

export async function readDocument(
  services: StoreServices,
): Promise<StoredDocument | DocumentProblem> {
  const result = await readJson(services.storage, DOCUMENT_KEY, isStoredDocument);
  if (result.status === "valid") return result.value;
  if (result.status === "missing") return createEmptyDocument(services);
  return isNewerDocument(result.value) ? "newerVersion" : "unreadable";
}

/** Replaces an unusable document with an empty one, after copying it to a backup key. */
export async function replaceDocument(services: StoreServices): Promise<void> {
  const { storage, clock } = services;
  const result = await readJson(storage, DOCUMENT_KEY, isStoredDocument);
  if (result.status !== "invalid") return;
  await storage.write(getBackupKey(DOCUMENT_KEY, clock.read().wallMs), result.text);
  await writeJson(storage, DOCUMENT_KEY, createEmptyDocument(services));
}

/** Writes `next`, and publishes it only then. An archive page is written before the document. */
export async function commitDocument(context: StoreContext, next: StoredDocument): Promise<void> {
  const previous = context.getState().document;
  if (next === previous) return;

  const { storage, screenTime } = context.services;
  const split = splitArchivePage(next);
  if (split) {
    await writeJson(
      storage,
      getArchivePageKey(next.archive.id, next.archive.pageCount),
      split.page,
    );
  }
  const document = split?.remainder ?? next;
  await writeJson(storage, DOCUMENT_KEY, document);
  context.setState({ document });

  if (document.balance !== previous.balance) {
    await ignoreFailure(screenTime.setShieldBalance(document.balance));
  }
}

/** Deletes the keys that a reset left behind. */
export async function finishPendingDeletions(context: StoreContext): Promise<void> {
  const { document } = context.getState();
  if (document.pendingDeletions.length === 0) return;
  for (const prefix of document.pendingDeletions) {
    await context.services.storage.removeByPrefix(prefix);
  }
  await commitDocument(context, { ...document, pendingDeletions: [] });
}

/** Returns a page's ledger entries, oldest first, or null if the page is missing or unreadable. */
export async function readArchivedLedger(
  context: StoreContext,
  pageIndex: number,
): Promise<LedgerEntry[] | null> {
  const key = getArchivePageKey(context.getState().document.archive.id, pageIndex);
  const result = await readJson(context.services.storage, key, isArchivePage).catch(() => null);
  return result?.status === "valid" ? result.value.ledger : null;
}
