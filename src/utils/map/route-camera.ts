import type { Bounds, Point } from "@/data/geo";
import type { CameraMove } from "@/data/map";
import type { Profile, Stretch } from "@/data/route";
import { wrapLongitude } from "../geo/sphere";
import { latitudeOnMap } from "./camera";
import { buildRouteLines } from "./route-lines";

const PADDING = 36;
const SINGLE_POINT_ZOOM = 12;
/** In degrees, about 100 m. Bounds with no area would zoom the map in as far as it goes. */
const MARGIN = 0.001;

/** Shows a route or a stretch of it, and perhaps another place as well. Null for a route with no points. */
export function frameRoute(
  profile: Profile,
  { stretch, also }: { stretch?: Stretch | null; also?: Point } = {},
): CameraMove | null {
  const positions = buildRouteLines(profile, stretch).travelled.flat();
  const startLon = positions.at(0)?.[0] ?? 0;
  if (also) positions.push([startLon + wrapLongitude(also.lon - startLon), also.lat]);
  if (positions.length === 0) return null;
  if (positions.length === 1)
    return { kind: "center", point: { lon: positions[0][0], lat: positions[0][1] }, zoom: SINGLE_POINT_ZOOM };

  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    west = Math.min(west, position[0]);
    east = Math.max(east, position[0]);
    south = Math.min(south, position[1]);
    north = Math.max(north, position[1]);
  }
  const left = wrapLongitude(west - MARGIN);
  const bounds: Bounds = [
    left,
    latitudeOnMap(south) - MARGIN,
    left + Math.min(360, east - west + 2 * MARGIN),
    latitudeOnMap(north) + MARGIN,
  ];
  return { kind: "fit", bounds, padding: PADDING };
}
