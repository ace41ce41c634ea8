import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/chromium";

const port = Number(process.env.TEST_PORT ?? 8090);

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  webServer: { command: `sirv dev/dist --quiet --port ${port}`, port },
});
