import { atom } from "jotai";
import { evenProfile } from "@/utils/analysis/even-profile";
import { groundLine, groundSamples, isRecorded } from "@/utils/route/ground";
import { measureRoute } from "@/utils/route/measure";
import { draft } from "./draft";

// Each of these is worked out once for a change of the draft, however many parts of the screen use it.

export const waypointsAtom = atom((get) => get(draft.value).waypoints);
export const waypointIndexesAtom = atom((get) => new Map(get(waypointsAtom).map(({ id }, index) => [id, index])));
export const isRouteAtom = atom((get) => get(waypointsAtom).length >= 2);
const groundHeightsAtom = atom((get) => get(draft.value).ground);

export const profileAtom = atom((get) => measureRoute(get(waypointsAtom)));
export const recordedAtom = atom((get) => isRecorded(get(waypointsAtom)));
export const groundSamplesAtom = atom((get) => groundSamples(get(waypointsAtom), get(profileAtom)));

export const unreadGroundAtom = atom((get) => {
  const heights = get(groundHeightsAtom);
  return get(groundSamplesAtom)
    .flat()
    .filter(({ key }) => !(key in heights));
});

/** As much of the ground as has been read. Null for a route with a file's heights. */
export const groundLineAtom = atom((get) =>
  get(recordedAtom) ? null : groundLine(get(profileAtom), get(groundSamplesAtom), get(groundHeightsAtom)),
);

/** Follows the ground once all of it has been read, and the route's own heights until then. */
export const evenProfileAtom = atom((get) => {
  const ground = get(unreadGroundAtom).length === 0 ? get(groundLineAtom) : null;
  return evenProfile(ground ?? get(profileAtom), get(recordedAtom));
});
