import { readdirSync, readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

const CLOCK_TICKS_PER_SECOND = 100;
const CPU_SAMPLE_MS = 1_000;

/** Returns an empty string if the process has exited. */
function readProcessFile(processId: number, name: string): string {
  try {
    return readFileSync(`/proc/${processId}/${name}`, "utf8");
  } catch {
    return "";
  }
}

/** Returns field `fieldNumber` of /proc/PID/stat, as proc(5) numbers them, from 3 on. */
function readStatField(processId: number, fieldNumber: number): number {
  const fieldsAfterName = readProcessFile(processId, "stat").replace(/^.*\) /, "");
  return Number(fieldsAfterName.split(" ")[fieldNumber - 3] ?? 0);
}

const readParentId = (processId: number) => readStatField(processId, 4);
const readCpuTicks = (processId: number) =>
  readStatField(processId, 14) + readStatField(processId, 15);

function listProcessTree(rootId: number): number[] {
  const processes = readdirSync("/proc")
    .map(Number)
    .filter(Number.isInteger)
    .map((id) => ({ id, parentId: readParentId(id) }));
  const listSubtree = (id: number): number[] => [
    id,
    ...processes
      .filter(({ parentId }) => parentId === id)
      .flatMap((child) => listSubtree(child.id)),
  ];
  return listSubtree(rootId);
}

/** Returns the cores that `rootId` and its descendants use over the next second. Linux only. */
export async function measureCpuCores(rootId: number): Promise<number> {
  const samples = listProcessTree(rootId).map((id) => ({ id, startTicks: readCpuTicks(id) }));
  await sleep(CPU_SAMPLE_MS);
  const tickCount = samples.reduce(
    (sum, { id, startTicks }) => sum + Math.max(readCpuTicks(id) - startTicks, 0),
    0,
  );
  return tickCount / CLOCK_TICKS_PER_SECOND / (CPU_SAMPLE_MS / 1_000);
}

/** Returns the resident size of the largest process under `rootId`, in MB. Linux only. */
export function measureLargestProcessMegabytes(rootId: number): number {
  const kilobytes = listProcessTree(rootId).map((id) =>
    Number(readProcessFile(id, "status").match(/^VmRSS:\s+(\d+)/m)?.[1] ?? 0),
  );
  return Math.max(...kilobytes) / 1024;
}
