import { MAX_BULK_POINTS, MAX_PASTE_LENGTH } from "@/constants/limits";
import type { Point } from "@/data/geo";
import { t } from "@/i18n";
import { plainText, toNumber, withoutInvisibles } from "./plain-text";
import { readLine, type LineResult } from "./read-line";
import { parseHeader, type TableHeader } from "./table-header";
import { parseRow } from "./table-row";
import type { HeaderHint, Refusal } from "./types";

const MAX_LINE_LENGTH = 2000;
/** Up to this many out-of-range latitudes per valid point count as typos, not as a swapped list. */
const MAX_TYPO_RATIO = 0.2;
// Blank, a row of empty cells, or the rule under a table's headings.
const EMPTY = /^[\s,;|"]*$|^[\s|:+=-]{3,}$/;

/** In KML and GeoJSON, the pairs on the lines after this have the longitude first. */
const LON_FIRST_BLOCK_START = /<coordinates>|"coordinates"/;
/** The lookahead excludes a lone quote, which is a ditto mark. */
const QUOTED_CELL = /(?<=^|[\t;,])"(?![\r\n;,])(?:[^"\t]|""){1,2000}"(?=$|[\t;,])/gm;

export interface PastedPoint extends Point {
  lineNo: number;
  name?: string;
}

export interface InvalidLine extends Refusal {
  lineNo: number;
  text: string;
}

export interface Paste {
  points: PastedPoint[];
  invalidLines: InvalidLine[];
  /** How many sound pairs came after the last one that is kept. */
  overLimit: number;
  /** How many lines with text on them stood above the header. */
  skipped: number;
  /** At least one line does not state which value is the latitude. */
  isSwappable: boolean;
  /** Some lines are valid only when swapped, and every accepted point would still be valid. */
  isProbablyLonFirst: boolean;
}

/** Splits `text` into spreadsheet rows. A trailing line break, or one inside a quoted cell, starts no new row. */
export function splitRows(text: string): string[] {
  return text
    .replace(QUOTED_CELL, (cell) => cell.replace(/[\r\n]+/g, " "))
    .replace(/(?:\r\n|\r|\n)$/, "")
    .split(/\r\n|[\r\n\u2028\u2029]/);
}

/**
 * In a table without a header, a row whose latitude is missing or whole would give its longitude and its height as
 * the pair. It gives itself away by having its pair one column further on than most rows do.
 */
function flagSlippedRows(lines: string[], results: (LineResult | null)[]): (LineResult | null)[] {
  const counts = new Map<string, number>();
  const slippedFrom = results.map((result, i) => {
    if (!result || "problem" in result) return null;
    const cells = plainText(lines[i]).split(/[\t;]/.test(lines[i]) ? /[\t;]/ : ",");
    const column = cells.findIndex(
      (cell, at) => toNumber(cell) === result.lat && toNumber(cells[at + 1] ?? "") === result.lon,
    );
    const layout = `${cells.length}:${column}`;
    if (column >= 0) counts.set(layout, (counts.get(layout) ?? 0) + 1);
    return column > 0 && /^[-+\d\s]*$/.test(cells[column - 1]) ? `${cells.length}:${column - 1}` : "";
  });
  const most = Math.max(1, slippedFrom.filter((layout) => layout !== null).length / 2);
  return results.map((result, i) => ((counts.get(slippedFrom[i] ?? "") ?? 0) > most ? { problem: "unclear" } : result));
}

/** A result for each line, or null for one that is empty, a header, or above the first header. */
function readLines(lines: string[]): { results: (LineResult | null)[]; skipped: number } {
  const headers = lines.map((line) => (line.length > MAX_LINE_LENGTH ? null : parseHeader(line)));
  const firstHeader = headers.findIndex(Boolean);
  let header: TableHeader | null = null;
  let hint: HeaderHint | undefined;
  let skipped = 0;

  const results = lines.map((line, i): LineResult | null => {
    header = headers[i] ?? header;
    if (headers[i] || EMPTY.test(line)) return null;
    if (i < firstHeader) {
      skipped++;
      return null;
    }
    if (line.length > MAX_LINE_LENGTH) return { problem: "tooLong" };
    if (LON_FIRST_BLOCK_START.test(line)) hint = { lonFirst: true };
    return header ? parseRow(line, header) : readLine(line, hint);
  });
  return { results: firstHeader < 0 ? flagSlippedRows(lines, results) : results, skipped };
}

/** Reads each line rightly or says why it cannot. */
export function readPaste(text: string): Paste | { error: string } {
  if (text.length > MAX_PASTE_LENGTH) return { error: t("coordinates.overLimit", { limit: MAX_PASTE_LENGTH / 1e6 }) };
  const lines = splitRows(withoutInvisibles(text));
  const { results, skipped } = readLines(lines);
  const points: PastedPoint[] = [];
  const invalidLines: InvalidLine[] = [];

  results.forEach((result, i) => {
    if (!result) return;
    if ("problem" in result)
      invalidLines.push({ lineNo: i + 1, text: lines[i], problem: result.problem, fix: result.fix });
    else points.push({ lat: result.lat, lon: result.lon, lineNo: i + 1, name: result.name });
  });
  const overLimit = points.splice(MAX_BULK_POINTS).length;
  const isSwappable = results.some((result) => result?.swapped !== undefined);
  const swappedLineCount = invalidLines.filter(({ problem, fix }) => problem === "latRange" && fix).length;
  const isProbablyLonFirst =
    swappedLineCount > points.length * MAX_TYPO_RATIO &&
    points.length + invalidLines.length > 1 &&
    points.every(({ lon }) => Math.abs(lon) <= 90);
  return { points, invalidLines, overLimit, skipped, isSwappable, isProbablyLonFirst };
}

/** The text with some lines replaced, and every line where it was. */
function rewritten(text: string, replacement: (index: number) => string | undefined): string {
  return (
    splitRows(text)
      .map((line, i) => replacement(i) ?? line)
      .join("\n") + (/[\r\n]$/.test(text) ? "\n" : "")
  );
}

export function withFixes(text: string, lines: InvalidLine[]): string {
  const fixes = new Map(lines.map(({ lineNo, fix }) => [lineNo - 1, fix]));
  return rewritten(text, (i) => fixes.get(i));
}

/** Exchanges latitude and longitude on every line that does not itself say which is which. */
export function swapPairs(text: string): string {
  const { results } = readLines(splitRows(withoutInvisibles(text)));
  return rewritten(text, (index) => {
    const result = results[index];
    // A line with a decimal comma fix is swapped too, or applying the fix later would leave it in the old order.
    if (result && "problem" in result && result.problem === "decimalCommas" && result.fix)
      return readLine(result.fix).swapped;
    return result?.swapped;
  });
}
