const APOSTROPHES = /[\u2018\u2019\u201A\u02BC\u00B4\u2032`]/g;
const SENTENCE_PUNCTUATION = /[.,;:!?¿¡…"“”„«»‹›()–—]/g;
const HYPHENS = /[\u2010\u2011]/g;
/** Soft hyphen, zero-width and direction marks, and the placeholder that iOS dictation inserts. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;
/** Invisible too, but part of some emoji, so source code keeps them. */
const JOINERS = /\u200C|\u200D/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Returns `text` as one composed line, with single spaces and no invisible characters. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(JOINERS, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** Removes the differences that never count in a typed language answer. Accents are kept. */
export function normalizeTypedText(text: string, isCaseSensitive = false): string {
  const line = normalizeLine(text);
  const unpunctuatedText = (isCaseSensitive ? line : line.toLowerCase())
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, "-")
    .replace(SENTENCE_PUNCTUATION, " ");
  return normalizeLine(unpunctuatedText).replace(/ ?(['-]) ?/g, "$1");
}

export function removeAccents(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").normalize("NFC");
}

/** Removes case, punctuation, accents and word breaks. */
export function normalizeSpokenText(text: string): string {
  return removeAccents(normalizeTypedText(text).replace(/[\s'-]/g, ""))
    .replace(/ß/g, "ss")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae");
}

/** Replaces iOS smart punctuation with the keys that were pressed, and drops invisible characters. */
export function normalizeSource(source: string): string {
  return source
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[\u2018\u2019\u201A]/g, "'")
    .replace(/[\u201C-\u201E]|«[\u00A0\u202F]?|[\u00A0\u202F]?»/g, '"')
    .replace(/\u2014/g, "--")
    .replace(/[\u2010\u2011\u2013\u2212]/g, "-")
    .replace(/\u2026/g, "...")
    .replace(/[\u00A0\u2000-\u200A\u202F]/g, " ")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n");
}

/** Trims the whole output and the end of each line. */
export function normalizeOutput(output: string): string {
  return output
    .normalize("NFC")
    .split("\n")
    .map((line) => line.trimEnd())
    .join("\n")
    .trim();
}
