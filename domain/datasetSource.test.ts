import { buildDatasetSource } from "./datasetSource";

test("creates each table and writes numbers, quoted text and nulls", () => {
  const columns = [
    { name: "id", definition: "INTEGER" },
    { name: "name", definition: "TEXT" },
  ];
  const tables = [
    {
      name: "pets",
      columns,
      rows: [
        [1, "O'Malley"],
        [2, null],
      ],
    },
  ];
  expect(buildDatasetSource({ id: "zoo", tables }).split("\n")).toEqual([
    "CREATE TABLE pets (id INTEGER, name TEXT);",
    "INSERT INTO pets VALUES (1, 'O''Malley');",
    "INSERT INTO pets VALUES (2, NULL);",
  ]);
});
