import { useState } from "react";
import { Image } from "react-native";

import { INSTALLED_ITEMS, type InstalledItem } from "@/test/fakes/installedApps";
import { formatCount } from "@/utils/formatting";

import { AppIcon } from "./AppIcon";
import { device, useDeviceValue } from "./device";

function UnlatchIcon({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require("@/assets/images/icon.png")}
      style={{ width: size, height: size, borderRadius: size / 4.5 }}
    />
  );
}

function requestEarn(): void {
  device.state.screenTime.hasEarnRequest = true;
}

interface OpenAppProps {
  item: InstalledItem;
  onClose(): void;
  onOpenUnlatch(): void;
}

function OpenApp({ item, onClose, onOpenUnlatch }: OpenAppProps) {
  const [isShielded] = useDeviceValue(() =>
    device.services.screenTime.isShielded(item, item.categoryToken),
  );
  const [balance] = useDeviceValue(() => device.state.screenTime.shieldBalance);

  const earnMinutes = () => {
    requestEarn();
    onOpenUnlatch();
  };

  if (!isShielded) {
    return (
      <div className="system-layer full-screen" style={{ background: item.color }}>
        <main>
          <AppIcon item={item} />
          <h1>{item.name} is open</h1>
        </main>
        <button onClick={onClose}>Go to the home screen</button>
      </div>
    );
  }
  return (
    <div className="system-layer full-screen shield">
      <main>
        <UnlatchIcon size={88} />
        <h1>You have {formatCount(balance, "minute")}</h1>
        <p>
          {item.name} is locked.{" "}
          {balance > 0
            ? "Spend minutes in Unlatch to open it, or earn more."
            : "Answer a few questions in Unlatch to open it."}
        </p>
      </main>
      <button className="filled" onClick={earnMinutes}>
        Earn minutes
      </button>
      <button onClick={onClose}>Not now</button>
    </div>
  );
}

/** Stands in for the iPhone's home screen. Each app opens, or shows the shield. */
export function StandInHomeScreen({ onOpenUnlatch }: { onOpenUnlatch(): void }) {
  const [openItem, setOpenItem] = useState<InstalledItem | null>(null);
  if (openItem)
    return (
      <OpenApp item={openItem} onClose={() => setOpenItem(null)} onOpenUnlatch={onOpenUnlatch} />
    );
  return (
    <div className="system-layer home-screen">
      {INSTALLED_ITEMS.filter((item) => item.kind !== "category").map((item) => (
        <button key={item.token} onClick={() => setOpenItem(item)}>
          <AppIcon item={item} />
          {item.name}
        </button>
      ))}
      <button onClick={onOpenUnlatch}>
        <UnlatchIcon size={60} />
        Unlatch
      </button>
    </div>
  );
}
