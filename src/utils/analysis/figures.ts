import type { Stretch } from "@/data/route";
import type { EvenProfile } from "./even-profile";

const STRETCH_M = 100;
/** Less than this shows as 0.0%. */
const LEVEL_PCT = 0.05;

// DIN 33466, in metres an hour.
const PACE = { level: 4000, up: 300, down: 500 };

export interface Slope extends Stretch {
  gradePct: number;
}

export interface Effort {
  distanceM: number;
  ascentM: number;
  descentM: number;
}

/** What lies between a distance from the start and the end. */
export function effortFrom({ stepM, heights, turns }: EvenProfile, fromM = 0): Effort {
  const here = Math.round(fromM / stepM);
  const effort = { distanceM: Math.max(0, (heights.length - 1) * stepM - fromM), ascentM: 0, descentM: 0 };
  for (let i = 1; i < turns.length; i++) {
    if (turns[i] <= here) continue;
    const riseM = heights[turns[i]] - heights[Math.max(here, turns[i - 1])];
    effort[riseM > 0 ? "ascentM" : "descentM"] += Math.abs(riseM);
  }
  return effort;
}

/** Uphill for a direction of 1, downhill for -1. Null if no 100 m go that way, or the steps are too long to tell. */
export function steepest100m({ stepM, heights }: EvenProfile, direction: 1 | -1): Slope | null {
  if (stepM > STRETCH_M) return null;
  const steps = Math.round(STRETCH_M / stepM);
  let [start, mostM] = [0, 0];
  for (let i = 0; i + steps < heights.length; i++) {
    const riseM = (heights[i + steps] - heights[i]) * direction;
    if (riseM > mostM) [start, mostM] = [i, riseM];
  }
  const percent = (mostM / (steps * stepM)) * 100;
  return percent < LEVEL_PCT
    ? null
    : { fromM: start * stepM, toM: (start + steps) * stepM, gradePct: percent * direction };
}

export function walkingHours({ distanceM, ascentM, descentM }: Effort): number {
  const level = distanceM / PACE.level;
  const vertical = ascentM / PACE.up + descentM / PACE.down;
  return Math.max(level, vertical) + Math.min(level, vertical) / 2;
}
