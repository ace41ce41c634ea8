import type { EvenProfile } from "./even-profile";
import type { Slope } from "./figures";

// A hair under the stated figures, so that rounding cannot turn away a climb that just meets them.
const LEAST_LENGTH_M = 499.999;
const LEAST_GRADE_PCT = 2.999;

// A dip or a level stretch is part of a climb if it is short and shallow, and the lesser part beside it makes up for it.
const BREAK_M = { always: 500, most: 2000, shareOfClimb: 0.3 };
const DEEPEST_DIP_M = 50;
const LEAST_GRADE_ACROSS_BREAK_PCT = 1.5;

/** Each category starts above a score, which is the length in metres times the grade in percent. */
const CATEGORIES = [
  ["HC", 80_000],
  ["1", 64_000],
  ["2", 32_000],
  ["3", 16_000],
  ["4", 8000],
] as const;

export interface Climb extends Slope {
  gainM: number;
  category: (typeof CATEGORIES)[number][0] | null;
}

interface Run {
  from: number;
  to: number;
}

export function findClimbs({ stepM, heights }: EvenProfile): Climb[] {
  const metres = (from: number, to: number): number => (to - from) * stepM;
  const grade = (from: number, to: number): number => ((heights[to] - heights[from]) / metres(from, to)) * 100;

  function belongTogether(lower: Run, upper: Run): boolean {
    const climbingM = metres(lower.from, lower.to) + metres(upper.from, upper.to);
    return (
      metres(lower.to, upper.from) <=
        Math.max(BREAK_M.always, Math.min(BREAK_M.most, climbingM * BREAK_M.shareOfClimb)) &&
      heights[lower.to] - heights[upper.from] <= DEEPEST_DIP_M &&
      Math.min(grade(lower.from, upper.from), grade(lower.to, upper.to)) >= LEAST_GRADE_ACROSS_BREAK_PCT &&
      grade(lower.from, upper.to) >= LEAST_GRADE_PCT
    );
  }

  const runs: Run[] = [];
  for (let i = 0; i < heights.length - 1; i++) {
    const from = i;
    while (i < heights.length - 1 && grade(i, i + 1) >= LEAST_GRADE_PCT) i++;
    if (i === from) continue;
    const run = { from, to: i };
    while (runs.length > 0 && belongTogether(runs[runs.length - 1], run)) run.from = runs.splice(-1)[0].from;
    runs.push(run);
  }

  return runs
    .filter(({ from, to }) => metres(from, to) >= LEAST_LENGTH_M)
    .map(({ from, to }) => {
      const score = Math.round(metres(from, to) * grade(from, to));
      const category = CATEGORIES.find(([, above]) => score > above)?.[0] ?? null;
      return {
        fromM: from * stepM,
        toM: to * stepM,
        gainM: heights[to] - heights[from],
        gradePct: grade(from, to),
        category,
      };
    });
}
