import { gradeAnswer } from "@/domain/grading";
import { normalizeOutput } from "@/domain/normalization";
import { BLANK, type Item } from "@/types/item";
import type { Lesson } from "@/types/lesson";
import type { RunResult } from "@/types/runResult";

/** One program to run, and what its result must be. */
export interface ExecutionCase {
  /** The item or lesson id, and the part of it that `source` comes from. */
  label: string;
  source: string;
  testHarnessSource?: string;
  datasetId?: string;
  /** The requirement in words, for the failure message. */
  expectation: string;
  isExpected(result: RunResult): boolean;
}

type Expectation = Pick<ExecutionCase, "expectation" | "isExpected">;

function expectOutput(expectedOutput: string): Expectation {
  return {
    expectation: `output ${JSON.stringify(expectedOutput)}`,
    isExpected: ({ output, error }) =>
      !error && normalizeOutput(output) === normalizeOutput(expectedOutput),
  };
}

function expectOtherResult({ expectation, isExpected }: Expectation): Expectation {
  return {
    expectation: `anything but ${expectation}`,
    isExpected: (result) => result.error?.kind !== "unavailable" && !isExpected(result),
  };
}

/** `json.decoder.JSONDecodeError: Expecting value` gives `JSONDecodeError`. */
function getErrorName(message: string): string {
  return message.replace(/:[^]*/, "").replace(/.*\./, "");
}

function expectOutputOrErrorName(answer: string): Expectation {
  return {
    expectation: `output or error name ${JSON.stringify(answer)}`,
    isExpected: (result) =>
      result.error?.kind === "program"
        ? getErrorName(result.error.message) === answer
        : expectOutput(answer).isExpected(result),
  };
}

export function listItemCases(item: Item): ExecutionCase[] {
  const { id, answer, codeSnippet, expectedOutput, testHarnessSource, datasetId } = item;
  const createCase = (part: string, source: string, expectation: Expectation): ExecutionCase => ({
    label: `${id}, ${part}`,
    source,
    testHarnessSource,
    datasetId,
    ...expectation,
  });

  if (item.type === "code") {
    const passingResult: Expectation = {
      ...expectOutput(expectedOutput ?? ""),
      isExpected: ({ output, error }) => !error && gradeAnswer(item, output).isCorrect,
    };
    return [
      createCase("solution", answer, passingResult),
      createCase("starter", item.codeStarter ?? "", expectOtherResult(passingResult)),
    ];
  }
  if (item.isOutputQuestion) {
    return [createCase("snippet", codeSnippet ?? "", expectOutputOrErrorName(answer))];
  }
  if (expectedOutput === null) return [];

  // Without a snippet, as in a SQL choice, each option is a whole program.
  const fillBlank = (text: string) => (codeSnippet ?? BLANK).replace(BLANK, () => text);
  const passingResult = expectOutput(expectedOutput);
  const distractors = (item.options ?? []).filter((option) => option !== answer);
  return [
    ...[answer, ...(item.acceptedAnswers ?? [])].map((text) =>
      createCase(`answer ${JSON.stringify(text)}`, fillBlank(text), passingResult),
    ),
    ...distractors.map((text) =>
      createCase(
        `distractor ${JSON.stringify(text)}`,
        fillBlank(text),
        expectOtherResult(passingResult),
      ),
    ),
  ];
}

export function listIntroductionCases(lesson: Lesson): ExecutionCase[] {
  const noError: Expectation = { expectation: "no error", isExpected: ({ error }) => !error };
  return lesson.introduction.flatMap((block, index) =>
    block.type === "code"
      ? {
          label: `${lesson.id}, introduction[${index}]`,
          source: block.source,
          datasetId: block.datasetId,
          ...(block.output === undefined ? noError : expectOutput(block.output)),
        }
      : [],
  );
}
