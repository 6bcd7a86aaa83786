// Draws the PNG files in assets/images. Run it with `npx tsx scripts/drawImages.ts`.
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const HERO_COLOR = "#065F46";
const TICK_COLOR = "#6EE7B7";
const TICK_COUNT = 60;
const LIT_TICK_COUNT = 40;

// Shapes are centered on the origin, in the units of the 1024-point app icon.

function drawDial(): string {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const opacity = index < LIT_TICK_COUNT ? 1 : 0.25;
    return `<line y1="-396" y2="-340" transform="rotate(${(index * 360) / TICK_COUNT})"
      stroke="${TICK_COLOR}" stroke-opacity="${opacity}" stroke-width="19" stroke-linecap="round"/>`;
  }).join("");
}

function drawPadlock(state: "open" | "closed"): string {
  const shackle =
    state === "open"
      ? "M -82 -20 V -130 A 82 82 0 0 1 82 -130 V -116"
      : "M -82 -20 V -105 A 82 82 0 0 1 82 -105 V -20";
  return `<path d="${shackle}" fill="none" stroke="white" stroke-width="40" stroke-linecap="round"/>
    <rect x="-150" y="-45" width="300" height="245" rx="52" fill="white"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${HERO_COLOR}"/>`;
}

const IMAGES = [
  {
    name: "icon.png",
    sizePx: 1024,
    viewBoxSize: 1024,
    shapes: drawBackground(0) + drawDial() + drawPadlock("open"),
  },
  // The shield supplies the hero background.
  {
    name: "shield-icon.png",
    sizePx: 300,
    viewBoxSize: 820,
    shapes: drawDial() + drawPadlock("closed"),
  },
  {
    name: "launch.png",
    sizePx: 360,
    viewBoxSize: 1024,
    shapes: drawBackground(230) + drawDial() + drawPadlock("open"),
  },
];

async function drawImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, viewBoxSize, shapes } of IMAGES) {
    const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(" ");
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${viewBox}">${shapes}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name), omitBackground: true });
  }
  await browser.close();
}

void drawImages();
