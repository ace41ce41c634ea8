import type { HeightLine } from "@/data/route";
import { lengthOf } from "../route/along";

const FINEST_STEP_M = 10;
const MOST_STEPS = 50_000;

// No path climbs this far this steeply. An altimeter does, when it corrects itself.
const JUMP_M = 8;
const JUMP_GRADE = 1;
/** A jump must also exceed this multiple of the 90th-percentile step. In a coarse recording, large steps are real. */
const JUMP_OUTLIER_FACTOR = 10;
const MAX_QUANTILE_SAMPLES = 1000;

// The noisier a recording, the wider it is smoothed and the larger a swing must be to count.
const NOISE_WINDOW_M = 100;
const SMOOTHING_M = { perMetreOfNoise: 220, least: 45, most: 220 };
const SWING_M = { perMetreOfNoise: 11, least: 1, most: 11 };

/** A route's heights at equal steps, free of jumps and jitter. They are true to each other, not to sea level. */
export interface EvenProfile {
  stepM: number;
  heights: Float64Array;
  /** The steps at which the way turns from rising to falling or back, from its first rise or fall to its last. */
  turns: number[];
}

/** Estimates a quantile of `getValue(0)` to `getValue(count - 1)` from an evenly spaced sample. */
function estimateQuantile(count: number, getValue: (index: number) => number, quantile: number): number {
  const stride = Math.ceil(count / MAX_QUANTILE_SAMPLES);
  const sample = new Float64Array(Math.ceil(count / stride)).map((_, index) => getValue(index * stride));
  return sample.sort()[Math.floor((sample.length - 1) * quantile)];
}

/** The known heights, shifted so that neither a jump between segments nor one of the altimeter leaves a step. */
function removeJumps(
  { distanceM, elevationM, gap }: HeightLine,
  recorded: boolean,
): { atM: number[]; heights: number[] } {
  const atM: number[] = [];
  const rises: number[] = [];
  let last = NaN;
  for (let i = 0; i < distanceM.length; i++) {
    if (gap[i]) last = NaN;
    if (Number.isNaN(elevationM[i])) continue;
    atM.push(distanceM[i]);
    rises.push(elevationM[i] - last || 0);
    last = elevationM[i];
  }

  // A correction can be spread over several points, so a whole run of sheer steps is weighed.
  const sheer = (i: number): number =>
    Math.abs(rises[i]) > (atM[i] - atM[i - 1]) * JUMP_GRADE ? Math.sign(rises[i]) : 0;
  const typicalStepM = estimateQuantile(rises.length, (index) => Math.abs(rises[index]), 0.9);
  const minJumpM = Math.max(JUMP_M, typicalStepM * JUMP_OUTLIER_FACTOR);
  for (let first = 1, end = 1; recorded && first < rises.length; first = Math.max(end, first + 1)) {
    const direction = sheer(first);
    let jumpM = 0;
    for (end = first; direction !== 0 && sheer(end) === direction; end++) jumpM += rises[end] * direction;
    if (jumpM > minJumpM) rises.fill(0, first, end);
  }

  let height = 0;
  return { atM, heights: rises.map((rise) => (height += rise)) };
}

function resample({ atM, heights }: ReturnType<typeof removeJumps>, steps: number, stepM: number): Float64Array {
  const even = new Float64Array(steps + 1);
  for (let k = 0, i = 0; k <= steps; k++) {
    while (i < atM.length - 2 && atM[i + 1] <= k * stepM) i++;
    const share = Math.max(0, Math.min(1, (k * stepM - atM[i]) / (atM[i + 1] - atM[i]) || 0));
    even[k] = heights[i] + (heights[i + 1] - heights[i]) * share;
  }
  return even;
}

/** A moving mean that narrows towards the ends, so that a slope keeps its full height. */
function smooth(heights: Float64Array, windowSteps: number): Float64Array {
  const count = heights.length;
  const widest = Math.round(windowSteps / 2);
  const sums = new Float64Array(count + 1);
  const means = new Float64Array(count);
  for (let i = 0; i < count; i++) sums[i + 1] = sums[i] + heights[i];
  for (let i = 0; i < count; i++) {
    const reach = Math.min(widest, i, count - 1 - i);
    means[i] = (sums[i + reach + 1] - sums[i - reach]) / (2 * reach + 1);
  }
  return means;
}

/** The median distance of the heights from a curve through them that follows real hills. */
function estimateNoise(heights: Float64Array, stepM: number): number {
  const once = smooth(heights, NOISE_WINDOW_M / stepM);
  const twice = smooth(once, NOISE_WINDOW_M / stepM);
  return estimateQuantile(heights.length, (index) => Math.abs(heights[index] - 2 * once[index] + twice[index]), 0.5);
}

function turnsOf(heights: Float64Array, swingM: number): number[] {
  const turns: number[] = [];
  let [low, high, direction] = [0, 0, 0];
  for (let i = 1; i < heights.length; i++) {
    if (heights[i] > heights[high]) high = i;
    if (heights[i] < heights[low]) low = i;
    if (direction <= 0 && heights[i] - heights[low] > swingM) {
      turns.push(low);
      [direction, high] = [1, i];
    } else if (direction >= 0 && heights[high] - heights[i] > swingM) {
      turns.push(high);
      [direction, low] = [-1, i];
    }
  }
  return direction === 0 ? [0, heights.length - 1] : [...turns, direction > 0 ? high : low];
}

/** Only a recording is filtered: the service's heights have no instrument behind them. Null without a length and two heights. */
export function evenProfile(line: HeightLine, recorded: boolean): EvenProfile | null {
  const known = removeJumps(line, recorded);
  if (known.atM.length < 2 || lengthOf(line) === 0) return null;
  const steps = Math.min(MOST_STEPS, Math.ceil(lengthOf(line) / FINEST_STEP_M));
  const stepM = lengthOf(line) / steps;
  const raw = resample(known, steps, stepM);
  if (!recorded) return { stepM, heights: raw, turns: turnsOf(raw, 0) };

  const noiseM = estimateNoise(raw, stepM);
  const sized = ({ perMetreOfNoise, least, most }: typeof SWING_M): number =>
    Math.min(most, least + noiseM * perMetreOfNoise);
  const heights = smooth(raw, sized(SMOOTHING_M) / stepM);
  return { stepM, heights, turns: turnsOf(heights, sized(SWING_M)) };
}
