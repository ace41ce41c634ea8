import type { Point } from "./geo";
import type { TerrainType } from "./reading";

/** One saved from a failed reading has no height or terrain until it is next read. */
export interface Favorite extends Point {
  id: string;
  name: string;
  elevationM: number | null;
  terrainType: TerrainType | null;
  isWater: boolean;
  createdAt: string;
  updatedAt: string;
}
