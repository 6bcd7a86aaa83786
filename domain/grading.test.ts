import { buildItem } from "@/test/support/domainFixtures";

import { gradeAnswer, gradeSubmission, isSubmittable } from "./grading";

const CORRECT = { isCorrect: true };
const WRONG = { isCorrect: false };

function gradeText(answer, given, fields = {}) {
  return gradeAnswer(buildItem({ answer, ...fields }), given);
}

describe("a choice", () => {
  test.each([
    ["Sie", true],
    ["sie", false],
    ["Sie ", false],
  ])("%j is compared exactly", (given, isCorrect) => {
    expect(gradeText("Sie", given, { options: ["Sie", "sie"] })).toEqual({ isCorrect });
  });
});

describe("a typed language answer", () => {
  test.each([
    ["c'est", "C’est "],
    ["¿Dónde vives?", "dónde vives"],
    ["l'eau", "l´ eau"],
    ["Tu es ici ?", "«\u00A0Tu  es\u00A0ici\u202F?\u00A0»\n"],
    ["jardín", "jardi\u0301n."],
    ["heißen", "HEIẞEN"],
    ["hola", "\u202A\uFEFFho\u00ADla\u200E\uFFFC\u202C"],
    ["est-ce", "est\u2011ce"],
  ])("%j accepts %j", (answer, given) => {
    expect(gradeText(answer, given)).toEqual(CORRECT);
  });

  test.each([
    ["jardín", "jardin"],
    ["jardín", "jardìn"],
    ["examen", "exámen"],
    ["cœur", "coeur"],
    ["heißen", "heissen"],
    ["müde", "muede"],
    ["est-ce", "est ce"],
  ])("%j accepts %j and shows the spelling", (answer, given) => {
    expect(gradeText(answer, given)).toEqual({ isCorrect: true, spelling: answer });
  });

  test.each([
    ["si no", "sino"],
    ["jardín", "jardim"],
    ["jardín", "el jardín"],
    ["l'eau", "leau"],
    ["dass", "daß"],
    ["müde", "müede"],
    ["teuer", "teür"],
    ["hola", "?"],
  ])("%j rejects %j", (answer, given) => {
    expect(gradeText(answer, given)).toEqual(WRONG);
  });

  test.each([
    ["compró", "compro"],
    ["hablo", "habló"],
    ["konnte", "könnte"],
    ["konnte", "koennte"],
  ])("%j with requiresAccents rejects %j", (answer, given) => {
    expect(gradeText(answer, given, { requiresAccents: true })).toEqual(WRONG);
  });

  test("könnte with requiresAccents accepts koennte", () => {
    expect(gradeText("könnte", "koennte", { requiresAccents: true }).isCorrect).toBe(true);
  });

  test("Sie with isCaseSensitive rejects sie", () => {
    expect(gradeText("Sie", "sie", { isCaseSensitive: true })).toEqual(WRONG);
  });

  test("coche with acceptedAnswers accepts carro", () => {
    expect(gradeText("coche", "carro", { acceptedAnswers: ["carro"] })).toEqual(CORRECT);
  });

  test("the spelling shown is that of the accepted answer that matched", () => {
    expect(gradeText("bus", "autobus", { acceptedAnswers: ["autobús"] }).spelling).toBe("autobús");
  });
});

describe("a spoken answer", () => {
  test("Son las tres with acceptedAnswers accepts Son las 3", () => {
    const fields = { type: "speak", acceptedAnswers: ["Son las 3"] };
    expect(gradeText("Son las tres", "Son las 3", fields)).toEqual(CORRECT);
  });

  test.each([
    ["der Hauptbahnhof", "der Haupt Bahnhof", true],
    ["der Hauptbahnhof", "der Bahnhof", false],
    ["¿Cómo estás?", "como estas", true],
    ["die Straße", "die Strasse", true],
    ["Comment allez-vous ?", "comment allez vous", true],
  ])("%j heard as %j has isCorrect %j", (answer, given, isCorrect) => {
    expect(gradeText(answer, given, { type: "speak" })).toEqual({ isCorrect });
  });
});

describe("a submission", () => {
  test.each(["", " \n", "\u200B\uFFFC"])("%j is empty and cannot be submitted", (given) => {
    expect(isSubmittable(buildItem(), { given })).toBe(false);
  });

  test("a program that prints nothing can be submitted", () => {
    expect(isSubmittable(buildItem({ type: "code" }), { given: "" })).toBe(true);
  });

  test("a failed submission can be empty", () => {
    expect(isSubmittable(buildItem(), { given: "", isFailed: true })).toBe(true);
  });

  test("a failed submission is wrong even with the right text", () => {
    expect(gradeSubmission(buildItem(), { given: "sí", isFailed: true })).toEqual(WRONG);
  });
});
