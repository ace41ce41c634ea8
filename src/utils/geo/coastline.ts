import type { MultiPolygon, Position } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { wrapLongitude } from "./sphere";

interface Ring {
  points: Position[];
  south: number;
  north: number;
}

// The data stops just short of the South Pole.
const LAST_LATITUDE = 89.9;

let polygons: Ring[][] | undefined;

/** Lets a ring's longitudes run on past 180. One that circles the South Pole is closed through it. */
function flatten(ring: Position[]): Ring {
  const [first] = ring;
  let lon = first[0];
  const points = ring.map((position) => [(lon += wrapLongitude(position[0] - lon)), position[1]]);
  if (Math.abs(lon - first[0]) > 180) points.push([lon, -90], [first[0], -90], first);
  return {
    points,
    south: points.reduce((least, point) => Math.min(least, point[1]), 90),
    north: points.reduce((most, point) => Math.max(most, point[1]), -90),
  };
}

function loadLand(): Ring[][] {
  // Required here rather than imported: it is half a megabyte that most readings never need.
  const atlas: Topology<{ land: GeometryCollection }> = require("world-atlas/land-50m.json");
  const land = feature(atlas, atlas.objects.land).features[0].geometry as MultiPolygon;
  return land.coordinates.map((polygon) => polygon.map(flatten).filter(({ north }) => north > -LAST_LATITUDE));
}

const land = (): Ring[][] => (polygons ??= loadLand());

/** The world's land at 1:50 million, as a flat map can draw it. */
export function landOutline(): MultiPolygon {
  return { type: "MultiPolygon", coordinates: land().map((polygon) => polygon.map(({ points }) => points)) };
}

/** Tells, for any longitude on one parallel, whether the bundled coastline puts it in the sea. */
export function seaAlong(latitude: number): (lon: number) => boolean {
  const lat = Math.max(-LAST_LATITUDE, latitude);
  const crossings: number[] = [];
  for (const { points, south, north } of land().flat()) {
    if (lat < south || lat > north) continue;
    for (let i = 1; i < points.length; i++) {
      const from = points[i - 1];
      const to = points[i];
      if (from[1] > lat !== to[1] > lat)
        crossings.push(from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    }
  }
  const isLand = (lon: number): boolean => crossings.reduce((inside, crossing) => inside !== crossing < lon, false);
  return (lon) => !isLand(lon) && !isLand(lon + 360) && !isLand(lon - 360);
}
