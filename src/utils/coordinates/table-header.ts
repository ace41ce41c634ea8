import { parse } from "papaparse";
import { readLine } from "./read-line";
import type { Axis } from "./types";

export interface CoordinateColumns {
  degreesIndex: number;
  /** The adjacent columns that may hold the minutes and the seconds. */
  subdivisionIndexes: number[];
  /** The column headed "N/S", "Lat ref" or similar. -1 if there is none. */
  hemisphereIndex: number;
  /** The heading says south or west, as in "Longitude (W)". */
  isNegated: boolean;
}

export interface TableHeader extends Record<Axis, CoordinateColumns> {
  delimiter: string;
  columnCount: number;
  nameIndex: number;
  /** The columns are headed "Northing" and "Easting", so their values may be meters on a grid. */
  mayBeProjected: boolean;
}

// Patterns for normalized headings, in order of precedence.
const COORDINATE_HEADINGS = {
  lat: [
    /\b(?:lat|latdd|latitud(?:e|ine)?|breitengrad)\b/,
    /\b(?:breite|northing)\b|^(?:north|n)(?: (?:deg(?:rees)?|dd|decimal|wgs))*$/,
    /\by(?:coord)?\b/,
  ],
  lon: [
    /\b(?:lon|long?dd|lng|longitud(?:e|ine)?|laengengrad)\b/,
    /\b(?:long|laenge|easting)\b|^(?:east|e)(?: (?:deg(?:rees)?|dd|decimal|wgs))*$/,
    /\bx(?:coord)?\b/,
  ],
};
const HEMISPHERE_HEADINGS = {
  lat: /^n ?s$|\blat\w* (?:ref|hem|dir)/,
  lon: /^e ?w$|\b(?:lon|lng)\w* (?:ref|hem|dir)/,
};
const NAME_HEADINGS = [
  /\b(?:name|nom|nombre|label|title)\b/,
  /\b(?:point|pt|pnt|punkt|station|site|place|waypoint|id|no|nr|number)\b/,
];
/** A merged heading leaves the cells after its first one empty. */
const SUBDIVISION_HEADINGS = [/^$|\bmin(?:utes?)?$|^(?:lat|lon)\w* m$/, /^$|\bsec(?:onds?)?$|^(?:lat|lon)\w* s$/];

export function splitCells(text: string, delimiter: string): string[] {
  if (delimiter === " ") return text.trim().split(/\s+/);
  return parse<string[]>(text, { delimiter, newline: "\n" }).data[0] ?? [];
}

/** Returns the words of `cell` in lower case, separated by single spaces. */
function normalizeHeading(cell: string): string {
  const lowerCase = cell
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/([A-Z])([A-Z][a-z])/g, "$1 $2")
    .toLowerCase();
  return lowerCase
    .replaceAll("ä", "ae")
    .replace(/[^a-z]+/g, " ")
    .trim();
}

/** Returns the index of the shortest heading that the first applicable pattern matches: "Lat", not "Lat error". */
function findColumnIndex(headings: string[], patterns: RegExp[]): number {
  const countWords = (heading: string): number => heading.split(" ").length;
  for (const pattern of patterns) {
    const matches = headings.filter((heading) => pattern.test(heading));
    if (matches.length > 0)
      return headings.indexOf(
        matches.reduce((best, heading) => (countWords(heading) < countWords(best) ? heading : best)),
      );
  }
  return -1;
}

function findCoordinateColumns(headings: string[], axis: Axis): CoordinateColumns | null {
  const hemisphereIndex = headings.findIndex((heading) => HEMISPHERE_HEADINGS[axis].test(heading));
  const otherHeadings = headings.map((heading, index) => (index === hemisphereIndex ? "" : heading));
  const degreesIndex = findColumnIndex(otherHeadings, COORDINATE_HEADINGS[axis]);
  if (degreesIndex < 0) return null;

  const subdivisionIndexes: number[] = [];
  for (const pattern of SUBDIVISION_HEADINGS) {
    const index = degreesIndex + subdivisionIndexes.length + 1;
    if (index >= headings.length || !pattern.test(headings[index])) break;
    subdivisionIndexes.push(index);
  }
  const heading = headings[degreesIndex];
  const isNegated = /\b(?:s|w|south|west)\b/.test(heading) && !/\b[ne]\b/.test(heading);
  return { degreesIndex, subdivisionIndexes, hemisphereIndex, isNegated };
}

export function parseHeader(text: string): TableHeader | null {
  if (!/lat|breite|north|y|\bn\b/i.test(text) || /\d[.,]\d/.test(text)) return null;
  const delimiter = ["\t", ";", "|", ","].find((candidate) => text.includes(candidate)) ?? " ";
  const cells = splitCells(text, delimiter);
  const headings = cells.map(normalizeHeading);
  const lat = findCoordinateColumns(headings, "lat");
  const lon = findCoordinateColumns(headings, "lon");
  if (!lat || !lon || lat.degreesIndex === lon.degreesIndex) return null;

  const indexes = [lat.degreesIndex, lon.degreesIndex];
  const isSentence =
    delimiter === " " && (Math.abs(indexes[0] - indexes[1]) > 1 || headings.join(" ").includes("north east"));
  const isData = "lat" in readLine(text) || (/^(?:north|n)$/.test(headings[lat.degreesIndex]) && /\b\d/.test(text));
  if (isSentence || isData) return null;

  const otherHeadings = headings.map((heading, index) => (indexes.includes(index) ? "" : heading));
  return {
    delimiter,
    columnCount: cells.length,
    lat,
    lon,
    nameIndex: findColumnIndex(otherHeadings, NAME_HEADINGS),
    mayBeProjected: headings[lat.degreesIndex].startsWith("northing"),
  };
}
