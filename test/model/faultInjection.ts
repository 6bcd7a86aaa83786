import { ServiceError } from "@/services/serviceError";
import type { StoreServices } from "@/store/storeContext";

export const FAULT_MODES = [
  "killBefore",
  "killAfter",
  "failOnce",
  /** A native call takes effect and then rejects. A storage call is atomic, so it has no effect. */
  "failAfter",
  /** The call and each later call of its service fail until the step ends, as on a full disk. */
  "failService",
] as const;

export interface Fault {
  mode: (typeof FAULT_MODES)[number];
  /** `any` counts every asynchronous service call. */
  scope: "any" | "storage" | "screenTime";
  /** How many calls in `scope` succeed first. */
  callIndex: number;
}

const ASYNC_SERVICES = [
  "billing",
  "network",
  "notifications",
  "screenTime",
  "speech",
  "storage",
] as const;

type ServiceName = (typeof ASYNC_SERVICES)[number];
type Method = (...args: unknown[]) => Promise<unknown>;

/** Selects the calls of one step to which `fault` applies. */
export function createFaultTrigger(fault: Fault | null) {
  let callCount = 0;
  let failedService: ServiceName | null = null;
  return {
    hasFired: () => failedService !== null,
    selectMode(serviceName: ServiceName): Fault["mode"] | null {
      if (!fault || (fault.scope !== "any" && fault.scope !== serviceName)) return null;
      if (fault.mode === "failService" && failedService === serviceName) return fault.mode;
      if (callCount++ !== fault.callIndex) return null;
      failedService = serviceName;
      return fault.mode;
    },
  };
}

export type FaultTrigger = ReturnType<typeof createFaultTrigger>;

interface ProcessHooks {
  getTrigger(): FaultTrigger;
  /** Called after a call has taken effect on the device. */
  onEffect(callName: string): void;
  onKill(): void;
}

/** Wraps the services for one process. After a kill, no call takes effect or settles. */
export function injectFaults(services: StoreServices, hooks: ProcessHooks): StoreServices {
  let isKilled = false;

  function kill(): Promise<never> {
    if (!isKilled) hooks.onKill();
    isKilled = true;
    return new Promise(() => undefined);
  }

  function wrapMethod(serviceName: ServiceName, methodName: string, method: Method): Method {
    const callName = `${serviceName}.${methodName}`;
    const isStorage = serviceName === "storage";
    return async (...args) => {
      const mode = isKilled ? "killBefore" : hooks.getTrigger().selectMode(serviceName);
      if (mode === "killBefore") return kill();
      if (mode === null || mode === "killAfter" || (mode === "failAfter" && !isStorage)) {
        const result = await method(...args);
        hooks.onEffect(callName);
        if (mode === "killAfter" || isKilled) return kill();
        if (mode === null) return result;
      }
      throw new ServiceError(
        isStorage ? "storageFailed" : "unknown",
        `Injected failure of ${callName}.`,
      );
    };
  }

  const wrappedServices = ASYNC_SERVICES.map((serviceName) => {
    const service: Record<string, unknown> = { ...services[serviceName] };
    for (const [methodName, method] of Object.entries(service)) {
      service[methodName] = wrapMethod(serviceName, methodName, method as Method);
    }
    return [serviceName, service];
  });
  return { ...services, ...Object.fromEntries(wrappedServices) };
}
