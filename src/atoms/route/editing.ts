import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import { MAX_WAYPOINTS } from "@/constants/limits";
import type { Draft } from "@/data/route";
import { t } from "@/i18n";
import { findAt } from "@/utils/geo/point-key";
import { append, withFailedPending, type Edit, type Place } from "@/utils/route/edits";
import { noticeAtom } from "../prompts";
import { blockTapsAtom } from "../tap-guard";
import { changeDraftAtom, draft } from "./draft";
import { fetchHeightsAtom, retryHeightsAtom } from "./heights";
import { waypointsAtom } from "./measured";
import { chosenPassAtom, clearMarksAtom, needsFramingAtom, placingAtom, userFixAtom } from "./view";

const UNDO_STEPS = 200;

type Step = Pick<Draft, "waypoints" | "unsaved">;
export const historyAtom = atom<Record<"undo" | "redo", Step[]>>({ undo: [], redo: [] });

const stepOf = ({ waypoints, unsaved }: Step): Step => ({ waypoints, unsaved });

const showStepAtom = atom(null, (_get, set, step: Step) => {
  set(clearMarksAtom);
  void set(changeDraftAtom, step);
  void set(fetchHeightsAtom);
});

/** Makes an edit as one undo step, and tells whether it changed anything. */
export const editAtom = atom(null, (get, set, edit: Edit) => {
  const before = get(draft.value);
  const waypoints = edit(before.waypoints, randomUUID);
  if (waypoints === before.waypoints) return false;
  const fits = waypoints.length <= MAX_WAYPOINTS;
  // Clearing the notice withdraws an offer to undo, which would now undo something else.
  set(noticeAtom, fits ? null : { message: t("route.limit", { limit: MAX_WAYPOINTS }) });
  if (!fits) return false;
  set(historyAtom, { undo: [...get(historyAtom).undo, stepOf(before)].slice(-UNDO_STEPS), redo: [] });
  set(showStepAtom, { waypoints, unsaved: true });
  return true;
});

export const travelAtom = atom(null, (get, set, way: "undo" | "redo") => {
  const history = get(historyAtom);
  const step = history[way].at(-1);
  if (!step) return;
  const back = way === "undo" ? "redo" : "undo";
  set(historyAtom, {
    ...history,
    [way]: history[way].slice(0, -1),
    [back]: [...history[back], stepOf(get(draft.value))],
  });
  set(noticeAtom, null);
  set(showStepAtom, { ...step, waypoints: withFailedPending(step.waypoints) });
});

/** Applies `edit` and shows `message` with an Undo action. */
export const editWithNoticeAtom = atom(null, (_get, set, edit: Edit, message: string) => {
  if (!set(editAtom, edit)) return;
  set(blockTapsAtom);
  set(noticeAtom, { message, action: { label: t("common.undo"), onPress: () => set(travelAtom, "undo") } });
});

/** Notes that the saved route has changed or gone, after which no other step of the history matches it. */
export const markSavedAtom = atom(null, (get, set, change: Partial<Draft>) => {
  const { undo, redo } = get(historyAtom);
  const outdated = (step: Step): Step => ({ ...step, unsaved: true });
  set(historyAtom, { undo: undo.map(outdated), redo: redo.map(outdated) });
  return set(changeDraftAtom, change);
});

/** Puts another route in the draft's place, without asking. */
export const replaceDraftAtom = atom(null, (_get, set, next: Draft) => {
  set(historyAtom, { undo: [], redo: [] });
  set(clearMarksAtom);
  set(placingAtom, null);
  set(userFixAtom, null);
  set(chosenPassAtom, 0);
  set(needsFramingAtom, next.waypoints.length > 0);
  const written = set(changeDraftAtom, next);
  set(retryHeightsAtom);
  return written;
});

export const addToRouteAtom = atom(null, async (get, set, place: Place, showRoute: () => void) => {
  const say = (message: string): void =>
    set(noticeAtom, { message, action: { label: t("route.view"), onPress: showRoute } });
  if (!(await set(draft.load))) return say(t("storage.readFailed"));
  if (findAt(get(waypointsAtom).slice(-1), place)) return say(t("route.alreadyLast"));
  if (!set(editAtom, append(place))) return;
  set(needsFramingAtom, true);
  say(t("route.added", { number: get(waypointsAtom).length }));
});
