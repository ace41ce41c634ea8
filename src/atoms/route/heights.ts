import { atom } from "jotai";
import type { HeightResults, LookupFailure } from "@/data/reading";
import type { Draft } from "@/data/route";
import { pointOfKey } from "@/utils/geo/point-key";
import { firstFailure } from "@/utils/reading";
import { withFailedPending, withHeights } from "@/utils/route/edits";
import { groundFor } from "@/utils/route/ground";
import { toRoute } from "@/utils/route/saved-route";
import { lookUpAtom } from "../lookup";
import { succeeds } from "../saving";
import { changeDraftAtom, draft } from "./draft";
import { groundSamplesAtom, unreadGroundAtom, waypointsAtom } from "./measured";
import { updateRouteAtom } from "./saved";

/** Why the latest attempt to fetch the draft's heights stopped. */
export const heightsFailureAtom = atom<LookupFailure | null>(null);

const attemptAtom = atom<AbortController | null>(null);

/** Heights are not the user's work, so those that arrive after a save go into the saved route too. */
const keepHeightsAtom = atom(null, async (get, set, change: Partial<Draft>) => {
  void set(changeDraftAtom, change);
  const kept = get(draft.value);
  const { id, savedAt, unsaved } = kept;
  if (unsaved || savedAt === null) return;
  const written = await succeeds(() =>
    set(updateRouteAtom, id, (route) => (route.updatedAt === savedAt ? toRoute(kept, route.name, savedAt) : route)),
  );
  if (!written && get(draft.value).id === id) await set(changeDraftAtom, { unsaved: true });
});

const landGroundAtom = atom(null, (get, set, results: HeightResults) => {
  if (firstFailure(results)) return;
  const ground = groundFor(get(groundSamplesAtom), get(draft.value).ground);
  for (const [key, result] of results) ground[key] = result.status === "ok" ? result.elevationM : null;
  void set(keepHeightsAtom, { ground });
});

/** Fetches what the draft lacks: its waypoints' heights, then the ground between them. It takes over from any earlier attempt. */
export const fetchHeightsAtom = atom(null, async (get, set) => {
  get(attemptAtom)?.abort();
  const attempt = new AbortController();
  const { signal } = attempt;
  set(attemptAtom, attempt);

  const pending = get(waypointsAtom).filter(({ fetchStatus }) => fetchStatus === "pending");
  // Results are matched by place, so they land rightly whatever has been edited since they were asked for.
  const onResults = (results: HeightResults): void =>
    void set(keepHeightsAtom, { waypoints: withHeights(get(waypointsAtom), results) });
  const failure = firstFailure(await set(lookUpAtom, pending, { signal, onResults }));
  if (signal.aborted) return;
  if (get(waypointsAtom).some(({ fetchStatus }) => fetchStatus === "failed"))
    return set(heightsFailureAtom, failure ?? get(heightsFailureAtom));

  set(heightsFailureAtom, null);
  const samples = get(unreadGroundAtom).map(({ key }) => pointOfKey(key));
  const ground = await set(lookUpAtom, samples, {
    signal,
    background: true,
    onResults: (results) => set(landGroundAtom, results),
  });
  if (!signal.aborted) set(heightsFailureAtom, firstFailure(ground));
});

export const retryHeightsAtom = atom(null, (get, set) => {
  const waypoints = withFailedPending(get(waypointsAtom));
  if (waypoints !== get(waypointsAtom)) void set(changeDraftAtom, { waypoints });
  set(heightsFailureAtom, null);
  void set(fetchHeightsAtom);
});
