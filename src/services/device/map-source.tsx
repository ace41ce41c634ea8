import { GeoJSONSource, Layer, RasterSource } from "@maplibre/maplibre-react-native";
import { useMemo, type ReactNode } from "react";
import { TOUCH_LAYER, type SceneLayer, type SceneSource } from "@/data/map";

// A source with a press handler adds the touched features to the press, which then bubbles up to the map.
const PRESSABLE = { onPress: (): void => undefined, hitbox: { top: 1, right: 1, bottom: 1, left: 1 } };

interface Props {
  id: string;
  source: SceneSource;
  /** Every layer of the scene. */
  layers: SceneLayer[];
}

export function MapSource({ id, source, layers }: Props): ReactNode {
  // Given an object, the library would serialise it again on every render.
  const json = useMemo(() => (source.type === "geojson" ? JSON.stringify(source.data) : ""), [source]);
  // Each layer is pinned under the next, since Android adds sources back in no set order when the style changes.
  const own = layers.flatMap((layer, i) =>
    layer.source === id ? <Layer key={layer.id} {...layer} beforeId={layers[i + 1]?.id} /> : [],
  );

  return source.type === "geojson" ? (
    <GeoJSONSource id={id} data={json} {...(id === TOUCH_LAYER && PRESSABLE)}>
      {own}
    </GeoJSONSource>
  ) : (
    // A mounted source never reads its address again.
    <RasterSource
      key={source.tiles?.[0]}
      id={id}
      tiles={source.tiles}
      tileSize={source.tileSize}
      maxzoom={source.maxzoom}
    >
      {own}
    </RasterSource>
  );
}
