import { wait } from "./wait";

/** A long job that pauses now and then, saying how far it has come from 0 to 1. */
export type Work<Result> = Generator<number, Result>;

const SLICE_MS = 30;

export function finishNow<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Does the work in slices, between which the screen can draw and answer. Null if it was aborted. */
export async function finishInSlices<Result>(
  work: Work<Result>,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Result | null> {
  while (!signal.aborted) {
    const until = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < until) step = work.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await wait(0);
  }
  return null;
}

/** Runs one job as the part of a larger one that lies between two shares. */
export function* asPart<Result>(work: Work<Result>, from: number, to: number): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) yield from + (to - from) * step.value;
  return step.value;
}
