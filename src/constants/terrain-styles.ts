import type { IconName } from "@/data/prompts";
import type { TerrainType } from "@/data/reading";

/** The same in both themes. Each colour carries `TERRAIN_INK` at a contrast of 4.5 or more. */
export const TERRAIN_STYLES: Record<TerrainType, { color: string; icon: IconName }> = {
  below_sea_level: { color: "#1F66A8", icon: "waves" },
  coastal_lowland: { color: "#14786C", icon: "beach" },
  lowland: { color: "#46782A", icon: "grass" },
  hills: { color: "#82690F", icon: "pine-tree" },
  mountains: { color: "#96552B", icon: "terrain" },
  high_mountains: { color: "#66569E", icon: "snowflake" },
};

export const TERRAIN_INK = "#FFFFFF";
