import { screen } from "@testing-library/react-native";

import { removeAccents } from "@/domain/normalization";
import { isFillIn, launchToQuestion } from "@/test/support/appFlows";
import { getHeading, moveCursor, tapButton, typeText } from "@/test/support/appScreen";

const INPUT = "Your answer";

test.each([
  ["spanish", "ñ"],
  ["french", "ç"],
  ["german", "ß"],
])("in %s the key %s inserts its letter at the cursor", async (subjectId, letter) => {
  await launchToQuestion(isFillIn, { subjectId });
  await typeText(INPUT, "ab");
  await moveCursor(INPUT, 1);
  await tapButton(`Insert ${letter}`);
  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue(`a${letter}b`);
});

test("autocorrect and predictions are off", async () => {
  await launchToQuestion(isFillIn, { subjectId: "spanish" });
  expect(screen.getByLabelText(INPUT).props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
  });
});

test.each([
  ["the keyboard", () => typeText(INPUT, "a".repeat(201))],
  ["an accent key", () => tapButton("Insert é")],
])("a 201st character from %s is refused with a message", async (_, addCharacter) => {
  await launchToQuestion(isFillIn, { subjectId: "spanish" });
  await typeText(INPUT, "a".repeat(200));
  await moveCursor(INPUT, 200);
  await addCharacter();
  expect(screen.getByText("An answer can be up to 200 characters long.")).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue("a".repeat(200));
});

test("a missing accent is accepted, with the right spelling shown", async () => {
  const hasOptionalAccent = (item) =>
    isFillIn(item) && !item.requiresAccents && removeAccents(item.answer) !== item.answer;
  const item = await launchToQuestion(hasOptionalAccent, { subjectId: "spanish" });
  await typeText(INPUT, removeAccents(item.answer));
  await tapButton("Check");
  expect(getHeading("Correct")).toBeOnTheScreen();
  expect(screen.getByText(`Mind the spelling: ${item.answer}`)).toBeOnTheScreen();
});
