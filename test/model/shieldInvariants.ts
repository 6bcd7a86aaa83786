import assert from "node:assert/strict";

import { listItems } from "@/domain/restrictions";
import { MINUTE_MS } from "@/domain/time";
import type { Device } from "@/test/fakes/device";
import type { StoredDocument } from "@/types/storedDocument";

import { isElapsedTimeKnown, type Model } from "./model";

/** Checks that the system agrees with `document`. These invariants hold once the app has synced. */
export function checkShieldInvariants(device: Device, document: StoredDocument, model: Model) {
  const { activeUnlock, restrictions, balance } = document;
  const { openTarget, authorization, shieldBalance, isColdStarting } = device.state.screenTime;
  assert.deepEqual(
    openTarget && { ...openTarget },
    activeUnlock && { ...activeUnlock.target },
    "The open target is not that of the paid unlock.",
  );
  assert.equal(shieldBalance, balance, "The shield shows another balance.");

  if (activeUnlock) {
    const unlock = model.unlocks.get(activeUnlock.id);
    assert.ok(unlock, `${activeUnlock.id} is active and was never lifted.`);
    const isPaid = unlock.openMs < activeUnlock.minutesSpent * MINUTE_MS;
    assert.ok(isPaid || !isElapsedTimeKnown(unlock), `${activeUnlock.id} is open past its end.`);
  }

  const items = restrictions.isActive ? listItems(restrictions) : [];
  if (authorization !== "approved") {
    const isRevocationRecorded = !activeUnlock && items.length === 0;
    assert.ok(isRevocationRecorded || isColdStarting, "A revocation was not recorded.");
    return;
  }
  const shieldedItems = listItems(device.state.screenTime.selection);
  assert.deepEqual(shieldedItems, items, "The system's selection is not the saved one.");
  for (const item of items) {
    const isOpen = openTarget?.kind === "all" || openTarget?.token === item.token;
    assert.equal(device.services.screenTime.isShielded(item), !isOpen, `Shield of ${item.token}`);
  }
}
