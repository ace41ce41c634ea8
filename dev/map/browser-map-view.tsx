import { Map as GlMap, type AddLayerObject, type GeoJSONSource, type RasterTileSource } from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { DEFAULT_ADDRESSES } from "@/constants/addresses";
import { TOUCH_LAYER, type CameraMove, type MapScene, type MapViewProps, type SceneSource } from "@/data/map";
import { pointKey } from "@/utils/geo/point-key";
import { CAMERA_MOVE_MS, centerOf, touchedMarker, ZOOM_RANGE } from "@/utils/map/camera";
import { coastlineStyle } from "@/utils/map/coastline-style";
import { isOn } from "../switches";
import { SAMPLE_CONTOURS, SAMPLE_STYLE } from "./sample-tiles";

const inThisWorld = (source: SceneSource): SceneSource =>
  source.type === "raster" && !isOn("live") ? { ...source, tiles: [SAMPLE_CONTOURS] } : source;

function draw(map: GlMap, scene: MapScene, drawn: MapScene | null): void {
  for (const [id, given] of Object.entries(scene.sources)) {
    if (given === drawn?.sources[id]) continue;
    const source = inThisWorld(given);
    if (!map.getSource(id)) map.addSource(id, source);
    else if (source.type === "geojson") map.getSource<GeoJSONSource>(id)?.setData(source.data);
    else map.getSource<RasterTileSource>(id)?.setTiles(source.tiles ?? []);
  }
  for (const layer of scene.layers) {
    if (!map.getLayer(layer.id)) map.addLayer(layer as AddLayerObject);
    else if (layer.layout?.visibility) map.setLayoutProperty(layer.id, "visibility", layer.layout.visibility);
  }
}

function moveCamera(map: GlMap, move: CameraMove): void {
  map.resize();
  if (move.kind === "center") map.easeTo({ center: centerOf(move.point), zoom: move.zoom, duration: CAMERA_MOVE_MS });
  else map.fitBounds(move.bounds, { padding: move.padding, duration: CAMERA_MOVE_MS, linear: true });
}

/** Draws the scene with maplibre-gl, over the sample world or, with `?live`, over the real base map. */
export function BrowserMapView({ scene, initialView, move, label, onPress, onViewChange }: MapViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef<MapScene | null>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const press = useEffectEvent(onPress);
  const settle = useEffectEvent(onViewChange);
  const [start] = useState({ center: centerOf(initialView), zoom: initialView.zoom, locale: { "Map.Title": label } });

  useEffect(() => {
    if (!container.current) return;
    const style = isOn("live") ? DEFAULT_ADDRESSES.baseMap : SAMPLE_STYLE;
    const created = new GlMap({
      container: container.current,
      style,
      ...start,
      ...ZOOM_RANGE,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    created.touchZoomRotate.disableRotation();
    const failure = created.on("error", () => created.setStyle(coastlineStyle() as typeof SAMPLE_STYLE));
    created.once("style.load", () => {
      failure.unsubscribe();
      drawn.current = null;
      setMap(created);
    });
    created.on("click", ({ lngLat: { lat, lng: lon }, point }) => {
      const markers = created.getLayer(TOUCH_LAYER)
        ? created.queryRenderedFeatures(point, { layers: [TOUCH_LAYER] })
        : [];
      press({ lat, lon }, touchedMarker({ lat, lon }, markers));
    });
    created.on("moveend", () => {
      const view = { lat: created.getCenter().lat, lon: created.getCenter().lng, zoom: created.getZoom() };
      // Exposes the camera position to browser tests, which cannot read it from the canvas.
      created.getContainer().dataset.center = pointKey(view);
      settle(view);
    });
    return () => created.remove();
  }, [start]);

  useEffect(() => {
    if (!map) return;
    draw(map, scene, drawn.current);
    drawn.current = scene;
  }, [map, scene]);

  useEffect(() => {
    if (map && move) moveCamera(map, move);
  }, [map, move]);

  return <div ref={container} style={{ position: "absolute", inset: 0 }} />;
}
