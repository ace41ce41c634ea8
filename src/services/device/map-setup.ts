import { OfflineManager, TransformRequestManager } from "@maplibre/maplibre-react-native";
import { USER_AGENT } from "@/constants/addresses";

const TILE_CACHE_BYTES = 200_000_000;

/** Call once, before the first map. The tile cache is sized and never invalidated: offline, it is all there is. */
export function setUpMaps(): void {
  TransformRequestManager.addHeader({ name: "User-Agent", value: USER_AGENT });
  // If this fails, the cache keeps MapLibre's smaller default size.
  OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_BYTES).catch(() => undefined);
}
