import type { CircleLayerSpecification, RasterSourceSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Feature, GeoJsonProperties } from "geojson";
import { TOUCH_TARGET } from "@/constants/layout";
import { MAP_COLORS } from "@/constants/map-colors";
import type { Point } from "@/data/geo";
import { TOUCH_LAYER, type MapScene, type SceneLayer, type SceneSource } from "@/data/map";

// Every id starts with "spot-", so that none can clash with one of the base map's.

export const geoJson = (features: Feature[]): SceneSource => ({
  type: "geojson",
  data: { type: "FeatureCollection", features },
});

export function pointFeature({ lat, lon }: Point, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", geometry: { type: "Point", coordinates: [lon, lat] }, properties };
}

export function dotPaint(color: string, radius: number): CircleLayerSpecification["paint"] {
  return {
    "circle-color": color,
    "circle-radius": radius,
    "circle-stroke-color": MAP_COLORS.edge,
    "circle-stroke-width": 2,
  };
}

const RING = {
  "circle-radius": 15,
  "circle-opacity": 0,
  "circle-stroke-color": MAP_COLORS.selection,
  "circle-stroke-width": 3,
};

const MARKER_PAINTS = {
  reading: [RING, dotPaint(MAP_COLORS.marker, 7)],
  cursor: [dotPaint(MAP_COLORS.selection, 7)],
  chosen: [RING],
  user: [
    { "circle-color": MAP_COLORS.user, "circle-radius": 22, "circle-opacity": 0.18 },
    dotPaint(MAP_COLORS.user, 6),
  ],
};

export function markerScene(kind: keyof typeof MARKER_PAINTS, point: Point | null | undefined): MapScene {
  const source = `spot-${kind}`;
  return {
    sources: { [source]: geoJson(point ? [pointFeature(point)] : []) },
    layers: MARKER_PAINTS[kind].map((paint, i): SceneLayer => ({
      id: `${source}-${i}`,
      type: "circle",
      source,
      paint,
    })),
  };
}

/** Makes places answer a tap, by their ids. */
export function touchScene(places: readonly (Point & { id: string })[]): MapScene {
  return {
    sources: { [TOUCH_LAYER]: geoJson(places.map((place) => pointFeature(place, { id: place.id }))) },
    layers: [
      {
        id: TOUCH_LAYER,
        type: "circle",
        source: TOUCH_LAYER,
        paint: { "circle-radius": TOUCH_TARGET / 2, "circle-opacity": 0 },
      },
    ],
  };
}

/** Always mounted, and hidden while off: a hidden layer loads no tiles. */
export function overlayScene(tileUrl: string, visible: boolean): MapScene {
  const id = "spot-overlay";
  const source: RasterSourceSpecification = { type: "raster", tiles: [tileUrl], tileSize: 256, maxzoom: 17 };
  return {
    sources: { [id]: source },
    layers: [{ id, type: "raster", source: id, layout: { visibility: visible ? "visible" : "none" } }],
  };
}

/** Stacks scenes, the first at the bottom. */
export function stackScenes(...scenes: MapScene[]): MapScene {
  return {
    sources: Object.fromEntries(scenes.flatMap(({ sources }) => Object.entries(sources))),
    layers: scenes.flatMap(({ layers }) => layers),
  };
}
