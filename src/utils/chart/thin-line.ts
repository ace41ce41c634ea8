import type { HeightLine, Stretch } from "@/data/route";
import { heightAt, indexAt } from "../route/along";

export interface ChartPoint {
  atM: number;
  heightM: number;
  /** What lies between this point and the one before. */
  link: "known" | "unknown" | "jump";
}

/** The part of a line that is in view, as at most `pixels` points: the lowest and the highest in each two pixels. */
export function thinLine(line: HeightLine, { fromM, toM }: Stretch, pixels: number): ChartPoint[] {
  const { distanceM, elevationM, gap } = line;
  const bucketsPerM = Math.max(1, Math.floor(pixels / 2) - 2) / (toM - fromM);
  const points: ChartPoint[] = [];
  let [bucket, low, high, unknownAt, jumpAt] = [-1, -1, -1, Infinity, Infinity];

  function add(atM: number, heightM: number | null, index: number): void {
    const last = points.at(-1);
    if (heightM === null || (last?.atM === atM && last.heightM === heightM)) return;
    points.push({ atM, heightM, link: unknownAt <= index ? "unknown" : jumpAt <= index ? "jump" : "known" });
    if (unknownAt <= index) unknownAt = Infinity;
    if (jumpAt <= index) jumpAt = Infinity;
  }
  function closeBucket(): void {
    if (low >= 0) for (const i of low < high ? [low, high] : [high, low]) add(distanceM[i], elevationM[i], i);
  }

  add(fromM, heightAt(line, fromM), -1);
  const end = Math.min(indexAt(distanceM, toM) + 1, distanceM.length - 1);
  for (let i = indexAt(distanceM, fromM); i <= end; i++) {
    const height = elevationM[i];
    if (gap[i] && i < jumpAt) jumpAt = i;
    if (Number.isNaN(height)) unknownAt = Math.min(unknownAt, i);
    if (Number.isNaN(height) || distanceM[i] < fromM || distanceM[i] > toM) continue;
    const own = Math.floor((distanceM[i] - fromM) * bucketsPerM);
    if (own !== bucket) {
      closeBucket();
      [bucket, low, high] = [own, i, i];
    } else if (height < elevationM[low]) low = i;
    else if (height > elevationM[high]) high = i;
  }
  closeBucket();
  add(toM, heightAt(line, toM), end);
  return points;
}
