import type { Subject, SubjectId } from "@/types/subject";

const PROGRAMMING = { kind: "code", locale: null, accentedLetters: [] } satisfies Partial<Subject>;
const LANGUAGE = { kind: "language", codeRuntime: "none" } satisfies Partial<Subject>;

export const SUBJECTS: Record<SubjectId, Subject> = {
  python: {
    ...PROGRAMMING,
    id: "python",
    name: "Python",
    abbreviation: "Py",
    codeRuntime: "python",
  },
  javascript: {
    ...PROGRAMMING,
    id: "javascript",
    name: "JavaScript",
    abbreviation: "JS",
    codeRuntime: "javascript",
  },
  sql: { ...PROGRAMMING, id: "sql", name: "SQL", abbreviation: "SQL", codeRuntime: "sql" },
  spanish: {
    ...LANGUAGE,
    id: "spanish",
    name: "Spanish",
    abbreviation: "ES",
    locale: "es-ES",
    accentedLetters: [..."áéíóúñü"],
  },
  french: {
    ...LANGUAGE,
    id: "french",
    name: "French",
    abbreviation: "FR",
    locale: "fr-FR",
    accentedLetters: [..."éèêàçùâîôûëïœ"],
  },
  german: {
    ...LANGUAGE,
    id: "german",
    name: "German",
    abbreviation: "DE",
    locale: "de-DE",
    accentedLetters: [..."äöüßÄÖÜ"],
  },
};
