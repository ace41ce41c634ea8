import { test as base, expect } from "@playwright/test";

export { expect };

/** Playwright's test, failing on any console error, uncaught error or request that leaves the app's own address. */
export const test = base.extend({
  faults: [
    async ({ context, baseURL }, run) => {
      const faults = [];
      context.on("console", (message) => message.type() === "error" && faults.push(message.text()));
      context.on("weberror", (event) => faults.push(String(event.error())));
      await context.route(
        (url) => url.protocol.startsWith("http") && url.origin !== baseURL,
        (route) => {
          faults.push(`Outside request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });
export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Text on the screen in front: tabs that were visited stay in the page, hidden. */
export const text = (scope, content) => scope.getByText(content, { exact: true }).filter({ visible: true });
