import assert from "node:assert/strict";

import { DOCUMENT_KEY, getArchivePageKey } from "@/store/persistence/keys";
import type { Device } from "@/test/fakes/device";
import type { ArchivePage, StoredDocument } from "@/types/storedDocument";

/** The stored document, and every record of it and of its archive pages, oldest first. */
export interface StoredHistory extends ArchivePage {
  document: StoredDocument;
  documentText: string;
}

/** Reads storage without the store. Returns `previous` if the document has not changed. */
export function readStoredHistory(device: Device, previous: StoredHistory | null): StoredHistory {
  const { entries } = device.state.storage;
  const documentText = entries[DOCUMENT_KEY];
  assert.ok(documentText, "The document is missing.");
  if (previous?.documentText === documentText) return previous;

  const document: StoredDocument = JSON.parse(documentText);
  const pages = Array.from({ length: document.archive.pageCount }, (_, pageIndex): ArchivePage => {
    const pageText = entries[getArchivePageKey(document.archive.id, pageIndex)];
    assert.ok(pageText, `Archive page ${pageIndex} is missing.`);
    return JSON.parse(pageText);
  });
  pages.push(document);
  return {
    document,
    documentText,
    ledger: pages.flatMap((page) => page.ledger),
    tests: pages.flatMap((page) => page.tests),
    sessions: pages.flatMap((page) => page.sessions),
  };
}
