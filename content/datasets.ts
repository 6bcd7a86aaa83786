import type { Dataset, DatasetTable } from "@/types/dataset";
import type { Item } from "@/types/item";

export function getDataset(id: string): Dataset {
  const datasets: Dataset[] = require("./sql/datasets.json");
  const dataset = datasets.find((candidate) => candidate.id === id);
  if (!dataset) throw new Error(`No dataset has the id "${id}".`);
  return dataset;
}

/** Returns the tables of the item's dataset that the item names. */
export function getItemTables(item: Item): DatasetTable[] {
  if (!item.datasetId) return [];
  const itemText = [item.prompt, item.codeSnippet, item.answer, item.testHarnessSource].join("\n");
  return getDataset(item.datasetId).tables.filter((table) =>
    new RegExp(`\\b${table.name}\\b`).test(itemText),
  );
}
