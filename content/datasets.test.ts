import { getDataset, getItemTables } from "./datasets";
import datasets from "./sql/datasets.json";

const { id: datasetId, tables } = datasets.find((dataset) => dataset.tables.length > 1);

test.each(["prompt", "codeSnippet", "answer", "testHarnessSource"])(
  "an item shows the table that its %s names",
  (field) => {
    expect(getItemTables({ datasetId, [field]: `FROM ${tables[1].name};` })).toEqual([tables[1]]);
  },
);

test("a table's name inside a longer identifier does not count", () => {
  expect(getItemTables({ datasetId, answer: `${tables[0].name}_id` })).toEqual([]);
});

test("an item without a dataset has no tables", () => {
  expect(getItemTables({ prompt: tables[0].name })).toEqual([]);
});

test("getDataset names an unknown id in its error", () => {
  expect(() => getDataset("unknown")).toThrow('"unknown"');
});
