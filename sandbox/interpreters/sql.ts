import type { Database, Sqlite3Static, WasmPointer } from "@sqlite.org/sqlite-wasm";

import {
  CELL_SEPARATOR,
  MAX_OUTPUT_LENGTH,
  RUN_TIMEOUT_MS,
  type ResultTable,
} from "@/types/runResult";

import { OUT_OF_MEMORY_MESSAGE, type Interpreter, type RunReporter } from "./interpreter";

/** WebKit cannot terminate a worker inside SQLite, so it stops itself after the host's timeout. */
const INTERRUPT_AFTER_MS = RUN_TIMEOUT_MS + 1_000;
const INSTRUCTIONS_PER_DEADLINE_CHECK = 10_000;
const LEADING_WHITESPACE_AND_COMMENTS = /^(?:\s|;|--.*|\/\*[^]*?\*\/)*/;

interface ResultSet {
  table: ResultTable;
  output: string;
}

interface ScriptResult {
  /** From the last statement that has result columns. */
  resultSet?: ResultSet;
  error?: { message: string; line: number };
}

/** Steps `statement` until it ends, fails or exceeds `MAX_OUTPUT_LENGTH`. */
function stepStatement({ capi }: Sqlite3Static, statement: WasmPointer) {
  const columns = Array.from({ length: capi.sqlite3_column_count(statement) }, (_, index) =>
    capi.sqlite3_column_name(statement, index),
  );
  const rows: string[][] = [];
  let output = "";
  let status = capi.sqlite3_step(statement);
  while (status === capi.SQLITE_ROW) {
    let remainingLength = MAX_OUTPUT_LENGTH - output.length;
    const row = columns.map((_, index) => {
      const text = capi.sqlite3_column_text(statement, index) ?? "NULL";
      const cell = text.slice(0, remainingLength);
      remainingLength -= cell.length;
      return cell;
    });
    rows.push(row);
    output += `${row.join(CELL_SEPARATOR)}\n`;
    if (output.length > MAX_OUTPUT_LENGTH) break;
    status = capi.sqlite3_step(statement);
  }
  return {
    resultSet: columns.length > 0 ? { table: { columns, rows }, output } : undefined,
    hasFailed: status !== capi.SQLITE_ROW && status !== capi.SQLITE_DONE,
  };
}

/** Describes the error of the statement that starts at byte `statementOffset` of `script`. */
function describeError(
  { capi }: Sqlite3Static,
  database: Database,
  script: string,
  statementOffset: number,
) {
  const bytes = new TextEncoder().encode(script);
  // -1 if the error refers to no token. The line is then that of the statement's first token.
  const tokenOffset = capi.sqlite3_error_offset(database);
  const errorOffset = statementOffset + Math.max(tokenOffset, 0);
  const decoder = new TextDecoder();
  const precedingText =
    decoder.decode(bytes.subarray(0, errorOffset)) +
    decoder.decode(bytes.subarray(errorOffset)).match(LEADING_WHITESPACE_AND_COMMENTS)?.[0];
  const isOutOfMemory = capi.sqlite3_errcode(database) === capi.SQLITE_NOMEM;
  return {
    message: isOutOfMemory ? OUT_OF_MEMORY_MESSAGE : capi.sqlite3_errmsg(database),
    line: precedingText.split("\n").length,
  };
}

/** Uses the C API because `Database.exec` gives only the first result set and no error offset. */
function executeScript(sqlite3: Sqlite3Static, database: Database, script: string): ScriptResult {
  const { capi, wasm } = sqlite3;
  return wasm.scopedAllocCall(() => {
    const scriptStart = wasm.scopedAllocCString(script, false) as WasmPointer;
    const [statementOut, tailOut] = wasm.scopedAllocPtr(2) as [WasmPointer, WasmPointer];
    const result: ScriptResult = {};

    for (let start = scriptStart; wasm.peek8(start) !== 0; start = wasm.peekPtr(tailOut)) {
      const status = capi.sqlite3_prepare_v3(database, start, -1, 0, statementOut, tailOut);
      // Null after an error, and for text that holds only whitespace and comments.
      const statement = wasm.peekPtr(statementOut);
      const step = statement ? stepStatement(sqlite3, statement) : undefined;
      if (status !== capi.SQLITE_OK || step?.hasFailed) {
        result.error = describeError(sqlite3, database, script, start - scriptStart);
      } else {
        result.resultSet = step?.resultSet ?? result.resultSet;
      }
      capi.sqlite3_finalize(statement);
      if (result.error || (result.resultSet?.output.length ?? 0) > MAX_OUTPUT_LENGTH) break;
    }
    return result;
  });
}

function reportResultSet(reporter: RunReporter, resultSet: ResultSet | undefined): void {
  if (!resultSet) return;
  // The table goes first, since output over the limit ends the run.
  reporter.reportTable(resultSet.table);
  reporter.reportOutput(resultSet.output);
}

export function createSqlInterpreter(sqlite3: Sqlite3Static): Interpreter {
  return ({ source, testHarnessSource, datasetSource = "" }, reporter) => {
    const database = new sqlite3.oo1.DB(":memory:");
    try {
      // Foreign keys go on after the dataset, so that its tables may be in any order.
      database.exec(`${datasetSource};\nPRAGMA foreign_keys = ON;`);
      const deadline = performance.now() + INTERRUPT_AFTER_MS;
      sqlite3.capi.sqlite3_progress_handler(
        database,
        INSTRUCTIONS_PER_DEADLINE_CHECK,
        () => Number(performance.now() > deadline),
        0,
      );

      reporter.reportStart();
      const { resultSet, error } = executeScript(sqlite3, database, source);
      reportResultSet(reporter, resultSet);
      if (error) return reporter.reportError(error.message, error.line);
      if (!testHarnessSource) return;

      reporter.reportHarnessStart();
      const harness = executeScript(sqlite3, database, testHarnessSource);
      reportResultSet(reporter, harness.resultSet);
      if (harness.error) reporter.reportError(harness.error.message, null);
    } finally {
      database.close();
    }
  };
}
