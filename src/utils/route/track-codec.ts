import type { TrackPoint } from "@/data/route";

// The encoded polyline format, with three numbers to a point: the changes in latitude and longitude in millionths of a
// degree, then one that holds the change in height in centimetres, whether it is known, and whether the step is a jump.
const PER_DEGREE = 1e6;
const PER_METRE = 100;
const FIRST_CHARACTER = 63;
const MORE = 32;

export const ENCODED_TRACK = /^[?-~]*[?-^]$/;

const fold = (value: number): number => (value < 0 ? ~(value << 1) : value << 1);
const unfold = (value: number): number => (value & 1 ? ~(value >> 1) : value >> 1);

function characters(value: number): string {
  return value < MORE
    ? String.fromCharCode(FIRST_CHARACTER + value)
    : String.fromCharCode(FIRST_CHARACTER + MORE + (value % MORE)) + characters(value >> 5);
}

export function encodeTrack(points: readonly TrackPoint[]): string {
  let [lat, lon, height] = [0, 0, 0];
  return points
    .map((point) => {
      const north = Math.round(point.lat * PER_DEGREE) - lat;
      const east = Math.round(point.lon * PER_DEGREE) - lon;
      const up = point.elevationM === null ? null : Math.round(point.elevationM * PER_METRE) - height;
      lat += north;
      lon += east;
      height += up ?? 0;
      return (
        characters(fold(north)) +
        characters(fold(east)) +
        characters((up === null ? 0 : fold(up) + 1) * 2 + Number(point.gap))
      );
    })
    .join("");
}

export function decodeTrack(text: string): TrackPoint[] {
  let at = 0;
  function next(): number {
    let value = 0;
    for (let shift = 0, chunk = MORE; chunk >= MORE; shift += 5) {
      chunk = text.charCodeAt(at++) - FIRST_CHARACTER;
      value |= (chunk & (MORE - 1)) << shift;
    }
    return value;
  }

  const points: TrackPoint[] = [];
  let [lat, lon, height] = [0, 0, 0];
  while (at < text.length) {
    lat += unfold(next());
    lon += unfold(next());
    const third = next();
    const known = third > 1;
    if (known) height += unfold((third >> 1) - 1);
    points.push({
      lat: lat / PER_DEGREE,
      lon: lon / PER_DEGREE,
      elevationM: known ? height / PER_METRE : null,
      gap: third % 2 === 1,
    });
  }
  return points;
}
