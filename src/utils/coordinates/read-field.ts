import type { Point } from "@/data/geo";
import { readAngle } from "./angles";
import { plainText, withoutInvisibles } from "./plain-text";
import { rangeProblem } from "./read-line";
import { readPaste } from "./read-paste";
import type { Axis, Refusal } from "./types";

/** One coordinate, typed into a field of its own. */
export function readField(text: string, axis: Axis): number | Refusal {
  const angle = readAngle(
    plainText(withoutInvisibles(text))
      .trim()
      .replace(/(\d)[.,]$/, "$1"),
    axis,
  );
  const problem = typeof angle === "number" && rangeProblem({ lat: 0, lon: 0, [axis]: angle });
  return problem ? { problem } : angle;
}

/** The point, when a whole pair has been put into one field. `46,5` is one number there. */
export function pairInField(text: string): Point | null {
  if (/^\s*\S?\d+,\d+\s*$/.test(withoutInvisibles(text))) return null;
  const paste = readPaste(text);
  return "points" in paste && paste.points.length === 1 ? paste.points[0] : null;
}
