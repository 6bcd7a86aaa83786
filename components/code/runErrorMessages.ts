import type { RunError, RunErrorKind } from "@/types/runResult";

export const RUN_ERROR_MESSAGES: Record<Exclude<RunErrorKind, "program">, string> = {
  timeout: "Stopped after 5 seconds. Look for a loop that never ends.",
  outputLimit:
    "Stopped: the output was cut at 10,000 characters. Look for a loop that keeps printing.",
  crash: "Your code used too much memory or went too deep, so it was stopped.",
  sourceTooLong: "Code can be up to 20,000 characters long, so that wasn’t added.",
  unavailable: "The code runner didn’t start. This doesn’t count against you.",
};

export function describeRunError({ kind, message, line }: RunError): string {
  if (kind !== "program") return RUN_ERROR_MESSAGES[kind];
  return line === null ? message : `Line ${line}: ${message}`;
}
