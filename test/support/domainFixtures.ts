import { createDocument } from "@/domain/document";

export const START_MS = Date.parse("2026-03-02T12:00:00Z");

/** A fixed seed makes a property test repeatable. */
export const PROPERTY_OPTIONS = { seed: 20_260_302, numRuns: 500 };

export function buildItem(fields = {}) {
  return {
    id: "item-0",
    subjectId: "spanish",
    level: "foundation",
    type: "fill",
    options: null,
    answer: "sí",
    expectedOutput: null,
    locale: "es-ES",
    ...fields,
  };
}

export function buildDocument(fields = {}) {
  return { ...createDocument("archive", START_MS), ...fields };
}

export function buildSelection(appCount, fields = {}) {
  const appTokens = Array.from({ length: appCount }, (_, index) => `app-${index}`);
  return { appTokens, categoryTokens: [], webDomainTokens: [], ...fields };
}

/** Parses an ISO time with a numeric offset, such as `2026-03-02T23:59-05:00`. */
export function parseLocalTime(isoTime) {
  const wallMs = Date.parse(isoTime);
  const utcOffsetMinutes = (Date.parse(`${isoTime.slice(0, -6)}Z`) - wallMs) / 60_000;
  return { wallMs, utcOffsetMinutes };
}
