import { decimal, spanOf, toNumber } from "./plain-text";
import type { Form } from "./types";

// Forms whose words say which value is which.

const LAT = String.raw`\blat(?:itude)?`;
const LON = String.raw`\b(?:lon(?:g|gitude)?|lng)`;
const IS = String.raw`["'\s:=([)]{0,8}`;
const DOTTED = `(${decimal(".")})`;
const VALUE = String.raw`(${decimal(".,")})°?(?![\w.°']|,\d| ?\d+ ?')`;

const LAT_VALUE = new RegExp(LAT + IS + VALUE, "i");
const LON_VALUE = new RegExp(LON + IS + VALUE, "i");
const LON_THEN_LAT = new RegExp(
  String.raw`(?:\b(?:multi)?point ?z?m? ?\(+\s*(?=[^,]*\))|"coordinates"\s*:\s*\[\s*|<coordinates>\s*|${LON}[\s,/-]{0,3}lat(?:itude)?${IS})${DOTTED}[\s,]+${DOTTED}`,
  "i",
);

/** `lat: 46.5, lon: 8.25` in either order, also as JSON or as a tag's attributes. */
export const labelledValues: Form = ({ plain }) => {
  const lat = LAT_VALUE.exec(plain);
  const lon = lat && LON_VALUE.exec(plain);
  if (!lat || !lon) return null;
  const [first, last] = lat.index < lon.index ? [lat, lon] : [lon, lat];
  const span = /^\s*[<{]/.test(plain) ? { start: 0, end: plain.length } : { start: first.index, end: spanOf(last).end };
  return { lat: toNumber(lat[1]), lon: toNumber(lon[1]), ...span };
};

const MULTIPLE_VERTICES =
  /\b(?:multipoint|(?:multi)?(?:linestring|polygon)) ?z?m? ?\(+[-\d. )]+,|"coordinates"\s*:\s*\[\s*\[/i;

/** `POINT(8.25 46.5)`, GeoJSON, KML and `lon/lat: 8.25, 46.5`. */
export const parseLongitudeFirst: Form = ({ plain }) => {
  if (MULTIPLE_VERTICES.test(plain)) return { problem: "multiplePoints", start: 0, end: plain.length };
  const match = LON_THEN_LAT.exec(plain);
  if (!match) return null;
  const cellEnd = plain.indexOf("\t", spanOf(match).end);
  const span = { start: /^\s*[<{]/.test(plain) ? 0 : match.index, end: cellEnd < 0 ? plain.length : cellEnd };
  if (/^[+-]?\d+,\d+$/.test(match[0].slice(-(match[1].length + match[2].length + 1))))
    return { problem: "unclear", ...span };
  if (/^(?:,[-\d.]+)? +[-\d.]+,[-\d.]+/.test(plain.slice(spanOf(match).end)))
    return { problem: "multiplePoints", ...span };
  return { lat: toNumber(match[2]), lon: toNumber(match[1]), ...span };
};
