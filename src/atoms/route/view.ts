import { atom } from "jotai";
import type { Fix } from "@/data/geo";
import type { CameraMove } from "@/data/map";
import type { Stretch } from "@/data/route";
import { findWhereabouts } from "@/utils/analysis/whereabouts";
import { frameRoute } from "@/utils/map/route-camera";
import { profileAtom } from "./measured";

// What the Route screen points at. None of it is stored.

/** What the next tap on the map does. */
export type Placing = { kind: "drop" } | { kind: "move" | "insert"; id: string };
export const placingAtom = atom<Placing | null>(null);

export const routeMoveAtom = atom<CameraMove | null>(null);
/** The map is to show the whole route when it is next in front. */
export const needsFramingAtom = atom(true);

/** How far along the route the chart is being read. Only the chart's readout and the map follow it. */
export const cursorAtom = atom<number | null>(null);
export const chosenWaypointAtom = atom<string | null>(null);

/** A stretch marked on the map and the chart, by the figure that it belongs to. */
type Highlight = Stretch & { owner: string; zoomsChart?: boolean };
export const highlightAtom = atom<Highlight | null>(null);

export const toggleHighlightAtom = atom(null, (get, set, wanted: Highlight) => {
  const highlight = get(highlightAtom)?.owner === wanted.owner ? null : wanted;
  set(highlightAtom, highlight);
  set(cursorAtom, null);
  set(routeMoveAtom, frameRoute(get(profileAtom), { stretch: highlight }));
});

export const clearMarksAtom = atom(null, (_get, set) => {
  set(highlightAtom, null);
  set(cursorAtom, null);
  set(chosenWaypointAtom, null);
});

export const userFixAtom = atom<(Fix & { time: Date }) | null>(null);
export const chosenPassAtom = atom(0);

export const whereaboutsAtom = atom((get) => {
  const fix = get(userFixAtom);
  return fix && get(profileAtom).lat.length > 1 ? findWhereabouts(get(profileAtom), fix) : null;
});

/** How far along the route the user is, if they are on it. */
export const userAtAtom = atom((get) => {
  const passes = get(whereaboutsAtom)?.passesM ?? [];
  return passes.at(get(chosenPassAtom)) ?? passes.at(0) ?? null;
});
