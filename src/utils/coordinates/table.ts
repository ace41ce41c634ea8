import { parse, unparse } from "papaparse";
import { tidyName } from "../names";
import { readAngle } from "./angles";
import { plainText } from "./plain-text";
import { checkRange, readLine, type LineResult } from "./read-line";
import type { Axis, Refusal } from "./types";

interface Column {
  index: number;
  /** The heading says south or west, as in "Longitude (W)". */
  negative: boolean;
}

export interface Header extends Record<Axis, Column> {
  delimiter: string;
  width: number;
  nameIndex: number;
}

// For each column, the words that may head it, best first.
const HEADINGS = {
  lat: [/^(?:lat|latitud(?:e|ine)?|breitengrad)$/, /^(?:breite|northing|north)$/, /^y$/],
  lon: [/^(?:lon|lng|longitud(?:e|ine)?|längengrad)$/, /^(?:long|länge|easting|east)$/, /^x$/],
  name: [/^(?:name|nom|nombre|label|title)$/, /^(?:point|station|site|place|waypoint|id)$/],
};

function cellsOf(text: string, delimiter: string): string[] {
  if (delimiter === " ") return text.trim().split(/\s+/);
  return parse<string[]>(text, { delimiter, newline: "\n" }).data[0] ?? [];
}

const wordsOf = (cell: string): string[] =>
  cell
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .match(/[a-zä]+/g) ?? [];

/** Of the headings with the best word, the shortest: "Lat" rather than "Lat error". */
function columnOf(headings: string[][], wanted: RegExp[]): number {
  for (const pattern of wanted) {
    const matching = headings.filter((words) => words.some((word) => pattern.test(word)));
    if (matching.length > 0)
      return headings.indexOf(matching.reduce((best, words) => (words.length < best.length ? words : best)));
  }
  return -1;
}

export function readHeader(text: string): Header | null {
  if (!/lat|breite|north|y/i.test(text) || /\d[.,]\d/.test(text)) return null;
  const delimiter = ["\t", ";", "|", ","].find((mark) => text.includes(mark)) ?? " ";
  const cells = cellsOf(text, delimiter);
  const headings = cells.map(wordsOf);
  const [lat, lon] = [HEADINGS.lat, HEADINGS.lon].map((wanted) => columnOf(headings, wanted));
  // A sentence that mentions both is a title, and a line with numbers of its own is data.
  if (lat < 0 || lon < 0 || lat === lon || (delimiter === " " && Math.abs(lat - lon) > 1)) return null;
  if ("lat" in readLine(text)) return null;

  const column = (index: number): Column => ({
    index,
    negative:
      headings[index].some((word) => /^(?:s|w|south|west)$/.test(word)) &&
      !headings[index].some((word) => /^[ne]$/.test(word)),
  });
  const others = headings.map((words, i) => (i === lat || i === lon ? [] : words));
  return {
    delimiter,
    width: cells.length,
    lat: column(lat),
    lon: column(lon),
    nameIndex: columnOf(others, HEADINGS.name),
  };
}

/** Commas and spaces also occur inside names and numbers, so with them the count of cells must agree. */
function fits(cells: string[], { delimiter, width, lat, lon }: Header): boolean {
  if (delimiter === " ") return cells.length === width && !/[,;]$/.test(cells[Math.min(lat.index, lon.index)]);
  return cells.length > 1 && (delimiter !== "," || cells.slice(width).every((cell) => cell.trim() === ""));
}

/** Reads a line by its header's columns. */
export function readRow(text: string, header: Header): LineResult {
  const { delimiter, nameIndex } = header;
  const cells = cellsOf(text, delimiter);
  if (!fits(cells, header)) return readLine(text, { lonFirst: header.lon.index < header.lat.index });

  const plainCell = (index: number): string => plainText(cells[index] ?? "").trim();
  const hasLetterCells = /^[NS],[EW]$/i.test(`${plainCell(header.lat.index + 1)},${plainCell(header.lon.index + 1)}`);
  const read = (axis: Axis): number | Refusal => {
    const { index, negative } = header[axis];
    const angle = readAngle(plainCell(index) + (hasLetterCells ? plainCell(index + 1) : ""), axis);
    if (typeof angle !== "number") return angle.problem === "noPair" ? { problem: "columns" } : angle;
    if (!negative) return angle;
    return angle < 0 ? { problem: "compass" } : 0 - angle;
  };
  const lat = read("lat");
  const lon = read("lon");
  if (typeof lat !== "number") return lat;
  if (typeof lon !== "number") return lon;

  const twin = { [header.lat.index]: header.lon.index, [header.lon.index]: header.lat.index };
  const name =
    cells[nameIndex] ?? cells.find((cell, i) => !(i in twin) && !hasLetterCells && /[^-+\d\s.,:]/.test(cell));
  const swapped = unparse([cells.map((_, i) => cells[twin[i] ?? i].trim())], { delimiter });
  return checkRange({ lat, lon, name: tidyName(name ?? "") || undefined, swapped });
}
