import type { CellValue, Dataset, DatasetTable } from "@/types/dataset";

function formatLiteral(value: CellValue): string {
  if (value === null) return "NULL";
  return typeof value === "number" ? String(value) : `'${value.replace(/'/g, "''")}'`;
}

function buildTableSource({ name, columns, rows }: DatasetTable): string {
  const definitions = columns.map((column) => `${column.name} ${column.definition}`);
  const inserts = rows.map(
    (row) => `INSERT INTO ${name} VALUES (${row.map(formatLiteral).join(", ")});`,
  );
  return [`CREATE TABLE ${name} (${definitions.join(", ")});`, ...inserts].join("\n");
}

/** Returns the SQL that creates and fills the tables of `dataset`. */
export function buildDatasetSource(dataset: Dataset): string {
  return dataset.tables.map(buildTableSource).join("\n");
}
