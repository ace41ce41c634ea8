import type { TrackPoint } from "@/data/route";
import { distanceBetween } from "../geo/sphere";

const FALSE_ZERO_STEP_M = 50;
const LONGEST_BRIDGE_M = 200;

/** Calls back with the first and last index of each run of items that pass the test. `parts` splits a run before an item. */
function eachRun(
  count: number,
  passes: (i: number) => boolean,
  parts: (i: number) => boolean,
  visit: (first: number, last: number) => void,
): void {
  for (let first = 0; first < count; first++) {
    if (!passes(first)) continue;
    let last = first;
    while (last + 1 < count && passes(last + 1) && !parts(last + 1)) last++;
    visit(first, last);
    first = last;
  }
}

/** Devices write 0 while they have no height. Such zeros fill the file, or end in a cliff. */
function dropFalseZeros(points: TrackPoint[], alongM: number[]): void {
  const known = points.map((_, i) => i).filter((i) => points[i].elevationM !== null);
  const isCliff = (zero: number, beside: number | undefined): boolean => {
    if (beside === undefined) return false;
    const apartM = Math.max(Math.abs(alongM[zero] - alongM[beside]), distanceBetween(points[zero], points[beside]));
    return Math.abs(points[beside].elevationM ?? 0) > Math.max(FALSE_ZERO_STEP_M, apartM);
  };
  const isZero = (k: number): boolean => points[known[k]].elevationM === 0;
  eachRun(
    known.length,
    isZero,
    () => false,
    (first, last) => {
      const isFalse =
        last - first + 1 === known.length ||
        isCliff(known[first], known[first - 1]) ||
        isCliff(known[last], known[last + 1]);
      if (isFalse) for (let k = first; k <= last; k++) points[known[k]].elevationM = null;
    },
  );
}

/** Fetching every short hole would saw between the file's heights and the service's. */
function bridgeShortHoles(points: TrackPoint[], alongM: number[]): void {
  const isUnknown = (i: number): boolean => points[i].elevationM === null;
  const startsSegment = (i: number): boolean => i === 0 || i === points.length || points[i].gap;
  eachRun(points.length, isUnknown, startsSegment, (first, last) => {
    const from = startsSegment(first) ? first : first - 1;
    const to = startsSegment(last + 1) ? last : last + 1;
    const startM = points[from].elevationM ?? points[to].elevationM;
    const spanM = alongM[to] - alongM[from];
    if (startM === null || spanM > LONGEST_BRIDGE_M) return;
    const riseM = (points[to].elevationM ?? startM) - startM;
    for (let i = first; i <= last; i++) {
      const share = spanM > 0 ? (alongM[i] - alongM[from]) / spanM : 0;
      points[i].elevationM = Math.round((startM + riseM * share) * 100) / 100;
    }
  });
}

/** Mends a recording's heights in place. `alongM` is each point's distance from the start. */
export function mendHeights(points: TrackPoint[], alongM: number[]): void {
  dropFalseZeros(points, alongM);
  bridgeShortHoles(points, alongM);
}
