import type { InstalledItem } from "@/test/fakes/installedApps";

export function AppIcon({ item }: { item: InstalledItem }) {
  return (
    <span aria-hidden className="app-icon" style={{ background: item.color }}>
      {item.glyph}
    </span>
  );
}
