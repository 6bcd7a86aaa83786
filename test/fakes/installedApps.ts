import type { RestrictedItem } from "@/types/restrictionSet";

export interface InstalledItem extends RestrictedItem {
  name: string;
  color: string;
  /** An Ionicons character. */
  glyph: string;
  categoryToken?: string;
}

/** What the stand-in picker offers. */
export const INSTALLED_ITEMS: InstalledItem[] = [
  {
    kind: "app",
    token: "clips",
    name: "Clips",
    color: "#E11D48",
    glyph: "\uf4c6",
    categoryToken: "entertainment",
  },
  {
    kind: "app",
    token: "chatter",
    name: "Chatter",
    color: "#2563EB",
    glyph: "\uf217",
    categoryToken: "social",
  },
  {
    kind: "app",
    token: "snapshots",
    name: "Snapshots",
    color: "#9333EA",
    glyph: "\uf1db",
    categoryToken: "social",
  },
  {
    kind: "app",
    token: "arcade",
    name: "Arcade",
    color: "#C2410C",
    glyph: "\uf334",
    categoryToken: "entertainment",
  },
  {
    kind: "app",
    token: "beats",
    name: "Beats",
    color: "#0F766E",
    glyph: "\uf469",
    categoryToken: "entertainment",
  },
  { kind: "app", token: "headlines", name: "Headlines", color: "#475569", glyph: "\uf472" },
  { kind: "category", token: "social", name: "Social", color: "#DB2777", glyph: "\uf49f" },
  {
    kind: "category",
    token: "entertainment",
    name: "Entertainment",
    color: "#7C3AED",
    glyph: "\uf2fe",
  },
  { kind: "webDomain", token: "forum", name: "forum.example", color: "#0369A1", glyph: "\uf34f" },
];

/** Any other token is shown under its own text, so a test can use as many as it needs. */
export function describeItem(item: RestrictedItem): InstalledItem {
  const installed = INSTALLED_ITEMS.find(({ token }) => token === item.token);
  return installed ?? { ...item, name: item.token, color: "#475569", glyph: "\uf34f" };
}
