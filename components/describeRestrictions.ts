import { TOKEN_KIND_NOUNS } from "@/constants/labels";
import {
  countItems,
  findPlanRefusal,
  FREE_APP_LIMIT,
  listItemsOfKind,
} from "@/domain/restrictions";
import type { Plan } from "@/types/entitlement";
import { TOKEN_KINDS, type RestrictionSet } from "@/types/restrictionSet";
import { formatCount } from "@/utils/formatting";

/** Returns "2 of 2 apps" within the Free limit, and "5 apps · 1 category" otherwise. */
export function describeRestrictions(restrictions: RestrictionSet, plan: Plan): string {
  if (countItems(restrictions) === 0) return "Nothing locked yet";
  if (!restrictions.isActive) return "Inactive · nothing is locked";
  if (plan === "free" && !findPlanRefusal(restrictions, plan)) {
    return `${restrictions.appTokens.length} of ${FREE_APP_LIMIT} apps`;
  }
  return TOKEN_KINDS.flatMap((kind) => {
    const count = listItemsOfKind(restrictions, kind).length;
    const { singular, plural } = TOKEN_KIND_NOUNS[kind];
    return count > 0 ? formatCount(count, singular, plural) : [];
  }).join(" · ");
}
