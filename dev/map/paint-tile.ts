import { EARTH_RADIUS_M, RADIANS, wrapLongitude } from "@/utils/geo/sphere";
import { mix } from "../world/noise";
import { sampleHeight } from "../world/terrain";

export const TILE_SIZE = 256;

export interface Tile {
  kind: "relief" | "contours";
  z: number;
  x: number;
  y: number;
}

type Stop = [elevationM: number, red: number, green: number, blue: number];

// prettier-ignore
const TINTS: Record<Tile["kind"], Stop[]> = {
  relief: [
    [-11_000, 84, 134, 182], [-4000, 150, 194, 221], [-200, 184, 219, 234], [0, 200, 229, 238],
    [0, 190, 216, 178], [200, 205, 224, 182], [600, 226, 230, 190], [1500, 226, 210, 172],
    [2600, 205, 188, 168], [3600, 226, 222, 222], [6000, 250, 251, 253], [9000, 255, 255, 255],
  ],
  contours: [
    [-11_000, 150, 196, 226], [0, 205, 232, 244], [0, 226, 238, 205], [1500, 246, 240, 214], [3500, 252, 250, 246], [9000, 255, 255, 255],
  ],
};
const CONTOUR_INK = { land: [150, 96, 48], sea: [84, 140, 186] };
const CONTOUR_STEP_BY_ZOOM = [
  2000, 2000, 2000, 1000, 1000, 1000, 1000, 500, 500, 200, 200, 100, 100, 50, 20, 20, 10, 10,
];

const latitudeOf = (share: number): number => Math.atan(Math.sinh(Math.PI * (1 - 2 * share))) / RADIANS;

/** The RGBA pixels of one tile of the sample world: tinted by height and lit from the north-west. */
export function paintTile({ kind, z, x, y }: Tile): Uint8ClampedArray<ArrayBuffer> {
  const worldPixels = TILE_SIZE * 2 ** z;
  const latitudeAt = (row: number): number => latitudeOf((y * TILE_SIZE + row + 0.5) / worldPixels);
  const heightsAlong = (row: number): number[] => {
    const lat = latitudeAt(row);
    return Array.from({ length: TILE_SIZE + 1 }, (_, column) =>
      sampleHeight(lat, wrapLongitude(((x * TILE_SIZE + column + 0.5) / worldPixels) * 360 - 180)),
    );
  };

  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 4).fill(255);
  const tints = TINTS[kind];
  const step = CONTOUR_STEP_BY_ZOOM[z];
  let below = heightsAlong(0);
  for (let row = 0; row < TILE_SIZE; row++) {
    const here = below;
    below = heightsAlong(row + 1);
    const pixelM = (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitudeAt(row) * RADIANS)) / worldPixels;
    // Slopes are exaggerated as the map zooms out, or whole ranges would look flat.
    const lighting = (kind === "relief" ? 0.26 : 0.13) / pixelM ** 0.68;

    for (let column = 0; column < TILE_SIZE; column++) {
      const height = here[column];
      const east = here[column + 1] - height;
      const south = below[column] - height;
      const light = Math.tanh((east + south) * lighting) * (height > 0 ? 1 : 0.2);
      const shade = 1 + light * (light > 0 ? 0.14 : 0.36);

      const level = Math.round(height / step);
      const pixelsFromContour = Math.abs(height - level * step) / (Math.hypot(east, south) + 1e-6);
      const ink = kind === "contours" ? Math.max(0, 1 - pixelsFromContour) * (level % 5 === 0 ? 0.9 : 0.45) : 0;
      const inkColor = CONTOUR_INK[height > 0 ? "land" : "sea"];

      const upper = Math.max(
        1,
        tints.findIndex((stop) => stop[0] > height),
      );
      const [from, to] = [tints[upper - 1], tints[upper]];
      const share = (height - from[0]) / (to[0] - from[0]);
      for (let channel = 0; channel < 3; channel++) {
        pixels[(row * TILE_SIZE + column) * 4 + channel] = mix(
          mix(from[channel + 1], to[channel + 1], share) * shade,
          inkColor[channel],
          ink,
        );
      }
    }
  }
  return pixels;
}
