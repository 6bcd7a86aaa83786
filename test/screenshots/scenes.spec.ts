import path from "node:path";

import {
  LARGE_PHONE,
  scaleText,
  setColorScheme,
  setPhoneSize,
  SMALL_PHONE,
} from "../support/browserDisplay";
import { test } from "../support/browserFixtures";
import { SCENES } from "../support/scenes";
import { openScene } from "../support/scenes/scene";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");

/** Scaled text cannot be restored, so that variant is last. */
const VARIANTS = [
  { name: "light-393x852", colorScheme: "light", phone: LARGE_PHONE },
  { name: "dark-393x852", colorScheme: "dark", phone: LARGE_PHONE },
  { name: "dark-320x568", colorScheme: "dark", phone: SMALL_PHONE },
  { name: "light-320x568", colorScheme: "light", phone: SMALL_PHONE },
  { name: "light-393x852-text-2x", colorScheme: "light", phone: LARGE_PHONE, textScale: 2 },
] as const;

for (const scene of SCENES) {
  test(scene.name, async ({ app, page }) => {
    await openScene(app, scene);
    await page.addStyleTag({ content: ".status-bar button { visibility: hidden; }" });
    for (const { name, colorScheme, phone, textScale } of VARIANTS) {
      await setColorScheme(app, colorScheme);
      if (textScale) await scaleText(app, textScale);
      await setPhoneSize(app, scene, phone);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`),
        animations: "disabled",
      });
    }
  });
}
