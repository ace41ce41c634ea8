import { test as base, expect } from "@playwright/test";

export { expect };

/** Playwright's `test`, extended to fail on a console error, an uncaught error or a request to another origin. */
export const test = base.extend({
  errors: [
    async ({ context, baseURL }, runTest) => {
      const errors = [];
      context.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      context.on("weberror", (event) => errors.push(String(event.error())));
      await context.route(
        (url) => url.protocol.startsWith("http") && url.origin !== baseURL,
        (route) => {
          errors.push(`External request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
