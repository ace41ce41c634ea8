import type { Point } from "@/data/geo";
import type { HeightLine, Profile } from "@/data/route";
import { pointBetween } from "../geo/sphere";

/** The last point at or before a distance, or the first if there is none. */
export function indexAt(distanceM: ArrayLike<number>, atM: number): number {
  let [low, high] = [0, distanceM.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distanceM[middle] <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export const pointOf = ({ lat, lon }: Profile, index: number): Point => ({ lat: lat[index], lon: lon[index] });

export function pointAt(profile: Profile, atM: number): Point {
  const { distanceM } = profile;
  const i = indexAt(distanceM, atM);
  if (i === distanceM.length - 1) return pointOf(profile, i);
  return pointBetween(
    pointOf(profile, i),
    pointOf(profile, i + 1),
    (atM - distanceM[i]) / (distanceM[i + 1] - distanceM[i]),
  );
}

/** Drawn straight between the known heights on either side. Null where one side has none, short of a jump. */
export function heightAt({ distanceM, elevationM, gap }: HeightLine, atM: number): number | null {
  let before = indexAt(distanceM, atM);
  let after = Math.min(before + 1, distanceM.length - 1);
  while (Number.isNaN(elevationM[before]) && before > 0 && !gap[before]) before--;
  while (Number.isNaN(elevationM[after]) && gap[after + 1] === 0) after++;
  const share = Math.min(1, (atM - distanceM[before]) / (distanceM[after] - distanceM[before]));
  const height = elevationM[before] + (share > 0 ? (elevationM[after] - elevationM[before]) * share : 0);
  return Number.isNaN(height) ? null : height;
}

export const lengthOf = ({ distanceM }: HeightLine): number => distanceM[distanceM.length - 1] ?? 0;
