import assert from "node:assert/strict";
import { setImmediate } from "node:timers";

import { ServiceError } from "@/services/serviceError";
import { openStore, type Store } from "@/store/openStore";
import type { Device } from "@/test/fakes/device";

import { applyEvent } from "./applyEvent";
import { createFaultTrigger, injectFaults } from "./faultInjection";
import { checkLedgerInvariants } from "./ledgerInvariants";
import { createModel } from "./model";
import { performAction } from "./performAction";
import { checkShieldInvariants } from "./shieldInvariants";
import type { Step } from "./steps";
import { readStoredHistory } from "./storedHistory";

type ActionsStep = Extract<Step, { type: "actions" }>;

/** Every sequence ends with a relaunch without faults, which must recover from anything. */
const FINAL_STEPS: Step[] = [
  { type: "event", event: { type: "terminate" } },
  { type: "actions", actions: [], fault: null, isColdStart: false },
];

/** Screens handle a `ServiceError`. Any other rejection is a defect. */
function ignoreServiceError(error: unknown): void {
  if (!(error instanceof ServiceError)) throw error;
}

/** Runs `steps` on `device`, checks the invariants after each, and returns the labels reached. */
export async function runSequence(device: Device, steps: Step[]): Promise<Set<string>> {
  const model = createModel();
  let store: Store | null = null;
  let history = readStoredHistory(device, null);
  let trigger = createFaultTrigger(null);
  let endStep = (): void => undefined;

  function recordLift(): void {
    const { activeUnlock } = readStoredHistory(device, history).document;
    assert.ok(activeUnlock, "The shield was lifted before the charge was stored.");
    const flags = { wasClockShifted: false, wasClockSetBack: false, wasRebooted: false };
    model.latestUnlock = { openMs: 0, ...flags };
    model.unlocks.set(activeUnlock.id, model.latestUnlock);
  }

  async function launchApp(isColdStart: boolean): Promise<void> {
    device.state.screenTime.isColdStarting = isColdStart;
    const services = injectFaults(device.services, {
      getTrigger: () => trigger,
      onEffect(callName) {
        if (callName === "screenTime.clearShield") recordLift();
      },
      onKill() {
        store = null;
        model.labels.add("kill");
        // The step ends once the killed process's pending continuations have run.
        setImmediate(endStep);
      },
    });
    const result = await openStore(services);
    if (result.status === "storageFailed" && trigger.hasFired()) return;
    if (result.status !== "ready") assert.fail(`openStore returned "${result.status}".`);
    store = result.store;
    const launchedStore = store;
    await performAction(launchedStore, model, { type: "foreground" });
    const isTestLeft = model.isSynced && launchedStore.getState().document.activeTest !== null;
    assert.ok(!isTestLeft, "The launch did not credit the interrupted test.");
  }

  async function performActions({ actions, isColdStart }: ActionsStep): Promise<void> {
    if (!store) await launchApp(isColdStart);
    const runningStore = store;
    if (!runningStore) return;
    await Promise.all(
      actions.map((action) => performAction(runningStore, model, action).catch(ignoreServiceError)),
    );
  }

  async function runStep(step: Step): Promise<void> {
    if (device.state.screenTime.isColdStarting) model.isSynced = false;
    device.state.screenTime.isColdStarting = false;
    model.isResetRequested = false;
    if (step.type === "event") {
      if (applyEvent(device, model, step.event)) store = null;
      return;
    }
    trigger = createFaultTrigger(step.fault);
    await new Promise<void>((resolve, reject) => {
      endStep = resolve;
      performActions(step).then(resolve, reject);
    });
    if (trigger.hasFired()) model.isSynced = false;
  }

  function checkInvariants(): void {
    const previous = history;
    history = readStoredHistory(device, previous);
    checkLedgerInvariants(history, previous, model);
    if (model.isSynced) checkShieldInvariants(device, history.document, model);
    if (store) {
      const isStored = JSON.stringify(store.getState().document) === history.documentText;
      assert.ok(isStored, "The store shows a document that is not the stored one.");
    }

    const [before, after] = [previous.document, history.document];
    if (after.archive.pageCount > before.archive.pageCount) model.labels.add("archive page");
    if (after.archive.id === before.archive.id) return;
    if (before.archive.pageCount > 0) model.labels.add("reset with archive pages");
    if (before.activeUnlock) model.labels.add("reset during an unlock");
  }

  try {
    checkInvariants();
    for (const step of [...steps, ...FINAL_STEPS]) {
      await runStep(step);
      checkInvariants();
    }
  } finally {
    device.services.screenTime.stopMonitor();
  }
  assert.ok(model.isSynced, "A launch without faults did not sync.");
  assert.equal(history.document.pendingDeletions.length, 0, "A reset was left unfinished.");
  return model.labels;
}
