import { useColors } from "@/hooks/useTheme";
import type { DatasetTable } from "@/types/dataset";

import { Card } from "../ui/Card";
import { DataTable } from "../ui/DataTable";
import { Text } from "../ui/Text";

export function DatasetTables({ tables }: { tables: DatasetTable[] }) {
  const { primary } = useColors();
  return tables.map(({ name, columns, rows }) => (
    <Card key={name}>
      <Text variant="code" color={primary} role="heading" aria-label={`Table ${name}`}>
        {name}
      </Text>
      <DataTable
        columns={columns.map((column) => column.name)}
        rows={rows.map((row) => row.map((value) => String(value ?? "NULL")))}
      />
    </Card>
  ));
}
