import { decimal, spanOf, toNumber } from "./plain-text";
import type { Form } from "./types";

const LINK = /\b(?:https?:\/\/|geo:)[^\s"]+/i;
const N = `(${decimal(".")})`;
const PAIR = String.raw`${N}[ +]?,[ +]*${N}(?![\w.+ ])`;

// In order of trust: a pin comes before the middle of the view. Only hosts whose order is known are read, since
// some write the longitude first under the same names.
const PLACES: [host: RegExp, places: string[]][] = [
  [/^geo:/i, [String.raw`[?&]q=${PAIR}(?:\((.*)\))?`, String.raw`^geo:(?!0,0\?.*q=)${PAIR}`]],
  [
    /^https?:\/\/(?:www\.|maps\.)?google\./i,
    [
      `^.*!3d${N}!4d${N}`,
      `[?&](?:q|query|destination|daddr)=(?:loc:)?${PAIR}`,
      `/(?:place|search)/${PAIR}`,
      `^(?!.*/dir/).*/@${PAIR}`,
      `[?&](?:ll|center)=${PAIR}`,
    ],
  ],
  [/^https?:\/\/maps\.apple\.com/i, [`[?&](?:coordinate|q|daddr)=${PAIR}`, `[?&](?:ll|center)=${PAIR}`]],
  [
    /^https?:\/\/(?:www\.)?(?:openstreetmap|osm|opentopomap)\.org/i,
    [`[?&]mlat=${N}&mlon=${N}`, String.raw`#(?:map|marker)=[\d.]+/${N}/${N}`],
  ],
  [/^https?:\/\/(?:www\.)?bing\.com/i, [String.raw`[?&]sp=point\.${N}_${N}`, `[?&]cp=${N}~${N}`]],
];

const READERS = PLACES.map(([host, places]) => ({ host, places: places.map((source) => new RegExp(source, "i")) }));

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    return link;
  }
}

/** A `geo:` address or a map's link. It is read as text and never opened. */
export const link: Form = ({ plain }) => {
  const match = LINK.exec(plain);
  if (!match) return null;
  const address = unescaped(match[0]);
  const place = READERS.find(({ host }) => host.test(address))
    ?.places.map((pattern) => pattern.exec(address))
    .find(Boolean);
  if (!place) return { problem: "link", ...spanOf(match) };
  return { lat: toNumber(place[1]), lon: toNumber(place[2]), name: place[3]?.replaceAll("+", " "), ...spanOf(match) };
};
