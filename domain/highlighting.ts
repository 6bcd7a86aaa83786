import { BLANK } from "@/types/item";
import type { CodeRuntime } from "@/types/subject";

export type SyntaxKind = "text" | "keyword" | "string" | "number" | "call" | "comment" | "blank";

export interface SyntaxSpan {
  kind: SyntaxKind;
  text: string;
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
const WORD = /[\w$\u00C0-\u024F]+/.source;

/** An unterminated string or comment matches too, because the learner may still be typing it. */
const PATTERNS: Record<CodeRuntime, { comment: string; string: string }> = {
  python: { comment: /#.*/.source, string: `${TRIPLE_QUOTED_STRING}|${QUOTED_STRING}` },
  javascript: {
    comment: /\/\/.*|\/\*[\s\S]*?(?:\*\/|$)/.source,
    string: `${/`(?:\\[\s\S]|[^`\\])*`?/.source}|${QUOTED_STRING}`,
  },
  sql: { comment: /--.*|\/\*[\s\S]*?(?:\*\/|$)/.source, string: /'[^'\n]*'?/.source },
};

function createHighlighter(runtime: CodeRuntime): (source: string) => SyntaxSpan[] {
  const keywords = new Set(KEYWORDS[runtime].split(/\s+/));
  const { comment, string } = PATTERNS[runtime];
  const tokenPattern = new RegExp(`(${comment})|(${string})|(\\d[\\w.]*)|(${WORD})|[\\s\\S]`, "g");

  const classifyToken = (match: RegExpMatchArray, nextCharacter: string): SyntaxKind => {
    const [, commentText, stringText, numberText, word] = match;
    if (commentText) return "comment";
    if (stringText) return "string";
    if (numberText) return "number";
    if (!word) return "text";
    if (keywords.has(runtime === "sql" ? word.toLowerCase() : word)) return "keyword";
    return nextCharacter === "(" ? "call" : "text";
  };

  return (source) => {
    const spans: SyntaxSpan[] = [];
    for (const match of source.matchAll(tokenPattern)) {
      const kind = classifyToken(match, source.charAt(match.index + match[0].length));
      const previousSpan = spans.at(-1);
      if (previousSpan?.kind === kind) previousSpan.text += match[0];
      else spans.push({ kind, text: match[0] });
    }
    return spans;
  };
}

const HIGHLIGHTERS = {
  python: createHighlighter("python"),
  javascript: createHighlighter("javascript"),
  sql: createHighlighter("sql"),
};

/** Returns the spans of each line of `source`. */
export function highlightLines(source: string, runtime: CodeRuntime): SyntaxSpan[][] {
  const lines: SyntaxSpan[][] = [[]];
  for (const { kind, text } of HIGHLIGHTERS[runtime](source)) {
    text.split("\n").forEach((part, index) => {
      if (index > 0) lines.push([]);
      if (part) lines.at(-1)?.push({ kind, text: part });
    });
  }
  return lines;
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
