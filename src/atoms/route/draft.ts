import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import type { Draft } from "@/data/route";
import { succeeds } from "../saving";
import { storageAtom } from "../services";
import { stored } from "../stored";

export function newDraft(content: Partial<Pick<Draft, "name" | "source" | "waypoints">> = {}): Draft {
  const blank = {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    name: null,
    waypoints: [],
    ground: {},
    savedAt: null,
  };
  return { ...blank, source: "manual", unsaved: "waypoints" in content, ...content };
}

export const draft = stored(newDraft(), (storage) => storage.draft.load());

export const draftIdAtom = atom((get) => get(draft.value).id);

/** False while the latest change to the draft could not be written. */
export const draftKeptAtom = atom(true);

/** The change shows at once, and is then written. */
export const changeDraftAtom = atom(null, async (get, set, change: Partial<Draft>) => {
  const changed = { ...get(draft.value), ...change };
  set(draft.value, changed);
  set(draftKeptAtom, await succeeds(() => get(storageAtom).draft.save(changed)));
});

export const makeRoomForDraftAtom = atom(null, async (get, set) => {
  await succeeds(get(storageAtom).cache.clear);
  await set(changeDraftAtom, {});
});
