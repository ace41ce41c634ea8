import type { Point } from "@/data/geo";
import { readAngle } from "./angles";
import { plainText, withoutInvisibles } from "./plain-text";
import { rangeProblem } from "./read-line";
import { readPaste } from "./read-paste";
import type { Axis, Refusal } from "./types";

const AXIS_LABELS = { lat: /^lat(?:itude)?[ :=]+/i, lon: /^(?:lon(?:g|gitude)?|lng)[ :=]+/i };
/** `45 58.586` could be a pair, or degrees and minutes. */
const AMBIGUOUS_MINUTES = /^[+-]?\d+ +[0-5]?\d(?:[.,]\d+| +[\d.,]+)?$/;
const DECIMAL_COMMA_NUMBER = /^[+-]?\d+,\d+$/;

const normalizeField = (text: string): string => plainText(withoutInvisibles(text)).trim();

/** Parses `text` as the single coordinate of the `axis` field. */
export function readField(text: string, axis: Axis): number | Refusal {
  const angleText = normalizeField(text)
    .replace(AXIS_LABELS[axis], "")
    .replace(/(\d)[.,]$/, "$1");
  if (AMBIGUOUS_MINUTES.test(angleText)) return { problem: "ambiguousMinutes" };
  if (/^https?:/i.test(angleText)) return { problem: "link" };
  const angle = readAngle(angleText, axis);
  const problem = typeof angle === "number" && rangeProblem({ lat: 0, lon: 0, [axis]: angle });
  return problem ? { problem } : angle;
}

/** Returns the point if `text`, the content of one field, is unambiguously a whole pair. */
export function parsePairInField(text: string): Point | null {
  const normalized = normalizeField(text);
  if (DECIMAL_COMMA_NUMBER.test(normalized) || AMBIGUOUS_MINUTES.test(normalized)) return null;
  const paste = readPaste(text);
  return "points" in paste && paste.points.length === 1 ? paste.points[0] : null;
}
