import type { Feature } from "geojson";
import type { Point } from "@/data/geo";
import type { CameraMove, Viewpoint } from "@/data/map";
import { distanceBetween } from "../geo/sphere";

export const ZOOM_RANGE = { minZoom: 0, maxZoom: 18 } as const;
export const CAMERA_MOVE_MS = 450;

/** The map's projection ends here, short of the poles. */
const EDGE_LATITUDE = 85.05;

export const latitudeOnMap = (lat: number): number => Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat));
export const centerOf = ({ lat, lon }: Point): [lon: number, lat: number] => [lon, latitudeOnMap(lat)];

export function zoomedBy(view: Viewpoint, levels: number): CameraMove {
  const zoom = Math.max(ZOOM_RANGE.minZoom, Math.min(ZOOM_RANGE.maxZoom, view.zoom + levels));
  return { kind: "center", point: view, zoom };
}

/** Of the markers under a finger, the id of the one nearest to its middle. */
export function touchedMarker(touch: Point, markers: Feature[]): string | undefined {
  const away = ({ geometry }: Feature): number =>
    geometry.type === "Point"
      ? distanceBetween(touch, { lon: geometry.coordinates[0], lat: geometry.coordinates[1] })
      : Infinity;
  return [...markers].sort((a, b) => away(a) - away(b))[0]?.properties?.id;
}
