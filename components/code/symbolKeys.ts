import { INDENT_UNITS } from "@/domain/codeEditing";
import type { CodeRuntime } from "@/types/subject";

import type { Key } from "../ui/KeyRow";

/** The most used first, since the row scrolls. */
const SYMBOLS: Record<CodeRuntime, string> = {
  python: `( ) : = " . , _ [ ] + - * / % < > { } ! @ \\ #`,
  javascript: '( ) { } = ; . , " [ ] > < + - * / % ! & | ? : ` $ \\',
  sql: `* , = ' ( ) _ . > < % + - / | ; !`,
};

const SQL_KEYWORDS = ["SELECT", "FROM", "WHERE"];

export function getSymbolKeys(runtime: CodeRuntime): Key[] {
  return SYMBOLS[runtime].split(" ").map((symbol) => ({ label: symbol, insertion: symbol }));
}

export function getEditorKeys(runtime: CodeRuntime): Key[] {
  const leadingKeys =
    runtime === "sql"
      ? SQL_KEYWORDS.map((keyword) => ({ label: keyword, insertion: `${keyword} ` }))
      : [{ label: "tab", insertion: INDENT_UNITS[runtime] }];
  return [...leadingKeys, ...getSymbolKeys(runtime)];
}
