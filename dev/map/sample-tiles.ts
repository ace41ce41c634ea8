import { addProtocol, type StyleSpecification } from "maplibre-gl";
import { MAP_COLORS } from "@/constants/map-colors";
import { createTurns } from "@/utils/in-turn";
import { TILE_SIZE } from "./paint-tile";

export const SAMPLE_CONTOURS = "sample://contours/{z}/{x}/{y}";

export const SAMPLE_STYLE: StyleSpecification = {
  version: 8,
  sources: { relief: { type: "raster", tiles: ["sample://relief/{z}/{x}/{y}"], tileSize: TILE_SIZE, maxzoom: 17 } },
  layers: [
    { id: "ground", type: "background", paint: { "background-color": MAP_COLORS.land } },
    { id: "relief", type: "raster", source: "relief", paint: { "raster-fade-duration": 0 } },
  ],
};

// Tiles are painted off the main thread, as a phone's are, and one at a time, so that those left behind can be skipped.
const painter = new Worker(new URL("./tile-worker", window.location.href));
const inTurn = createTurns();

addProtocol("sample", ({ url }, { signal }) =>
  inTurn(async () => {
    signal.throwIfAborted();
    const [kind, z, x, y] = url.split("/").slice(2);
    painter.postMessage({ kind, z: Number(z), x: Number(x), y: Number(y) });
    const { data } = await new Promise<MessageEvent<ImageDataArray>>((resolve) => (painter.onmessage = resolve));
    return { data: await createImageBitmap(new ImageData(data, TILE_SIZE)) };
  }),
);
