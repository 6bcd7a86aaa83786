import { normalizeSource } from "./normalization";

const STRING_LITERAL = /"(?:\\.|[^"\\])*"|'(?:''|\\.|[^'\\])*'|`(?:\\.|[^`\\])*`/;
const DECIMAL_NUMBER = /\d*\.\d+/;
const WORD = /[\w$\u00C0-\u024F]+/;
const COMPOUND_OPERATOR =
  /\.\.\.|[=!]==?|=>|->|<>|:=|\?\.|\+\+|--|(?:\*\*|\/\/|&&|\|\||\?\?|<<|>>>?)=?|[-+*/%<>&|^]=/;
const TOKEN = new RegExp(
  [STRING_LITERAL, DECIMAL_NUMBER, WORD, COMPOUND_OPERATOR, /\S/]
    .map((pattern) => pattern.source)
    .join("|"),
  "g",
);
const TEMPLATE_EXPRESSION = /\$\{([^{}]*)\}/g;

export interface CodeComparisonRules {
  /** If false, case counts only inside single quotes, as in SQL. */
  isCaseSensitive: boolean;
  /** If true, `'a'` equals `"a"`, as in Python and JavaScript. */
  areQuotesInterchangeable: boolean;
}

function normalizeToken(token: string, rules: CodeComparisonRules): string {
  if (token.startsWith("`")) {
    return token.replace(TEMPLATE_EXPRESSION, (_, code) => `\${${normalizeCode(code, rules)}}`);
  }
  const isSingleQuoted = token.length > 1 && token.startsWith("'");
  if (isSingleQuoted) return rules.areQuotesInterchangeable ? `"${token.slice(1, -1)}"` : token;
  return rules.isCaseSensitive ? token : token.toLowerCase();
}

function normalizeCode(code: string, rules: CodeComparisonRules): string {
  const tokens = normalizeSource(code.normalize("NFC")).match(TOKEN) ?? [];
  return tokens.map((token) => normalizeToken(token, rules)).join("\n");
}

/** Compares two code fragments token by token, so that spacing between tokens does not count. */
export function isSameCode(left: string, right: string, rules: CodeComparisonRules): boolean {
  return normalizeCode(left, rules) === normalizeCode(right, rules);
}
