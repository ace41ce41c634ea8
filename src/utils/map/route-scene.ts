import type { FilterSpecification, LineLayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Feature, Position } from "geojson";
import { MAP_COLORS } from "@/constants/map-colors";
import { TOUCH_LAYER, type MapScene, type SceneLayer } from "@/data/map";
import type { Profile, Stretch, Waypoint } from "@/data/route";
import { distanceBetween } from "../geo/sphere";
import { dotPaint, geoJson, pointFeature } from "./layers";
import { buildVertexMask } from "./line-vertices";
import { buildRouteLines } from "./route-lines";

/** With more waypoints than this, only enough are numbered to show the direction. The rest are small dots. */
const MOST_NUMBERED = 40;
const MAX_LOOP_GAP_M = 1000;
const SMALL_DOTS_FROM_ZOOM = 14;

function lineFeatures(lines: Position[][], jump: boolean): Feature[] {
  const coordinates = lines.filter((line) => line.length > 1);
  return coordinates.length > 0
    ? [{ type: "Feature", geometry: { type: "MultiLineString", coordinates }, properties: { jump } }]
    : [];
}

function lineLayer(source: string, name: string, paint: LineLayerSpecification["paint"]): SceneLayer {
  const filter: FilterSpecification = ["==", ["get", "jump"], name === "jump"];
  return {
    id: `${source}-${name}`,
    type: "line",
    source,
    filter,
    paint,
    layout: { "line-cap": "round", "line-join": "round" },
  };
}

function lineScene(
  source: string,
  color: string,
  width: number,
  { travelled, jumps }: ReturnType<typeof buildRouteLines>,
): MapScene {
  return {
    sources: { [source]: geoJson([...lineFeatures(travelled, false), ...lineFeatures(jumps, true)]) },
    layers: [
      lineLayer(source, "jump", { "line-color": color, "line-width": 2, "line-dasharray": [1.5, 2.5] }),
      lineLayer(source, "edge", { "line-color": MAP_COLORS.edge, "line-width": width + 3 }),
      lineLayer(source, "line", { "line-color": color, "line-width": width }),
    ],
  };
}

export const buildRouteScene = (waypoints: readonly Waypoint[], profile: Profile): MapScene =>
  lineScene("spot-route", MAP_COLORS.marker, 3, buildRouteLines(profile, null, buildVertexMask(waypoints, profile)));

export function buildHighlightScene(profile: Profile, stretch: Stretch | null): MapScene {
  return lineScene(
    "spot-highlight",
    MAP_COLORS.selection,
    5,
    stretch ? buildRouteLines(profile, stretch) : { travelled: [], jumps: [] },
  );
}

function selectNumberedIndexes(waypoints: readonly Waypoint[]): number[] {
  if (waypoints.length <= MOST_NUMBERED) return waypoints.map((_, index) => index);
  const lastIndex = waypoints.length - 1;
  const isLoop = distanceBetween(waypoints[0], waypoints[lastIndex]) < MAX_LOOP_GAP_M;
  return (isLoop ? [0, 0.3, 0.7, 1] : [0, 1]).map((fraction) => Math.floor(fraction * lastIndex));
}

/** Goes above `touchScene`, whose points it draws. */
export function buildWaypointScene(waypoints: readonly Waypoint[]): MapScene {
  const numbered = geoJson(
    selectNumberedIndexes(waypoints).map((index) => pointFeature(waypoints[index], { number: index + 1 })),
  );
  return {
    // The numbers have a source of their own, so that a font that cannot be had offline does not hold the dots back.
    sources: { "spot-waypoints": numbered, "spot-numbers": numbered },
    layers: [
      {
        id: "spot-dots",
        type: "circle",
        source: TOUCH_LAYER,
        minzoom: SMALL_DOTS_FROM_ZOOM,
        paint: dotPaint(MAP_COLORS.marker, 3),
      },
      {
        id: "spot-waypoints",
        type: "circle",
        source: "spot-waypoints",
        // Where markers overlap, as at the start of a loop, the lower number is on top.
        layout: { "circle-sort-key": ["-", ["get", "number"]] },
        paint: dotPaint(MAP_COLORS.marker, 10),
      },
      {
        id: "spot-numbers",
        type: "symbol",
        source: "spot-numbers",
        layout: {
          "text-field": ["to-string", ["get", "number"]],
          "symbol-sort-key": ["get", "number"],
          "text-font": ["Noto Sans Bold"],
          "text-size": 10,
          "text-padding": 1,
        },
        paint: { "text-color": MAP_COLORS.edge },
      },
    ],
  };
}
