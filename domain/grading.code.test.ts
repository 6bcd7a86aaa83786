import { buildItem } from "@/test/support/domainFixtures";

import { gradeAnswer } from "./grading";

function isAccepted(subjectId, fields, given) {
  return gradeAnswer(buildItem({ subjectId, locale: null, ...fields }), given).isCorrect;
}

describe("a programming fill-in", () => {
  test.each([
    ["python", "x = ___", "x + 1", "x+1"],
    ["javascript", "x = ___", "x + 1", "x+1"],
    ["python", "x = ___", '"a"', "'a'"],
    ["javascript", "x = ___", '"a"', "'a'"],
    ["sql", "___ city", "GROUP BY", "group  by"],
    ["python", "x = ___", '"a"', "“a”"],
    ["javascript", "n___;", "--", "—"],
    ["javascript", "f(___)", "...rest", "…rest\u200B\n"],
    ["javascript", "return ___;\n}", "total", "total;"],
    ["sql", "ORDER BY name ___", "DESC", "desc ;"],
    ["sql", "LIKE 'SK___'", "%", " % "],
    ["javascript", "`___ km`", "${km}", "${ km }"],
    ["javascript", "`${___}.`", "i + 1", "i+1"],
  ])("%s %j with the answer %j accepts %j", (subjectId, codeSnippet, answer, given) => {
    expect(isAccepted(subjectId, { codeSnippet, answer }, given)).toBe(true);
  });

  test.each([
    ["python", "x = ___", "True", "true"],
    ["python", "___(x)", "len", "len."],
    ["sql", "SELECT ___\nFROM pets;", "*", "*;"],
    ["javascript", "___(1);", "ring", "ring;"],
    ["sql", "WHERE city = ___", "'Paris'", "'paris'"],
    ["sql", "LIKE '___%'", "SK", "sk"],
    ["javascript", "`___ km`", "${km}", "$ {km}"],
    ["python", 'r"u___r"', "{0,1}", "{0, 1}"],
  ])("%s %j with the answer %j rejects %j", (subjectId, codeSnippet, answer, given) => {
    expect(isAccepted(subjectId, { codeSnippet, answer }, given)).toBe(false);
  });
});

describe("a typed output", () => {
  test.each([
    ["python", "5 7", " 5\u00A0 7\n", true],
    ["python", "it's", "it’s", true],
    ["sql", "Paris", "paris", true],
    ["python", "MOON", "moon", false],
    ["python", "5 7", "57", false],
    ["python", "25", "25.", false],
    ["python", "blue", "'blue'", false],
    ["python", "['a']", '["a"]', false],
    ["javascript", "4-10", "4 - 10", false],
    ["javascript", "hiphip!", "hiphip !", false],
    ["javascript", "8", "8;", false],
  ])("%s output %j typed as %j has isCorrect %j", (subjectId, answer, given, isCorrect) => {
    expect(isAccepted(subjectId, { answer, isOutputQuestion: true }, given)).toBe(isCorrect);
  });

  test("SQL output with isCaseSensitive rejects another case", () => {
    const fields = { answer: "PARIS", isOutputQuestion: true, isCaseSensitive: true };
    expect(isAccepted("sql", fields, "Paris")).toBe(false);
  });
});

describe("a program's output", () => {
  const fields = { type: "code", expectedOutput: "1 2\n3 4" };

  test("is trimmed at the end of each line", () => {
    expect(isAccepted("python", fields, "1 2 \n3 4 \n")).toBe(true);
  });

  test.each(["1  2\n3 4", "1 2\n 3 4", "1 2\n\n3 4", "1 2 3 4", "3 4\n1 2", ""])(
    "%j is wrong",
    (given) => {
      expect(isAccepted("python", fields, given)).toBe(false);
    },
  );
});
