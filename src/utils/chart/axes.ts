/** Less than this would blow a flat route up into mountains. */
const LEAST_HEIGHT_SPAN_M = 100;

export interface Ticks {
  values: number[];
  decimals: number;
}

/** The smallest step of 1, 2 or 5 times a power of ten that cuts a span into at most `count` parts. */
function roundStep(span: number, count: number): number {
  const power = 10 ** Math.floor(Math.log10(span / count));
  return power * ([1, 2, 5].find((factor) => power * factor * count >= span) ?? 10);
}

function multiples(first: number, last: number, step: number): Ticks {
  const values = Array.from({ length: last - first + 1 }, (_, i) => (first + i) * step);
  return { values, decimals: Math.max(0, -Math.floor(Math.log10(step))) };
}

/** Round values between two others. */
export function ticksWithin(from: number, to: number, count: number, leastStep: number): Ticks {
  const step = Math.max(leastStep, roundStep(to - from, count));
  return multiples(Math.ceil(from / step - 1e-6), Math.floor(to / step + 1e-6), step);
}

/** Round heights that enclose the lowest and the highest. */
export function heightTicks(lowestM: number, highestM: number): number[] {
  const spareM = Math.max(0, LEAST_HEIGHT_SPAN_M - (highestM - lowestM));
  const bottom = lowestM >= 0 ? Math.max(0, lowestM - spareM / 2) : lowestM - spareM / 2;
  const top = Math.max(highestM, bottom + LEAST_HEIGHT_SPAN_M);
  const step = roundStep(top - bottom, 4);
  return multiples(Math.floor(bottom / step), Math.ceil(top / step), step).values;
}
