import { format, inspect, type InspectOptions } from "node-inspect-extracted";

const GROUP_INDENT = "  ";

/** Node prints an error's stack, which here would differ by engine and show the sandbox's frames. */
function inspectError(this: Error, depth: number, options: InspectOptions): string {
  const properties = Object.entries(this).filter(([key]) => key !== "name" && key !== "message");
  if (properties.length === 0) return String(this);
  return `${this} ${inspect(Object.fromEntries(properties), { ...options, depth })}`;
}

/** Installs a global `console` that formats values as Node does and passes each line to `write`. */
export function installConsole(write: (text: string) => void): void {
  let groupDepth = 0;
  const counts = new Map<string, number>();

  function log(...values: unknown[]): void {
    const text = format(...values);
    const indent = GROUP_INDENT.repeat(groupDepth);
    write(`${indent}${text.replaceAll("\n", `\n${indent}`)}\n`);
  }

  const console = {
    log,
    info: log,
    debug: log,
    warn: log,
    error: log,
    table: log,
    dir(value: unknown, options: InspectOptions = {}) {
      log(inspect(value, options));
    },
    assert(condition: unknown, ...values: unknown[]) {
      if (condition) return;
      log(values.length > 0 ? `Assertion failed: ${format(...values)}` : "Assertion failed");
    },
    count(label = "default") {
      counts.set(label, (counts.get(label) ?? 0) + 1);
      log(`${label}: ${counts.get(label)}`);
    },
    group(...labels: unknown[]) {
      if (labels.length > 0) log(...labels);
      groupDepth += 1;
    },
    groupEnd() {
      groupDepth = Math.max(groupDepth - 1, 0);
    },
  };
  Object.assign(globalThis, { console });
  // eslint-disable-next-line no-extend-native -- `inspect` has no other hook for nested values.
  Object.defineProperty(Error.prototype, inspect.custom, { value: inspectError, writable: true });
}
