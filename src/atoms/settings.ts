import { atom } from "jotai";
import { DEFAULT_ADDRESSES } from "@/constants/addresses";
import { DEFAULT_SETTINGS, PREFERENCE_KEYS, type Settings } from "@/data/settings";
import { saveAtom } from "./saving";
import { storageAtom } from "./services";
import { stored } from "./stored";

export const settings = stored(DEFAULT_SETTINGS, (storage) => storage.settings.load());

export const appearanceAtom = atom((get) => get(settings.value).appearance);
export const distanceUnitAtom = atom((get) => get(settings.value).distanceUnit);
export const overlayOnAtom = atom((get) => get(settings.value).overlayOn);
export const elevationUrlAtom = atom((get) => get(settings.value).elevationUrl ?? DEFAULT_ADDRESSES.elevation);
export const overlayUrlAtom = atom((get) => get(settings.value).overlayUrl ?? DEFAULT_ADDRESSES.overlay);

/** The change shows at once. Tells whether it was also saved. */
export const changeSettingsAtom = atom(null, (get, set, change: Partial<Settings>) => {
  const formerUrl = get(elevationUrlAtom);
  const updatedAt = { ...get(settings.value).updatedAt };
  for (const key of PREFERENCE_KEYS) if (key in change) updatedAt[key] = new Date().toISOString();
  set(settings.value, { ...get(settings.value), updatedAt, ...change });
  return set(saveAtom, async () => {
    const storage = get(storageAtom);
    if (get(elevationUrlAtom) !== formerUrl) await storage.cache.clear();
    await storage.settings.save(get(settings.value));
  });
});
