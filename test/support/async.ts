import { setImmediate } from "node:timers/promises";

/** Resolves after every promise chain that needs no timer or I/O has settled. */
export const flushPromises = () => setImmediate();

export async function waitUntil(predicate, timeoutMs = 50_000) {
  const deadline = Date.now() + timeoutMs;
  while (!predicate()) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${predicate}`);
    await flushPromises();
  }
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}
