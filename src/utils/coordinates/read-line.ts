import type { Point } from "@/data/geo";
import { tidyName } from "../names";
import { lettersFirst, lettersLast, signedAngles } from "./angles";
import { labelledValues, parseLongitudeFirst } from "./labelled";
import { link } from "./links";
import { parsePlainNumbers, wholeDegrees } from "./numbers";
import { plainText } from "./plain-text";
import type { Finding, Form, HeaderHint, Pair, Problem, Refusal } from "./types";

/** Every way of writing a point that the app reads. The first match on a line wins, unless a later one has degree signs. */
const FORMS: Form[] = [
  link,
  parseLongitudeFirst,
  labelledValues,
  lettersLast,
  lettersFirst,
  signedAngles,
  wholeDegrees,
  parsePlainNumbers,
];

/** Too large to be a slip of the finger: metres on a grid. */
const PROJECTED = 1000;
const ONLY_COMPASS_WORDS = /^(?:[\s,;°]*\b(?:north|south|east|west|[NSEWO])\b)+[\s,;]*$/i;
const SUMMARY_ROW_NAME = /^(?:(?:grand |sub)?totals?|sum|average|mean):?$/i;
const SOUTH_OR_WEST = /\b[swo]/i;

export type LineResult = Pair | (Refusal & Pick<Pair, "swapped">);

export function rangeProblem({ lat, lon }: Point): Problem | null {
  if (Math.abs(lat) > PROJECTED && Math.abs(lon) > PROJECTED) return "projected";
  if (Math.abs(lat) > 90) return "latRange";
  return Math.abs(lon) > 180 ? "lonRange" : null;
}

export function validatePair(pair: Pair): LineResult {
  if (SUMMARY_ROW_NAME.test(pair.name ?? "")) return { problem: "summaryRow" };
  const problem = rangeProblem(pair);
  if (!problem) return pair;
  const { lat, lon, swapped } = pair;
  return { problem, swapped, fix: rangeProblem({ lat: lon, lon: lat }) ? undefined : swapped };
}

function cellsOf(text: string): string[] {
  return (text.match(/"(?:[^"]|"")*"|[^\t,;|"]+/g) ?? [])
    .map((cell) => tidyName(cell.replace(/^"|"$/g, "").replaceAll('""', '"')))
    .map((cell) => cell.replace(/^(?:[-–—*•:)\]}.]+|\d+[.)])(?: |$)|(?:^| )[-–—=@([{]+$|:(?: [([{])?$/g, "").trim())
    .filter((cell) => /[^\s,;|()[\]{}]/.test(cell));
}

/** The first words beside the pair or, failing those, an id before it. */
function findAdjacentName(before: string, after: string): string | undefined {
  const leading = cellsOf(before);
  return [...leading, ...cellsOf(after)].find((cell) => !/^[-+\d. ]+(?:m|ft)?$|\d°/.test(cell)) ?? leading[0];
}

const isRival = (a: Finding, b: Finding): boolean =>
  "lat" in a && "lat" in b && (a.lat !== b.lat || a.lon !== b.lon) && b.start < a.end && b.end > a.end;

/** Bare numbers can be anything, such as `8,611` meters, so a separate pair with degree signs takes precedence. */
function selectFinding(findings: Finding[], plain: string): Finding | undefined {
  const [first, ...others] = [...findings].sort((a, b) => a.start - b.start);
  const getText = ({ start, end }: Finding): string => plain.slice(start, end);
  if (!first || /[a-z°]/i.test(getText(first))) return first;
  return others.find((other) => other.start >= first.end && /°.*[NSEW]/.test(getText(other))) ?? first;
}

/** Reads a line that no header explains. */
export function readLine(text: string, hint?: HeaderHint): LineResult {
  const plain = plainText(text);
  const findings = /\d/.test(plain) ? FORMS.flatMap((form) => form({ text, plain, hint }) ?? []) : [];
  const found = selectFinding(findings, plain);
  if (!found) return { problem: "noPair" };
  if ("problem" in found) return { problem: found.problem, fix: found.fix };
  if (findings.some((other) => isRival(found, other))) return { problem: "unclear" };

  // Quotes that belong to the pair's own cells would throw the rest out of step.
  const before = text.slice(0, found.start).replace(/(^|[\s,;|])"$/, "$1");
  const after = text.slice(found.end).replace(/^"/, "");
  // A stray "S", "W" or minus sign may be meant to put the point in the other hemisphere.
  if ([before, after].some((rest) => ONLY_COMPASS_WORDS.test(rest) && SOUTH_OR_WEST.test(rest)))
    return { problem: "compass" };
  if (/^ ?[SWO][\s,;]/.test(after)) return { problem: "compass" };
  if (before.trimEnd().endsWith("−")) return { problem: "unclear" };

  const name = tidyName(found.name ?? "") || findAdjacentName(before, after);
  return validatePair({ lat: found.lat, lon: found.lon, name, swapped: found.swapped });
}
