import { proseSchema } from "./fieldSchemas";

test.each(["Yo **habl___** mucho.", "Complete `print(___)`."])(
  "prose rejects the nested blank of %s",
  (text) => {
    expect(proseSchema.safeParse(text).error.issues[0].message).toMatch(/blank inside/);
  },
);

test("prose accepts a blank between markup", () => {
  expect(proseSchema.safeParse("**Yo** ___ `mucho`.").success).toBe(true);
});
