import type { Plan } from "@/types/entitlement";
import {
  TOKEN_KINDS,
  type RestrictedItem,
  type RestrictionSet,
  type TokenKind,
  type TokenSelection,
} from "@/types/restrictionSet";

export const FREE_APP_LIMIT = 2;
/** iOS shields nothing once one kind of token exceeds this. */
export const SYSTEM_TOKEN_LIMIT = 50;

export const EMPTY_SELECTION: TokenSelection = {
  appTokens: [],
  categoryTokens: [],
  webDomainTokens: [],
};

export type SelectionRefusal = "systemLimit" | "freeAppLimit" | "freeKindLimit";

export function listItemsOfKind(selection: TokenSelection, kind: TokenKind): RestrictedItem[] {
  return selection[`${kind}Tokens`].map((token) => ({ kind, token }));
}

export function listItems(selection: TokenSelection): RestrictedItem[] {
  return TOKEN_KINDS.flatMap((kind) => listItemsOfKind(selection, kind));
}

export function countItems(selection: TokenSelection): number {
  return listItems(selection).length;
}

export function hasItem(selection: TokenSelection, item: RestrictedItem): boolean {
  return selection[`${item.kind}Tokens`].includes(item.token);
}

export function removeItem(selection: TokenSelection, item: RestrictedItem): TokenSelection {
  const key = `${item.kind}Tokens` as const;
  return { ...selection, [key]: selection[key].filter((token) => token !== item.token) };
}

export function addItem(selection: TokenSelection, item: RestrictedItem): TokenSelection {
  const key = `${item.kind}Tokens` as const;
  return { ...selection, [key]: [...selection[key], item.token] };
}

/** Returns the items of `selection` that `other` lacks. */
export function subtractItems(selection: TokenSelection, other: TokenSelection): RestrictedItem[] {
  return listItems(selection).filter((item) => !hasItem(other, item));
}

/** Returns the tokens that are shielded: none once a revocation has invalidated them. */
export function getActiveSelection(restrictions: RestrictionSet): TokenSelection {
  const { appTokens, categoryTokens, webDomainTokens, isActive } = restrictions;
  return isActive ? { appTokens, categoryTokens, webDomainTokens } : EMPTY_SELECTION;
}

export function findPlanRefusal(selection: TokenSelection, plan: Plan): SelectionRefusal | null {
  if (plan === "plus") return null;
  if (selection.categoryTokens.length + selection.webDomainTokens.length > 0)
    return "freeKindLimit";
  return selection.appTokens.length > FREE_APP_LIMIT ? "freeAppLimit" : null;
}

/**
 * Returns why `draft` cannot replace `saved`, or null if it can. A draft that only removes items
 * is accepted on any plan, so that a downgraded set can be trimmed in steps.
 */
export function findSaveRefusal(
  draft: TokenSelection,
  saved: TokenSelection,
  plan: Plan,
): SelectionRefusal | null {
  if (subtractItems(draft, saved).length === 0) return null;
  const exceedsSystemLimit = TOKEN_KINDS.some(
    (kind) => listItemsOfKind(draft, kind).length > SYSTEM_TOKEN_LIMIT,
  );
  return exceedsSystemLimit ? "systemLimit" : findPlanRefusal(draft, plan);
}
