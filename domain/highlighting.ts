import { BLANK } from "@/types/item";
import type { CodeRuntime } from "@/types/subject";

export type SyntaxKind = "text" | "keyword" | "string" | "number" | "call" | "comment" | "blank";

export interface SyntaxSpan {
  kind: SyntaxKind;
  text: string;
}

export interface SourceLine {
  text: string;
  /** The delimiter of a string or comment that an earlier line left open, or "". */
  openDelimiter: string;
}

const KEYWORDS: Record<CodeRuntime, string> = {
  python: `and as assert async await break case class continue def del elif else except False finally
    for from global if import in is lambda match None nonlocal not or pass raise return True try
    while with yield`,
  javascript: `async await break case catch class const continue default delete do else extends false
    finally for function if in instanceof let new null of return static super switch this throw
    true try typeof undefined var void while yield`,
  sql: `add all alter and as asc begin between by case check column commit conflict create cross
    current default delete desc distinct do drop else end except exists following foreign from full
    group having if in index inner insert integer intersect into is join key left like limit not
    nothing null offset on or order outer over partition preceding primary real recursive
    references rename right rollback row rows select set table text then unbounded union unique
    update using values view when where with`,
};

const QUOTED_STRING = /"(?:\\.|[^"\\\n])*"?|'(?:\\.|[^'\\\n])*'?/.source;
const TRIPLE_QUOTED_STRING = /"""[\s\S]*?(?:"""|$)|'''[\s\S]*?(?:'''|$)/.source;
const MULTILINE_DELIMITER = /^(?:"""|'''|`|\/\*)/;
const WORD = /[\w$\u00C0-\u024F]+/.source;

/** An unterminated string or comment matches too, because the learner may still be typing it. */
const PATTERNS: Record<CodeRuntime, { comment: string; string: string }> = {
  python: { comment: /#.*/.source, string: `${TRIPLE_QUOTED_STRING}|${QUOTED_STRING}` },
  javascript: {
    comment: /\/\/.*|\/\*[\s\S]*?(?:\*\/|$)/.source,
    string: `${/`(?:\\[\s\S]?|[^`\\])*`?/.source}|${QUOTED_STRING}`,
  },
  sql: { comment: /--.*|\/\*[\s\S]*?(?:\*\/|$)/.source, string: /'[^'\n]*'?/.source },
};

function createGrammar(runtime: CodeRuntime) {
  const { comment, string } = PATTERNS[runtime];
  return {
    keywords: new Set(KEYWORDS[runtime].split(/\s+/)),
    literalPattern: new RegExp(`${comment}|${string}`, "g"),
    tokenPattern: new RegExp(`(${comment})|(${string})|(\\d[\\w.]*)|(${WORD})|[\\s\\S]`, "g"),
  };
}

const GRAMMARS = {
  python: createGrammar("python"),
  javascript: createGrammar("javascript"),
  sql: createGrammar("sql"),
};

function classifyToken(match: RegExpExecArray, runtime: CodeRuntime): SyntaxKind {
  const [token, commentText, stringText, numberText, word] = match;
  if (commentText) return "comment";
  if (stringText) return "string";
  if (numberText) return "number";
  if (!word) return "text";
  if (GRAMMARS[runtime].keywords.has(runtime === "sql" ? word.toLowerCase() : word))
    return "keyword";
  return match.input[match.index + token.length] === "(" ? "call" : "text";
}

/** Splits `source` into lines that can each be highlighted alone. */
export function splitSource(source: string, runtime: CodeRuntime): SourceLine[] {
  const literals = source.matchAll(GRAMMARS[runtime].literalPattern);
  let literal = literals.next().value;
  let lineStart = 0;
  return source.split("\n").map((text) => {
    while (literal && literal.index + literal[0].length < lineStart)
      literal = literals.next().value;
    const openLiteral = literal && literal.index < lineStart ? literal[0] : "";
    lineStart += text.length + 1;
    return { text, openDelimiter: MULTILINE_DELIMITER.exec(openLiteral)?.[0] ?? "" };
  });
}

export function highlightLine(line: SourceLine, runtime: CodeRuntime): SyntaxSpan[] {
  const spans: SyntaxSpan[] = [];
  for (const match of (line.openDelimiter + line.text).matchAll(GRAMMARS[runtime].tokenPattern)) {
    const kind = classifyToken(match, runtime);
    const text = match.index === 0 ? match[0].slice(line.openDelimiter.length) : match[0];
    const previousSpan = spans.at(-1);
    if (previousSpan?.kind === kind) previousSpan.text += text;
    else if (text) spans.push({ kind, text });
  }
  return spans;
}

/** Returns the spans of each line of `source`. */
export function highlightLines(source: string, runtime: CodeRuntime): SyntaxSpan[][] {
  return splitSource(source, runtime).map((line) => highlightLine(line, runtime));
}

/** Makes the blank a span of its own, showing `filledText` if there is one. */
export function markBlank(spans: SyntaxSpan[], filledText = BLANK): SyntaxSpan[] {
  return spans.flatMap(({ kind, text }) =>
    text.split(BLANK).flatMap((part, index): SyntaxSpan[] => {
      const span = { kind, text: part };
      return index === 0 ? [span] : [{ kind: "blank", text: filledText }, span];
    }),
  );
}
