import {
  addDailyMinutes,
  countFirstAnswer,
  EMPTY_STATISTICS,
  getAccuracyPercent,
  getWeekMinutes,
} from "./statistics";

function earnOnDays(days) {
  return days
    .map((day) => ({ day, earned: 5, spent: 0 }))
    .reduce(addDailyMinutes, EMPTY_STATISTICS);
}

test("accuracy is null without answers", () => {
  expect(getAccuracyPercent([])).toBeNull();
});

test("overall accuracy weighs each answer, not each subject", () => {
  const { answerCounts } = [
    ["sql", true],
    ["french", false],
    ["sql", true],
  ].reduce((statistics, answer) => countFirstAnswer(statistics, ...answer), EMPTY_STATISTICS);
  expect(answerCounts).toHaveLength(2);
  expect(getAccuracyPercent(answerCounts)).toBe(67);
});

test("the week ends today and has zeros for idle days", () => {
  const week = getWeekMinutes(earnOnDays([93, 94, 100, 100, 101]), 100);
  expect(week.map(({ earned }) => earned)).toEqual([5, 0, 0, 0, 0, 0, 10]);
});

test("only the 14 days last changed are kept", () => {
  const days = Array.from({ length: 20 }, (_, index) => index);
  expect(earnOnDays(days).dailyMinutes.map(({ day }) => day)).toEqual(days.slice(-14));
});

test("a refund never makes a day's spent minutes negative", () => {
  const { dailyMinutes } = addDailyMinutes(EMPTY_STATISTICS, { day: 1, earned: 0, spent: -4 });
  expect(dailyMinutes[0].spent).toBe(0);
});
