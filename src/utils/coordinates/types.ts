import type { Point } from "@/data/geo";

export type Axis = keyof Point;

export type Problem =
  | "noPair"
  | "unclear"
  | "decimalCommas"
  | "latRange"
  | "lonRange"
  | "projected"
  | "minutes"
  | "compass"
  | "letterO"
  | "link"
  | "columns"
  | "tooLong"
  | "multiplePoints"
  | "summaryRow"
  | "ambiguousMinutes";

export interface Refusal {
  problem: Problem;
  /** The whole line as it was most likely meant. */
  fix?: string;
}

/** A pair as it is written, before its range is checked. */
export interface Pair extends Point {
  name?: string;
  /** The whole line with the two values exchanged. Forms that say which value is which have none. */
  swapped?: string;
}

/** What a form made of the part of a line from `start` to `end`. */
export type Finding = (Pair | Refusal) & { start: number; end: number };

/** What a header says about a line that does not fit its columns. */
export interface HeaderHint {
  lonFirst: boolean;
}

export interface Line {
  /** As the user wrote it. */
  text: string;
  /** The same, character for character, with typographic signs made plain. */
  plain: string;
  hint?: HeaderHint;
}

/** One way of writing a point. Null when the line holds nothing of the kind. */
export type Form = (line: Line) => Finding | null;
