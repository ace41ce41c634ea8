import { MAX_TRACK_POINTS } from "@/constants/limits";
import type { TrackPoint } from "@/data/route";
import { tidyName } from "../names";
import { asPart, type Work } from "../work";
import { cutIntoPieces, parsePiece, PIECE_MARK } from "./pieces";
import { childrenOf, parseXml, textOf, type XmlElement } from "./xml";

export interface GpxPath {
  name: string;
  points: TrackPoint[];
  /** How many points had no usable coordinates. */
  skipped: number;
}

/** Null stands for a point with no usable coordinates. */
type Points = (TrackPoint | null)[];

const CUTTING_SHARE = 0.3;

/** NaN unless the text is a decimal number. Some devices write their language's decimal comma. */
const numberIn = (text: string): number => (/^[-+\d.,e]+$/i.test(text) ? Number(text.replace(",", ".")) : NaN);

function pointOf(element: XmlElement): TrackPoint | null {
  const lat = numberIn(textOf(element, "@lat"));
  const lon = numberIn(textOf(element, "@lon"));
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
  const height = numberIn(textOf(element, "ele"));
  // For "no height", devices write such values as -9999, -32768 and 1e25.
  const isHeight = height > -11_100 && height < 60_000 && height !== -9999;
  return { lat, lon, elevationM: isHeight ? Math.round(height * 100) / 100 : null, gap: false };
}

/** Garmin keeps the road from a route point to the next inside that point. */
function pointsOf(element: XmlElement): Points {
  if (!element.extensions) return [pointOf(element)];
  const road = childrenOf(element, "extensions")
    .flatMap((extensions) => childrenOf(extensions, "RoutePointExtension"))
    .flatMap((extension) => childrenOf(extension, "rpt"));
  return [element, ...road].map(pointOf);
}

function joined(parts: { owner: XmlElement; points: Points }[]): GpxPath {
  const path: GpxPath = { name: "", points: [], skipped: 0 };
  for (const { owner, points } of parts) {
    const usable = points.filter((point) => point !== null);
    path.skipped += points.length - usable.length;
    if (usable.length === 0) continue;
    usable[0].gap = path.points.length > 0;
    for (const point of usable) path.points.push(point);
    path.name ||= tidyName(textOf(owner, "name"));
  }
  return path;
}

/** The tracks or, when they have no point, the routes: files often hold one path as both. */
function pathOf(document: XmlElement | null, read: (element: XmlElement) => Points): GpxPath | null {
  const [gpx] = childrenOf(document ?? {}, "gpx");
  if (!gpx) return null;
  const tracks = joined(
    childrenOf(gpx, "trk").flatMap((owner) =>
      childrenOf(owner, "trkseg").map((segment) => ({ owner, points: childrenOf(segment, "trkpt").flatMap(read) })),
    ),
  );
  const routes = joined(
    childrenOf(gpx, "rte").map((owner) => ({ owner, points: childrenOf(owner, "rtept").flatMap(read) })),
  );
  const path = tracks.points.length > 0 ? tracks : routes;
  return {
    ...path,
    name: path.name || tidyName(textOf(childrenOf(gpx, "metadata")[0], "name") || textOf(gpx, "name")),
  };
}

/** Null when the text is not a well-formed GPX file. */
export const readPathWhole = (text: string): GpxPath | null => pathOf(parseXml(text), pointsOf);

/** Gives what `readPathWhole` gives, a piece at a time. */
export function* readPath(text: string): Work<GpxPath | "too-many-points" | null> {
  const cut = yield* asPart(cutIntoPieces(text, MAX_TRACK_POINTS), 0, CUTTING_SHARE);
  if (!cut) return "too-many-points";

  const unclaimed = new Map<string, Points>();
  for (const [i, piece] of cut.pieces.entries()) {
    const elements = parsePiece(piece);
    if (!elements) return readPathWhole(text);
    unclaimed.set(String(i), elements.flatMap(pointsOf));
    yield CUTTING_SHARE + ((1 - CUTTING_SHARE) * (i + 1)) / cut.pieces.length;
  }

  const path = pathOf(parseXml(cut.frame), (element) => {
    const mark = textOf(element, `@${PIECE_MARK}`);
    const points = unclaimed.get(mark) ?? pointsOf(element);
    unclaimed.delete(mark);
    return points;
  });
  return unclaimed.size === 0 ? path : readPathWhole(text);
}
