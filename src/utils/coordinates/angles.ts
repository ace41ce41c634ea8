import { decimal, spanOf, toNumber } from "./plain-text";
import type { Axis, Finding, Form, Pair, Refusal } from "./types";

// Degrees, minutes and seconds. Only the last part may have decimals.
const LAST = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SECONDS = `(?:"|'')`;
const MARKED = String.raw`\d{1,3} ?° ?\d{1,2}(?: ?' ?| )${LAST}(?: ?${SECONDS})?|\d{1,3} ?° ?${LAST}(?: ?')?|${LAST} ?°`;
const FULLY_MARKED = String.raw`[+-]?(?:\d{1,3} ?° ?(?:\d{1,2} ?' ?${LAST} ?${SECONDS}|${LAST} ?')|${LAST} ?°)`;
const ANGLE = String.raw`[+-]?(?:${MARKED}|(?:\d{1,3}[ :-]){0,2}${LAST})`;
const LETTER = "north|south|east|west|[NSEWO]";

const BEFORE = String.raw`(?<![\w.°'+-])`;
const BETWEEN = String.raw`[\s,;/|"]{0,40}`;
const AFTER = String.raw`(?![\w°'\u00c0-\u024f]|\.\d)`;

const pattern = (source: string): RegExp => new RegExp(BEFORE + source + AFTER, "i");
const LETTERS_LAST = pattern(String.raw`(${ANGLE})[\s,;]{0,2}(${LETTER})\.?${BETWEEN}(${ANGLE})[\s,;]{0,2}(${LETTER})`);
const LETTERS_FIRST = pattern(String.raw`(${LETTER})[\s:]{0,2}(${ANGLE})${BETWEEN}(${LETTER})[\s:]{0,2}(${ANGLE})`);
const NO_LETTERS = pattern(`(${FULLY_MARKED})${BETWEEN}(${FULLY_MARKED})`);

const ONE_DECIMAL = new RegExp(`^${decimal(".,")}$`);
const ONE_ANGLE = new RegExp(`^(?:(${LETTER}) ?(${ANGLE})|(${ANGLE}) ?(${LETTER})|([+-]?(?:${MARKED})))$`, "i");

const partsOf = (angle: string): number[] => (angle.match(/\d+(?:[.,]\d+)?/g) ?? []).map(toNumber);
const axisOf = (letter: string): Axis => (/^[ns]/i.test(letter) ? "lat" : "lon");

function degreesOf(angle: string, letter = ""): number | Refusal {
  const [degrees, minutes = 0, seconds = 0] = partsOf(angle);
  const minus = angle.startsWith("-");
  if (/^o/i.test(letter)) return { problem: "letterO" };
  if (minus && /^[ne]/i.test(letter)) return { problem: "compass" };
  if (minutes >= 60 || seconds >= 60) return { problem: "minutes" };
  const size = minutes + seconds === 0 ? degrees : Number((degrees + minutes / 60 + seconds / 3600).toFixed(10));
  return minus || /^[sw]/i.test(letter) ? 0 - size : size;
}

/** One coordinate alone, as in a field or a table's cell. */
export function readAngle(plain: string, axis: Axis): number | Refusal {
  if (ONE_DECIMAL.test(plain)) return toNumber(plain);
  const match = ONE_ANGLE.exec(plain);
  if (!match) return { problem: "noPair" };
  const letter: string | undefined = match[1] ?? match[4];
  return letter && axisOf(letter) !== axis
    ? { problem: "compass" }
    : degreesOf(match[2] ?? match[3] ?? match[5], letter);
}

function pairOf(first: string, second: string, firstLetter?: string, secondLetter?: string): Pair | Refusal {
  // An unmarked part that only one of the two has may be an id or a height.
  const surplus = partsOf(first).length - partsOf(second).length;
  if (surplus !== 0 && /\d$/.test(surplus > 0 ? first : second)) return { problem: "unclear" };

  const a = degreesOf(first, firstLetter);
  const b = degreesOf(second, secondLetter);
  if (typeof a !== "number") return a;
  if (typeof b !== "number") return b;
  if (!firstLetter || !secondLetter) return { lat: a, lon: b };
  if (axisOf(firstLetter) === axisOf(secondLetter)) return { problem: "compass" };
  return axisOf(firstLetter) === "lat" ? { lat: a, lon: b } : { lat: b, lon: a };
}

/** A match that has more of an angle beside it is only a piece of one, written in a way that we do not know. */
function whole(match: RegExpExecArray, pair: Pair | Refusal): Finding {
  const span = spanOf(match);
  const before = match.input.slice(Math.max(0, span.start - 12), span.start);
  const after = match.input.slice(span.end, span.end + 12);
  const cutBefore =
    /\d *(?:°|'|deg|[dm]) *$/i.test(before) ||
    (/\d +$/.test(before) && /^\d[^°]*$/.test(match[0]) && partsOf(match[0]).length < 6);
  const cutAfter =
    /^ *[\d.]+ ?['"]/.test(after) || (/^ {2,}\d\d?\b/.test(after) && /(?:^|[^\d.,])\d+ ?[°']?$/.test(match[0]));
  return { ...(cutBefore || cutAfter ? { problem: "unclear" } : pair), ...span };
}

/** `13°30'00"S 72°15'00"W`, `13.5 S, 72.25 W` */
export const lettersLast: Form = ({ plain }) => {
  const match = LETTERS_LAST.exec(plain);
  return match && whole(match, pairOf(match[1], match[3], match[2], match[4]));
};

/** `S 13° 30.000 W 072° 15.000` */
export const lettersFirst: Form = ({ plain }) => {
  const match = LETTERS_FIRST.exec(plain);
  return match && whole(match, pairOf(match[2], match[4], match[1], match[3]));
};

/** `51°30'00" -0°07'30"` */
export const signedAngles: Form = ({ text, plain, hint }) => {
  const match = NO_LETTERS.exec(plain);
  if (!match) return null;
  const [all, first, second] = match;
  const { start, end } = spanOf(match);
  const swapped = text.slice(0, start) + second + all.slice(first.length, -second.length) + first + text.slice(end);
  return whole(match, { ...(hint?.lonFirst ? pairOf(second, first) : pairOf(first, second)), swapped });
};
