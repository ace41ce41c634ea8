import type { LaunchOptions } from "@playwright/test";
import { sync as findOnPath } from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** How the browser tests, benchmarks and picture scripts start Chromium. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => findOnPath(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.");
  return {
    executablePath,
    // The last flag lets the map draw on a machine with no graphics card.
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      "--enable-unsafe-swiftshader",
    ],
  };
}
