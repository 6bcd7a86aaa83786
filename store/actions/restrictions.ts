import { findSaveRefusal, getActiveSelection, type SelectionRefusal } from "@/domain/restrictions";
import { formatIsoTime } from "@/domain/time";
import { ServiceError } from "@/services/serviceError";
import type { TokenSelection } from "@/types/restrictionSet";

import { commitDocument } from "../persistence/documentStorage";
import type { StoreContext } from "../storeContext";
import { updatePlan } from "./entitlement";
import { recordRevocation, syncShield } from "./syncShield";

/** Shows the system prompt, outside the queue since the user can leave it open. */
export async function requestAuthorization(context: StoreContext): Promise<boolean> {
  // A new grant must not make the tokens of the revoked one look valid.
  await context.enqueue(() => recordRevocation(context));
  const isApproved = (await context.services.screenTime.requestAuthorization()) === "approved";
  if (isApproved) context.launch.wasRejectedAsUnauthorized = false;
  await context.enqueue(() => syncShield(context));
  return isApproved;
}

/** Saves and shields `draft`. A refusal leaves the saved set as it is. */
export async function saveRestrictions(
  context: StoreContext,
  draft: TokenSelection,
): Promise<"saved" | SelectionRefusal> {
  const { document, authorization } = context.getState();
  if (authorization === "denied") {
    throw new ServiceError("unauthorized", "saveRestrictions requires Screen Time authorization.");
  }
  const { wallMs } = context.services.clock.read();
  const plan = updatePlan(context);
  const refusal = findSaveRefusal(draft, getActiveSelection(document.restrictions), plan);
  if (refusal) return refusal;

  const restrictions = { ...draft, isActive: true, updatedAt: formatIsoTime(wallMs) };
  await commitDocument(context, { ...document, restrictions });
  await syncShield(context);
  return "saved";
}
