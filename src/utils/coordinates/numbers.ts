import { decimal, spanOf, toNumber } from "./plain-text";
import type { Finding, Form, Line } from "./types";

interface Token {
  text: string;
  start: number;
  end: number;
}

type Neighbours = [Token, Token];

// A number stands between separators. It has a decimal comma only if no other comma ties it to what is beside it.
const NUMBER = new RegExp(
  String.raw`(?<=^|[\s;|"([{=@]|\D:)[+-]?\d+,\d+(?:[eE][+-]?\d+)?(?=,?(?:$|[\s;|")\]}]))` +
    String.raw`|(?<=^|[\s,;|/"([{=@]|\D:)${decimal(".")}(?=$|[\s,;|/")\]}]|\.$)`,
  "g",
);
const ONE_SEPARATOR = /^[ "]*(?:[,;|\t/][ "]*|[,;]\t)?$/;
const FOUR_BY_COMMAS = /^(\D*?[+-]?\d+),(\d+),\s*([+-]?\d+),(\d+)(\D*)$/;

const hasDecimals = ({ text }: Token): boolean => /[.,]|e-/i.test(text);
const couldBeDegrees = ({ text }: Token): boolean => Math.abs(toNumber(text)) <= 180;

/** Whole degrees could be any two numbers, so they count only alone on the line or in cells of their own. */
function standsAlone(plain: string, [first, second]: Neighbours): boolean {
  const separator = /[,;|\t/]/.exec(plain.slice(first.end, second.start))?.[0];
  const before = plain.slice(0, first.start).replace(/[ "([{]/g, "");
  const after = plain.slice(second.end).replace(/[ ")\]}]/g, "");
  if (separator === undefined) return before + after === "";
  const cells = `${before}\n${after}`.split(separator);
  return separator !== "/" && cells.includes("\n") && !cells.includes("");
}

function pairOf({ text, plain, hint }: Line, [first, second]: Neighbours): Finding {
  const span = { start: first.start, end: second.end };
  const between = plain.slice(first.end, second.start);
  const rewritten = (a: string, b: string): string =>
    text.slice(0, span.start) + a + between + b + text.slice(span.end);

  if ((first.text + second.text).includes(",") && between.trim() === ",") {
    return {
      problem: "decimalCommas",
      fix: rewritten(first.text.replace(",", "."), second.text.replace(",", ".")),
      ...span,
    };
  }
  const [lat, lon] = hint?.lonFirst ? [second, first] : [first, second];
  return { lat: toNumber(lat.text), lon: toNumber(lon.text), swapped: rewritten(second.text, first.text), ...span };
}

const countDecimals = ({ text }: Token): number => /[.,](\d+)/.exec(text)?.[1].length ?? 0;

/** True if the first token of `pair` may be an id or a chainage: `nextPair` overlaps it and is much more precise. */
function startsWithId(pair: Neighbours, nextPair: Neighbours): boolean {
  if (nextPair[0] !== pair[1] || Math.abs(toNumber(pair[1].text)) > 90) return false;
  return nextPair.every(
    (token) => couldBeDegrees(token) && countDecimals(token) >= Math.max(4, countDecimals(pair[0]) + 2),
  );
}

/** True if `other` is a separate, different pair within one degree of `pair`. */
function isSecondPoint(pair: Neighbours, other: Neighbours): boolean {
  const differences = pair.map((token, index) => Math.abs(toNumber(token.text) - toNumber(other[index].text)));
  return (
    other[0] !== pair[1] && differences.some((degrees) => degrees > 0) && differences.every((degrees) => degrees < 1)
  );
}

/** Two plain numbers side by side, perhaps among an id, a name and further columns. */
export const parsePlainNumbers: Form = (line) => {
  const { text, plain, hint } = line;
  const numbers = Array.from(plain.matchAll(NUMBER), (match): Token => ({ text: match[0], ...spanOf(match) }));
  const neighbours = numbers
    .slice(1)
    .map((second, i): Neighbours => [numbers[i], second])
    .filter(([first, second]) => ONE_SEPARATOR.test(plain.slice(first.end, second.start)));
  if (neighbours.length === 0) return null;

  const decimals = neighbours.filter((pair) => pair.every(hasDecimals));
  // Under a header the pair need not come first, so a line that does not fit its columns must leave no choice.
  const isAmbiguous = hint
    ? decimals.slice(1).some((pair) => pair.every(couldBeDegrees))
    : decimals.length > 1 && startsWithId(decimals[0], decimals[1]);
  if (decimals.some((pair) => isSecondPoint(decimals[0], pair)))
    return { problem: "multiplePoints", start: decimals[0][0].start, end: plain.length };
  if (decimals.length > 0 && !isAmbiguous) return pairOf(line, decimals[0]);
  if (numbers.length === 2 && standsAlone(plain, neighbours[0])) return pairOf(line, neighbours[0]);

  // Placed at the line's end, so that any other form's finding goes first.
  const span = { start: plain.length, end: plain.length };
  if (FOUR_BY_COMMAS.test(text))
    return { problem: "decimalCommas", fix: text.replace(FOUR_BY_COMMAS, "$1.$2, $3.$4$5"), ...span };
  return { problem: neighbours.some((pair) => !pair.some(couldBeDegrees)) ? "projected" : "unclear", ...span };
};

/** `46,5` alone on a line is two whole degrees: with no other separator, its comma cannot be a decimal one. */
export const wholeDegrees: Form = (line) => {
  const match = /^[ ([]*([+-]?\d+),([+-]?\d+)[ )\]]*$/.exec(line.plain);
  if (!match) return null;
  const comma = line.plain.indexOf(",");
  return pairOf(line, [
    { text: match[1], start: comma - match[1].length, end: comma },
    { text: match[2], start: comma + 1, end: comma + 1 + match[2].length },
  ]);
};
