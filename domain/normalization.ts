const APOSTROPHES = /[\u2018\u2019\u201A\u02BC\u00B4`]/g;
const SENTENCE_PUNCTUATION = /[.,;:!?¿¡…"“”„«»‹›()–—]/g;
const HYPHENS = /[\u2010\u2011]/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200D\u2060\uFEFF\u00AD]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Removes the differences that never count in a typed language answer. Accents are kept. */
export function normalizeTypedText(text: string, isCaseSensitive = false): string {
  const composedText = text.normalize("NFC");
  return (isCaseSensitive ? composedText : composedText.toLowerCase())
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, "-")
    .replace(SENTENCE_PUNCTUATION, " ")
    .replace(/\s*(['-])\s*/g, "$1")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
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

/** Replaces iOS smart punctuation with the characters that the learner pressed. */
export function normalizeSource(source: string): string {
  return source
    .replace(/[\u2018\u2019\u201A]/g, "'")
    .replace(/[\u201C-\u201E]/g, '"')
    .replace(/\u2014/g, "--")
    .replace(/\u2013/g, "-")
    .replace(/\u2026/g, "...")
    .replace(/\u00A0/g, " ")
    .replace(/\r\n?/g, "\n");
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
