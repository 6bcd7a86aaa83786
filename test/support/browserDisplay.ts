import { FONTS, MAX_FONT_SCALES, TYPOGRAPHY } from "@/constants/theme";

import { APP_SELECTOR, type AppDriver } from "./browserDriver";
import type { Scene } from "./scenes/scene";

/** `keyboardHeight` is without the prediction bar, and without the bottom inset that it covers. */
export const LARGE_PHONE = { width: 393, height: 852, keyboardHeight: 291 - 34 };
export const SMALL_PHONE = { width: 320, height: 568, keyboardHeight: 216 };

const MAX_DIAL_FONT_SCALE = 1.3;

export async function setColorScheme(app: AppDriver, colorScheme: "light" | "dark") {
  await app.page.emulateMedia({ colorScheme });
  await app.waitForLayout();
}

/** Resizes the viewport to `phone`, and undoes the scrolling that the resize itself causes. */
export async function setPhoneSize(app: AppDriver, scene: Scene, phone: typeof LARGE_PHONE) {
  const { width, height, keyboardHeight } = phone;
  await app.page.setViewportSize({ width, height });
  await app.waitForLayout();
  await app.page.evaluate((isScrolledToEnd) => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (element) => element.checkVisibility() && getComputedStyle(element).overflowY === "auto",
    );
    scrollViews.forEach((element) => (element.scrollTop = 0));
    if (isScrolledToEnd) scrollViews[0].scrollTop = scrollViews[0].scrollHeight;
  }, scene.isScrolledToEnd);
  await scene.getScrollTarget?.(app).evaluate((element) => element.scrollIntoView());
  if (scene.hasKeyboard) await app.page.setViewportSize({ width, height: height - keyboardHeight });
  await app.waitForLayout();
}

/** Emulates Dynamic Type: multiplies each font size and line height by `scale`, up to the app's limits. */
export async function scaleText(app: AppDriver, scale: number) {
  const limitsByFontSize = Object.fromEntries(
    Object.entries(MAX_FONT_SCALES).map(([variant, max]) => [TYPOGRAPHY[variant].fontSize, max]),
  );
  await app.page.evaluate((fontScale) => (window.device.state.fontScale = fontScale), scale);
  await app.page.locator(`[data-font-scale="${scale}"]`).waitFor({ state: "attached" });
  await app.page.locator(APP_SELECTOR).evaluateAll(
    (roots, { scale, limitsByFontSize, iconFont, dialLimit }) => {
      function getLimit(element, { fontFamily, fontSize }) {
        const parent = element.parentElement;
        const isInTile = parent.ariaHidden === "true" && parent.style.width !== "";
        if (fontFamily.includes(iconFont) || isInTile || element.closest("[role=tablist]"))
          return 1;
        const containerLimit = element.closest("[role=img]") ? dialLimit : Infinity;
        return Math.min(containerLimit, limitsByFontSize[parseFloat(fontSize)] ?? Infinity);
      }

      // Nested text inherits its size, so it is scaled only if it sets its own.
      const elements = roots.flatMap((root) => [
        ...root.querySelectorAll<HTMLElement>(
          "[dir=auto], span[style*=font-size], input, textarea",
        ),
      ]);
      for (const element of elements) {
        const style = getComputedStyle(element);
        const { fontSize, lineHeight } = style;
        const factor = Math.min(scale, getLimit(element, style));
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        if (lineHeight !== "normal" && element.tagName !== "SPAN")
          element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    },
    { scale, limitsByFontSize, iconFont: FONTS.icons, dialLimit: MAX_DIAL_FONT_SCALE },
  );
}
