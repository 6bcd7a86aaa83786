import { SECOND_MS } from "@/domain/time";
import {
  MAX_OUTPUT_LENGTH,
  MAX_SOURCE_LENGTH,
  RUN_TIMEOUT_MS,
  type RunError,
  type RunErrorKind,
} from "@/types/runResult";

export const RUN_ERROR_MESSAGES: Record<Exclude<RunErrorKind, "program">, string> = {
  timeout: `Stopped after ${RUN_TIMEOUT_MS / SECOND_MS} seconds. Look for a loop that never ends.`,
  outputLimit: `Stopped: the output was cut at ${MAX_OUTPUT_LENGTH.toLocaleString("en-US")} characters. Look for a loop that keeps printing.`,
  crash: "Your code used too much memory or went too deep, so it was stopped.",
  sourceTooLong: `Code can be up to ${MAX_SOURCE_LENGTH.toLocaleString("en-US")} characters long, so that wasn’t added.`,
  unavailable: "The code runner didn’t start. This doesn’t count against you.",
};

export function describeRunError({ kind, message, line }: RunError): string {
  if (kind !== "program") return RUN_ERROR_MESSAGES[kind];
  return line === null ? message : `Line ${line}: ${message}`;
}
