import type { OutgoingFile } from "@/data/files";
import type { HeightResults, TerrainType } from "@/data/reading";
import { t } from "@/i18n";
import { splitRows, type PastedPoint } from "./coordinates/read-paste";
import { csvText, outgoingFile } from "./export/files";
import { pointKey } from "./geo/point-key";
import { terrainAt } from "./geo/terrain";
import { plainNumber } from "./plain-number";

export interface ComparedPoint extends PastedPoint {
  /** Its place among the points, from 0. */
  index: number;
  elevationM: number | null;
  terrainType: TerrainType | null;
  failed: boolean;
}

export const ORDERS = ["pasted", "highest", "lowest"] as const;
export type Order = (typeof ORDERS)[number];

export function comparePoints(points: PastedPoint[], results: HeightResults): ComparedPoint[] {
  return points.map((point, index) => {
    const result = results.get(pointKey(point));
    const elevationM = result?.status === "ok" ? result.elevationM : null;
    const terrainType = elevationM === null ? null : terrainAt(point, elevationM).terrainType;
    return { ...point, index, elevationM, terrainType, failed: result?.status === "failed" };
  });
}

export const titleOf = ({ name, index }: ComparedPoint): string => name ?? t("bulk.point", { number: index + 1 });

/** Of the points that have a height. Null if none has. */
export function spreadOf(points: ComparedPoint[]): Record<"min" | "max" | "mean" | "count", number> | null {
  const heights = points.flatMap(({ elevationM }) => elevationM ?? []).sort((a, b) => a - b);
  const count = heights.length;
  return count === 0
    ? null
    : { min: heights[0], max: heights[count - 1], mean: heights.reduce((sum, height) => sum + height) / count, count };
}

/** Points without a height go last. */
export function inOrder(points: ComparedPoint[], order: Order): ComparedPoint[] {
  if (order === "pasted") return points;
  const rank = ({ elevationM }: ComparedPoint): number =>
    elevationM === null ? Infinity : order === "lowest" ? elevationM : -elevationM;
  return [...points].sort((a, b) => rank(a) - rank(b) || a.index - b.index);
}

/** One line for each pasted line, blank where there is no height, so that the column lines up beside its source. */
export function formatHeightColumn(text: string, points: ComparedPoint[]): string {
  const column = splitRows(text).map(() => "");
  for (const { lineNo, elevationM } of points) column[lineNo - 1] = String(elevationM ?? "");
  return column.join("\n");
}

export function comparisonFile(points: ComparedPoint[]): OutgoingFile {
  const rows = points.map(({ index, name, lat, lon, elevationM, terrainType }) => [
    String(index + 1),
    name ?? "",
    plainNumber(lat),
    plainNumber(lon),
    String(elevationM ?? ""),
    terrainType ?? "",
  ]);
  // Without the byte order mark, Excel would misread every name that is not plain English.
  return outgoingFile(
    t("bulk.fileName"),
    "csv",
    `\ufeff${csvText([["index", "name", "lat", "lon", "elevation_m", "terrain"], ...rows])}`,
  );
}
