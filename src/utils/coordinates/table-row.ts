import { unparse } from "papaparse";
import { tidyName } from "../names";
import { readAngle } from "./angles";
import { plainText } from "./plain-text";
import { validatePair, readLine, type LineResult } from "./read-line";
import { splitCells, type CoordinateColumns, type TableHeader } from "./table-header";
import type { Axis, Refusal } from "./types";

/** Meters have at most four decimals. Surveyed degrees have more. */
const GRID_VALUE = /^[+-]?\d+(?:[.,]\d{1,4})?$/;

/** Commas and spaces also occur inside names and numbers, so with those delimiters the cell count must match. */
function matchesHeader(cells: string[], { delimiter, columnCount, lat, lon }: TableHeader): boolean {
  if (delimiter === " ")
    return cells.length === columnCount && !/[,;]$/.test(cells[Math.min(lat.degreesIndex, lon.degreesIndex)]);
  return cells.length > 1 && (delimiter !== "," || cells.slice(columnCount).every((cell) => cell.trim() === ""));
}

/** Returns the degrees cell followed by any numeric minutes and seconds cells. */
function getAngleCells(cells: string[], { degreesIndex, subdivisionIndexes }: CoordinateColumns): string[] {
  const angleCells = [cells[degreesIndex] ?? ""];
  for (const index of subdivisionIndexes) {
    if (!/^[+-]?\d+$/.test(cells[index - 1] ?? "") || !/^[\d.,]+$/.test(cells[index] ?? "")) break;
    angleCells.push(cells[index]);
  }
  return angleCells;
}

/** Without a hemisphere heading, a letter counts only if both coordinates are followed by one. */
function getHemisphereLetter(cells: string[], header: TableHeader, axis: Axis): string {
  if (header[axis].hemisphereIndex >= 0) return cells[header[axis].hemisphereIndex] ?? "";
  const getNextCell = (columns: CoordinateColumns): string =>
    cells[columns.degreesIndex + getAngleCells(cells, columns).length] ?? "";
  return /^[NS]$/i.test(getNextCell(header.lat)) && /^[EW]$/i.test(getNextCell(header.lon))
    ? getNextCell(header[axis])
    : "";
}

function parseCoordinate(cells: string[], header: TableHeader, axis: Axis): number | Refusal {
  const angleCells = getAngleCells(cells, header[axis]);
  const angleText =
    angleCells.length === 1 ? angleCells[0] : angleCells.map((cell, index) => cell + `°'"`[index]).join("");
  const degrees = readAngle(angleText + getHemisphereLetter(cells, header, axis), axis);
  if (typeof degrees !== "number") return degrees.problem === "noPair" ? { problem: "columns" } : degrees;
  if (!header[axis].isNegated) return degrees;
  return degrees < 0 ? { problem: "compass" } : 0 - degrees;
}

/** Parses the line `text` by the columns of `header`. */
export function parseRow(text: string, header: TableHeader): LineResult {
  const { delimiter, nameIndex } = header;
  const [latIndex, lonIndex] = [header.lat.degreesIndex, header.lon.degreesIndex];
  const cells = splitCells(text, delimiter).map((cell) => cell.trim());
  if (!matchesHeader(cells, header)) return readLine(text, { lonFirst: lonIndex < latIndex });

  const plainCells = cells.map(plainText);
  const lat = parseCoordinate(plainCells, header, "lat");
  const lon = parseCoordinate(plainCells, header, "lon");
  if (typeof lat !== "number") return lat;
  if (typeof lon !== "number") return lon;

  if (header.mayBeProjected && [latIndex, lonIndex].every((index) => GRID_VALUE.test(plainCells[index])))
    return { problem: "projected" };

  const isNameCell = (cell: string, index: number): boolean =>
    index !== latIndex && index !== lonIndex && /[^-+\d\s.,:]/.test(cell) && !/^[NSEW]$/i.test(cell);
  const name = tidyName(cells[nameIndex] ?? cells.find(isNameCell) ?? "") || undefined;

  // A coordinate that spans several cells cannot be swapped by exchanging two.
  if (getAngleCells(plainCells, header.lat).length > 1 || getHemisphereLetter(plainCells, header, "lat"))
    return validatePair({ lat, lon, name });
  const swappedCells = [...cells];
  [swappedCells[latIndex], swappedCells[lonIndex]] = [cells[lonIndex], cells[latIndex]];
  return validatePair({ lat, lon, name, swapped: unparse([swappedCells], { delimiter }) });
}
