import type {
  BackgroundLayerSpecification,
  LayerSpecification,
  RasterSourceSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import type { Bounds, Point } from "./geo";
import type { ElevationReading } from "./reading";

/** A scene's layer of finger-sized invisible circles. Its features have an `id` property. */
export const TOUCH_LAYER = "spot-touch";

export type SceneSource = { type: "geojson"; data: FeatureCollection } | RasterSourceSpecification;
export type SceneLayer = Exclude<LayerSpecification, BackgroundLayerSpecification>;

/**
 * What is drawn over the base map, bottom layer first. A map's source and layer ids never change while it is mounted.
 * Only a source's content and a layer's visibility do, and a source that has not changed keeps its identity.
 */
export interface MapScene {
  sources: Record<string, SceneSource>;
  layers: SceneLayer[];
}

export interface Viewpoint extends Point {
  zoom: number;
}

/** Bounds always have an area. */
export type CameraMove =
  { kind: "center"; point: Point; zoom: number } | { kind: "fit"; bounds: Bounds; padding: number };

export interface MapViewProps {
  scene: MapScene;
  initialView: Viewpoint;
  /** Each new object is one command. The latest is kept until the map has loaded. */
  move: CameraMove | null;
  /** When this turns true, a base map that could not be loaded is tried again. */
  online: boolean;
  label: string;
  /** Longitudes come as the map gives them, so they may lie beyond 180. The id is that of a touched marker. */
  onPress: (point: Point, markerId?: string) => void;
  /** Called whenever the camera comes to rest. */
  onViewChange: (view: Viewpoint) => void;
}

/** What the Map tab shows again after a restart. */
export interface LastView {
  view: Viewpoint;
  reading: ElevationReading | null;
  /** The position accuracy, if the reading came from the location button. */
  accuracyM?: number | null;
}
