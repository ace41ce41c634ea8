import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { MAP_COLORS } from "@/constants/map-colors";
import { landOutline } from "../geo/coastline";

/** A base map that needs no network, so that markers and routes can be drawn when the real one cannot be had. */
export function coastlineStyle(): StyleSpecification {
  return {
    version: 8,
    sources: { land: { type: "geojson", data: landOutline() } },
    layers: [
      { id: "sea", type: "background", paint: { "background-color": MAP_COLORS.sea } },
      { id: "land", type: "fill", source: "land", paint: { "fill-color": MAP_COLORS.land } },
    ],
  };
}
