import { format } from "node:util";

import { expect } from "@playwright/test";

import type { SandboxTest } from "../hostedRunner";

const SPECIAL_CHARACTERS = "' \" ` ${x} \\n </script><!-- é 😀 \u2028";
const PETS_DATASET = `
  CREATE TABLE pets (name TEXT, owner_id INTEGER REFERENCES owners (id), weight REAL);
  CREATE TABLE owners (id INTEGER PRIMARY KEY);
  INSERT INTO pets VALUES ('Rex', 1, 2.0), ('Tom', NULL, 4.5);
  INSERT INTO owners VALUES (1);`;

function definePythonTests(test: SandboxTest): void {
  test("runs CPython with its standard library", async ({ codeRunner }) => {
    const source = [
      "from dataclasses import dataclass",
      "import base64",
      "@dataclass",
      "class Point:",
      "    x: int",
      "if __name__ == '__main__':",
      "    print(Point(1), 2 ** 70, base64.b64encode(b'ok'), end='')",
    ].join("\n");
    expect(await codeRunner.run("python", source)).toEqual({
      output: "Point(x=1) 1180591620717411303424 b'b2s='",
      outputBeforeHarness: "",
      table: null,
      error: null,
    });
  });

  test("separates the harness's output from the learner's", async ({ codeRunner }) => {
    const source = "def double(n):\n    return n * 2\nprint('mine', end='')";
    const result = await codeRunner.run("python", source, {
      testHarnessSource: "print(double(4))",
    });
    expect(result).toMatchObject({ output: "8\n", outputBeforeHarness: "mine", error: null });
  });

  test("leaves warnings out of the output", async ({ codeRunner }) => {
    const result = await codeRunner.run("python", "x = 1\nprint(x is 1)");
    expect(result).toMatchObject({ output: "True\n", error: null });
  });

  test("treats sys.exit() as a normal end", async ({ codeRunner }) => {
    const result = await codeRunner.run("python", "import sys\nprint(1)\nsys.exit()\nprint(2)");
    expect(result).toMatchObject({ output: "1\n", error: null });
  });

  test("keeps special characters as text", async ({ codeRunner }) => {
    const result = await codeRunner.run("python", `print(${JSON.stringify(SPECIAL_CHARACTERS)})`);
    expect(result.output).toBe(`${SPECIAL_CHARACTERS}\n`);
  });
}

function defineJavaScriptTests(test: SandboxTest): void {
  test("formats values as Node does", async ({ codeRunner }) => {
    const values = `"a", -0, 5n, [1, "b", [undefined]], { a: { b: { c: { d: null } } } },
      new Map([["k", new Set([1])]]), function add() {}, /x/g, Symbol("s"), [, 1]`;
    const result = await codeRunner.run("javascript", `console.log(${values})`);
    expect(result.output).toBe(`${format(...new Function(`return [${values}]`)())}\n`);
  });

  test("logs an error without a stack", async ({ codeRunner }) => {
    const source = `console.log([Object.assign(new TypeError("bad"), { code: 7 })])`;
    const result = await codeRunner.run("javascript", source);
    expect(result.output).toBe("[ TypeError: bad { code: 7 } ]\n");
  });

  test("waits for promises and timers", async ({ codeRunner }) => {
    const source = `
      const id = setInterval(() => { clearInterval(id); setTimeout(console.log, 20, 4); });
      clearTimeout(setTimeout(console.log, 60000, "cleared"));
      queueMicrotask(() => console.log(2));
      console.log(1);
      console.log(await Promise.resolve(3));`;
    const result = await codeRunner.run("javascript", source);
    expect(result).toMatchObject({ output: "1\n2\n3\n4\n", error: null });
  });

  test("starts the harness in the learner's scope after their timers", async ({ codeRunner }) => {
    const source = `const double = async (n) => n * 2;\nsetTimeout(console.log, 20, "mine") // end`;
    const testHarnessSource = "console.log(await double(4));";
    const result = await codeRunner.run("javascript", source, { testHarnessSource });
    expect(result).toMatchObject({ output: "8\n", outputBeforeHarness: "mine\n", error: null });
  });

  test("keeps special characters as text", async ({ codeRunner }) => {
    const source = `console.log(${JSON.stringify(SPECIAL_CHARACTERS)})`;
    expect((await codeRunner.run("javascript", source)).output).toBe(`${SPECIAL_CHARACTERS}\n`);
  });
}

function defineSqlTests(test: SandboxTest): void {
  const options = { datasetSource: PETS_DATASET };

  test("returns the last result set as text and as a table", async ({ codeRunner }) => {
    const source = "SELECT 1; SELECT * FROM pets; DELETE FROM pets; -- end";
    expect(await codeRunner.run("sql", source, options)).toEqual({
      output: "Rex | 1 | 2.0\nTom | NULL | 4.5\n",
      outputBeforeHarness: "",
      table: {
        columns: ["name", "owner_id", "weight"],
        rows: [
          ["Rex", "1", "2.0"],
          ["Tom", "NULL", "4.5"],
        ],
      },
      error: null,
    });
  });

  test("returns the columns of a result without rows", async ({ codeRunner }) => {
    const result = await codeRunner.run("sql", "SELECT name FROM pets WHERE 0", options);
    expect(result).toMatchObject({ output: "", table: { columns: ["name"], rows: [] } });
  });

  test("returns the harness's result set", async ({ codeRunner }) => {
    const source = "DELETE FROM pets WHERE name = 'Rex'; SELECT 'mine'";
    const testHarnessSource = "SELECT name FROM pets";
    expect(await codeRunner.run("sql", source, { ...options, testHarnessSource })).toEqual({
      output: "Tom\n",
      outputBeforeHarness: "mine\n",
      table: { columns: ["name"], rows: [["Tom"]] },
      error: null,
    });
  });

  test("enforces foreign keys", async ({ codeRunner }) => {
    const result = await codeRunner.run("sql", "DELETE FROM owners", options);
    expect(result.error?.message).toBe("FOREIGN KEY constraint failed");
  });

  test("does not blame the learner for an invalid dataset", async ({ codeRunner }) => {
    const result = await codeRunner.run("sql", "SELECT 1", { datasetSource: "CREATE TABLE" });
    expect(result.error?.kind).toBe("unavailable");
  });

  test("keeps special characters as text", async ({ codeRunner }) => {
    const result = await codeRunner.run("sql", `SELECT '${SPECIAL_CHARACTERS.replace("'", "''")}'`);
    expect(result.output).toBe(`${SPECIAL_CHARACTERS}\n`);
  });
}

export function defineResultTests(test: SandboxTest): void {
  test.describe("python results", () => definePythonTests(test));
  test.describe("javascript results", () => defineJavaScriptTests(test));
  test.describe("sql results", () => defineSqlTests(test));
}
