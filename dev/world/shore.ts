import { landOutline, seaAlong } from "@/utils/geo/coastline";
import { wrapLongitude } from "@/utils/geo/sphere";

const REACH = 0.5;
const COLUMNS = 360 / REACH;

type Edge = [lat1: number, lon1: number, lat2: number, lon2: number];

/** In degrees, as on a flat map. */
export function distanceToEdge(lat: number, lon: number, edge: readonly number[]): number {
  const alongX = edge[3] - edge[1];
  const alongY = edge[2] - edge[0];
  const x = wrapLongitude(lon - edge[1]);
  const y = lat - edge[0];
  const share = Math.max(0, Math.min(1, (x * alongX + y * alongY) / (alongX ** 2 + alongY ** 2) || 0));
  return Math.sqrt((x - share * alongX) ** 2 + (y - share * alongY) ** 2);
}

const cell = (degrees: number): number => Math.floor(degrees / REACH);
const cellKey = (row: number, column: number): number => row * COLUMNS + ((column + 2 * COLUMNS) % COLUMNS);

/** Lists each piece of coast under every cell within reach of it. */
function indexCoast(): Map<number, Edge[]> {
  const cells = new Map<number, Edge[]>();
  for (const ring of landOutline().coordinates.flat()) {
    for (let i = 1; i < ring.length; i++) {
      const [[lon1, lat1], [lon2, lat2]] = [ring[i - 1], ring[i]];
      if (lat1 === -90 || lat2 === -90) continue;
      const edge: Edge = [lat1, lon1, lat2, lon2];
      for (let row = cell(Math.min(lat1, lat2)) - 1; row <= cell(Math.max(lat1, lat2)) + 1; row++) {
        for (let column = cell(Math.min(lon1, lon2)) - 1; column <= cell(Math.max(lon1, lon2)) + 1; column++) {
          const key = cellKey(row, column);
          if (!cells.get(key)?.push(edge)) cells.set(key, [edge]);
        }
      }
    }
  }
  return cells;
}

let coast: Map<number, Edge[]> | undefined;
let parallel: { lat: number; isSea: (lon: number) => boolean } | undefined;

/** From -1 in open sea, through 0 on the app's own coastline, to 1 inland. */
export function inlandness(lat: number, lon: number): number {
  coast ??= indexCoast();
  if (parallel?.lat !== lat) parallel = { lat, isSea: seaAlong(lat) };
  let nearest = REACH;
  for (const edge of coast.get(cellKey(cell(lat), cell(lon))) ?? [])
    nearest = Math.min(nearest, distanceToEdge(lat, lon, edge));
  return (parallel.isSea(lon) ? -nearest : nearest) / REACH;
}
