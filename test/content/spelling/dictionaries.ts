import { readFileSync } from "node:fs";
import path from "node:path";

import { loadModule } from "hunspell-asm";

const DICTIONARY_IMPORTS = {
  english: () => import("dictionary-en"),
  spanish: () => import("dictionary-es"),
  french: () => import("dictionary-fr"),
  german: () => import("dictionary-de"),
};

export type Language = keyof typeof DICTIONARY_IMPORTS;
export type WordPredicate = (word: string) => boolean;

export async function loadDictionary(language: Language): Promise<WordPredicate> {
  const { aff, dic } = (await DICTIONARY_IMPORTS[language]()).default;
  const factory = await loadModule();
  const hunspell = factory.create(factory.mountBuffer(aff), factory.mountBuffer(dic));
  return (word) => hunspell.spell(word);
}

/** Reads allowedWords/<language>.txt: case-insensitive words, with `#` starting a comment. */
export function loadAllowedWords(language: Language): WordPredicate {
  const filePath = path.join(__dirname, "..", "allowedWords", `${language}.txt`);
  const text = readFileSync(filePath, "utf8").replace(/#.*/g, "");
  const allowedWords = new Set(text.toLowerCase().match(/\S+/g));
  return (word) => allowedWords.has(word.toLowerCase());
}
