import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useTheme";
import type { RunResult } from "@/types/runResult";

import { OutputCard, OutputText } from "./OutputCard";
import { describeRunError } from "./runErrorMessages";
import { DataTable } from "../ui/DataTable";
import { Text } from "../ui/Text";

export function RunOutput({ result }: { result: RunResult }) {
  const { tones } = useColors();
  const { output, outputBeforeHarness, table, error } = result;
  const errorMessage = error && describeRunError(error);
  const isEmpty = !output && !outputBeforeHarness && !table && !error;
  useAnnouncement(errorMessage);

  return (
    <OutputCard title="Output">
      {errorMessage && (
        <Text variant={error.kind === "program" ? "code" : "body"} color={tones.danger.text}>
          {errorMessage}
        </Text>
      )}
      {outputBeforeHarness !== "" && <OutputText output={outputBeforeHarness} />}
      {table && <DataTable columns={table.columns} rows={table.rows} />}
      {!table && output !== "" && <OutputText output={output} />}
      {isEmpty && <Text isMuted>Nothing was printed.</Text>}
    </OutputCard>
  );
}
