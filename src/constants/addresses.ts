/** The only hosts that the app calls. Settings can change the first two. */
export const DEFAULT_ADDRESSES: Record<"elevation" | "overlay" | "baseMap", string> = {
  elevation: process.env.EXPO_PUBLIC_ELEVATION_URL ?? "https://api.opentopodata.org/v1/srtm30m,mapzen,etopo1",
  overlay: process.env.EXPO_PUBLIC_OVERLAY_URL ?? "https://tile.openmaps.fr/opentopomap/{z}/{x}/{y}.png",
  baseMap: process.env.EXPO_PUBLIC_BASE_MAP_URL ?? "https://tiles.openfreemap.org/styles/liberty",
};

for (const address of Object.values(DEFAULT_ADDRESSES)) {
  if (!address.startsWith("https://")) throw new Error(`A default address must start with https://, unlike ${address}`);
}

/** Sent with every tile request, as the tile hosts ask. */
export const USER_AGENT = "Spotheight/1.0";
