// Renders the app icons and splash images from MARK into src/assets.
import { chromium } from "@playwright/test";
import { MARK } from "@/constants/mark";
import { chromiumOptions } from "../dev/chromium";

const IMAGE_SIZE_PX = 1024;
const TEAL = "#0F5160";
const ORANGE = "#FF9142";

interface ImageSpec {
  foreground: string;
  background: string;
  /** The mark's width as a fraction of the image's. */
  scale: number;
}

const IMAGES: Record<string, ImageSpec> = {
  icon: { foreground: "#FFFFFF", background: TEAL, scale: 0.92 },
  "icon-dark": { foreground: ORANGE, background: "#0D0F10", scale: 0.92 },
  // Android masks everything outside the central 66 of 108 dp.
  "adaptive-icon": { foreground: "#FFFFFF", background: "transparent", scale: 0.62 },
  splash: { foreground: TEAL, background: "transparent", scale: 1 },
  "splash-dark": { foreground: ORANGE, background: "transparent", scale: 1 },
};

function buildHtml({ foreground, background, scale }: ImageSpec): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${IMAGE_SIZE_PX * scale}" viewBox="0 0 ${MARK.size} ${MARK.size}">
      <path d="${MARK.contours}" fill="none" stroke="${foreground}" stroke-width="${MARK.stroke}"/>
      <circle cx="${MARK.dot.cx}" cy="${MARK.dot.cy}" r="${MARK.dot.r}" fill="${foreground}"/>
    </svg>
  </body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [name, spec] of Object.entries(IMAGES)) {
    await page.setContent(buildHtml(spec));
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: spec.background === "transparent" });
  }
  await browser.close();
}

void main();
