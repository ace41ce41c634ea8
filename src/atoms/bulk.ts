import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import { MAX_PASTE_LENGTH } from "@/constants/limits";
import type { HeightResults } from "@/data/reading";
import { t } from "@/i18n";
import {
  readPaste,
  swapPairs,
  withFixes,
  type InvalidLine,
  type Paste,
  type PastedPoint,
} from "@/utils/coordinates/read-paste";
import { newWaypoint, withHeights } from "@/utils/route/edits";
import { noticeAtom } from "./prompts";
import { newDraft } from "./route/draft";
import { saveAndOpenAtom } from "./route/library";
import { servicesAtom } from "./services";
import { blockTapsAtom } from "./tap-guard";

/** Held in memory only. What was parsed and fetched always belongs to the text as it stands. */
interface BulkSession {
  rawText: string;
  parsed: Paste | null;
  /** Set by Fetch, and new for each. */
  askingId: string | null;
  error: string | null;
}

const EMPTY: BulkSession = { rawText: "", parsed: null, askingId: null, error: null };

export const bulkAtom = atom(EMPTY);
/** The index of the point that is marked in the table and on the chart. */
export const chosenPointAtom = atom<number | null>(null);

/** Parses the text that is given, or else the text in the box. Text over the limit is turned away, and the box stays. */
export const parseAtom = atom(null, (get, set, rawText: string = get(bulkAtom).rawText) => {
  const parsed = readPaste(rawText);
  set(bulkAtom, "error" in parsed ? { ...get(bulkAtom), ...parsed } : { ...EMPTY, rawText, parsed });
  set(chosenPointAtom, null);
});

export const typeAtom = atom(null, (_get, set, rawText: string) => {
  if (rawText.length > MAX_PASTE_LENGTH) set(parseAtom, rawText);
  else set(bulkAtom, { ...EMPTY, rawText });
});

export const fetchAtom = atom(null, (get, set) => {
  if (!get(bulkAtom).parsed) set(parseAtom);
  set(bulkAtom, { ...get(bulkAtom), askingId: randomUUID(), error: null });
});

/** Makes a change to the whole text, with an offer to undo it. */
const replaceAtom = atom(null, (get, set, message: string, change: () => void) => {
  const previous = get(bulkAtom);
  change();
  if (previous.rawText.trim() === "" || previous.rawText === get(bulkAtom).rawText) return;
  function restoreSession(): void {
    set(chosenPointAtom, null);
    set(bulkAtom, previous);
  }
  set(noticeAtom, { message, action: { label: t("common.undo"), onPress: restoreSession } });
});

export const clearAtom = atom(null, (_get, set) => set(replaceAtom, t("bulk.cleared"), () => set(bulkAtom, EMPTY)));

export const swapPairsAtom = atom(null, (get, set) => {
  set(blockTapsAtom);
  set(replaceAtom, t("bulk.swapped"), () => set(parseAtom, swapPairs(get(bulkAtom).rawText)));
});

export const applyFixesAtom = atom(null, (get, set, lines: InvalidLine[]) => {
  set(blockTapsAtom);
  set(parseAtom, withFixes(get(bulkAtom).rawText, lines));
});

export const pasteAtom = atom(null, async (get, set) => {
  const text = await get(servicesAtom)
    .clipboard.read()
    .catch(() => null);
  if (text?.trim()) set(replaceAtom, t("bulk.replaced"), () => set(parseAtom, text));
  else set(noticeAtom, { message: t(text === null ? "common.copyFailed" : "bulk.clipboardEmpty") });
});

/** Tells whether the route was saved and opened. */
export const saveAsRouteAtom = atom(null, (_get, set, points: PastedPoint[], results: HeightResults = new Map()) => {
  const waypoints = withHeights(
    points.map((point) => newWaypoint(randomUUID(), point)),
    results,
  );
  return set(saveAndOpenAtom, newDraft({ source: "bulk", waypoints }));
});
