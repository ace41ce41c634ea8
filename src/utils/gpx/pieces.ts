import type { Work } from "../work";
import { childrenOf, parseSoundXml, parseXml, type XmlElement } from "./xml";

// The parser is fed a file's points in pieces, which is quicker, takes less memory and lets the screen draw between
// them. Each piece leaves a marked point behind in the file's frame. If every piece is well formed, and every mark
// comes back from the frame as a point, then the result is that of parsing the file whole.

export const PIECE_MARK = "spotheight-piece";
const PIECE_LENGTH = 32_000;

const SPACE = String.raw`[ \t\r\n]`;
const NAME = String.raw`[A-Za-z_][\w:.-]*`;
const VALUE = `(?:"[^"<&]*"|'[^'<&]*')`;
const TEXT = "[^<&]*";
const PREFIX = String.raw`(?:[A-Za-z_]\w*:)?`;
const POINT_TAG = `${PREFIX}(?:trk|rte)pt`;

/** An element that we never read, plain enough that matching it proves it well formed. Its name is capture `group`. */
function unread(group: number, depth: number): string {
  const children = depth > 1 ? `(?:${unread(group + 1, depth - 1)}${TEXT})*` : "";
  return `<(${NAME})(?<!ele|rpt)(?: ${NAME}=${VALUE})? ?(?:/>|>${TEXT}${children}</\\${group}>)`;
}

// Captures the tag (1), the coordinates (2) and the height's element (7).
const PLAIN_POINT = new RegExp(
  `<(${POINT_TAG})(${SPACE}+(?:lat=${VALUE}${SPACE}+lon=|lon=${VALUE}${SPACE}+lat=)${VALUE})${SPACE}*(?:/>|>${SPACE}*` +
    `(?:${unread(3, 4)}${SPACE}*)*(?:(<(${PREFIX}ele)>${TEXT}</\\8>)${SPACE}*(?:${unread(9, 4)}${SPACE}*)*)?</\\1>)${SPACE}*`,
  "y",
);
const ANY_POINT = new RegExp(`<(${POINT_TAG})(?:[^<>]*/>|[^]*?(?:</\\1>|$))${SPACE}*`, "y");
const POINT_OR_COMMENT = new RegExp(`<${POINT_TAG}(?=${SPACE})|<!--[^]*?(?:-->|$)`, "g");

export interface Piece {
  tag: string;
  xml: string;
  count: number;
  /** Every point matched the plain pattern, so the piece needs no validating. */
  plain: boolean;
}

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Takes neighbouring points from `start` on, leaving out of the plain ones whatever we never read. */
function takePiece(text: string, start: number, tag: string): Piece & { end: number } {
  const points: string[] = [];
  let [end, plain] = [start, true];
  while (end - start < PIECE_LENGTH) {
    const lean = matchAt(PLAIN_POINT, text, end);
    const point = lean ?? matchAt(ANY_POINT, text, end);
    if (point?.[1] !== tag) break;
    points.push(lean ? `<${tag}${lean[2]}>${lean[7] ?? ""}</${tag}>` : point[0]);
    plain &&= lean !== null;
    end += point[0].length;
  }
  return { tag, xml: points.join(""), count: points.length, plain, end };
}

/** Stops early, with null, once more than `mostPoints` points of one kind have been seen. */
export function* cutIntoPieces(text: string, mostPoints: number): Work<{ frame: string; pieces: Piece[] } | null> {
  // A piece would not know the entities that a document type declares.
  if (text.includes("<!ENTITY") || text.includes(PIECE_MARK)) return { frame: text, pieces: [] };
  const pieces: Piece[] = [];
  const counts: Record<string, number> = {};
  let [frame, copied, at] = ["", 0, 0];
  for (let found; (found = matchAt(POINT_OR_COMMENT, text, at));) {
    at = found.index + found[0].length;
    if (found[0].startsWith("<!")) continue;
    const piece = takePiece(text, found.index, found[0].slice(1));
    counts[piece.tag] = (counts[piece.tag] ?? 0) + piece.count;
    if (counts[piece.tag] > mostPoints) return null;
    frame += `${text.slice(copied, found.index)}<${piece.tag} ${PIECE_MARK}="${pieces.push(piece) - 1}"/>`;
    at = copied = piece.end;
    yield at / text.length;
  }
  return { frame: frame + text.slice(copied), pieces };
}

/** A piece's points, or null if it is not well formed by itself. */
export function parsePiece({ tag, xml, plain }: Piece): XmlElement[] | null {
  const parsed = (plain ? parseSoundXml : parseXml)(`<${PIECE_MARK}>${xml}</${PIECE_MARK}>`);
  return parsed && childrenOf(childrenOf(parsed, PIECE_MARK)[0], tag.replace(/.*:/, ""));
}
