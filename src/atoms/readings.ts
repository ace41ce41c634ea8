import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import type { Fix, Point } from "@/data/geo";
import type { CameraMove, LastView } from "@/data/map";
import type { ElevationReading, Spot } from "@/data/reading";
import { pointKey } from "@/utils/geo/point-key";
import { saveQuietlyAtom } from "./saving";
import { storageAtom } from "./services";
import { stored } from "./stored";

const THE_ALPS = { lat: 45.6, lon: 8.2, zoom: 5 };
const CLOSE_ZOOM = 11;

export const lastView = stored<LastView>({ view: THE_ALPS, reading: null }, (storage) => storage.lastView.load());

export const rememberViewAtom = atom(null, async (get, set, change: Partial<LastView>) => {
  set(lastView.value, { ...get(lastView.value), ...change });
  await set(saveQuietlyAtom, () => get(storageAtom).lastView.save(get(lastView.value)));
});

/** The latest reading shown on any screen. */
const latestReadingAtom = atom<ElevationReading | null>(null);

export const newSpotAtom = atom(null, (get, _set, place: Point | Fix): Spot => {
  const latest = get(latestReadingAtom);
  return {
    id: randomUUID(),
    point: { lat: place.lat, lon: place.lon },
    previous: latest && pointKey(latest) !== pointKey(place) ? latest : null,
    accuracyM: "accuracyM" in place ? place.accuracyM : undefined,
  };
});

export const mapSpotAtom = atom<Spot | null>(null);
export const mapMoveAtom = atom<CameraMove | null>(null);

export const restoreMapAtom = atom(null, async (get, set) => {
  await set(lastView.load);
  const { reading, accuracyM } = get(lastView.value);
  if (reading) set(mapSpotAtom, { ...set(newSpotAtom, reading), accuracyM, restored: reading });
});

/** Centres the Map tab on a place and reads it. */
export const centerAndReadAtom = atom(null, (get, set, place: Point | Fix) => {
  const spot = set(newSpotAtom, place);
  set(mapSpotAtom, spot);
  set(mapMoveAtom, { kind: "center", point: spot.point, zoom: Math.max(CLOSE_ZOOM, get(lastView.value).view.zoom) });
});

export const noteReadingAtom = atom(null, async (get, set, reading: ElevationReading) => {
  set(latestReadingAtom, reading);
  const onMap = get(mapSpotAtom);
  if (onMap?.id === reading.id && !onMap.restored) await set(rememberViewAtom, { reading, accuracyM: onMap.accuracyM });
});
