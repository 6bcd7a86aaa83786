export type CellValue = string | number | null;

export interface DatasetTable {
  name: string;
  /** `definition` is the SQL after the column name, such as `INTEGER PRIMARY KEY`. */
  columns: { name: string; definition: string }[];
  rows: CellValue[][];
}

export interface Dataset {
  id: string;
  tables: DatasetTable[];
}
