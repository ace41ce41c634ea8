import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import type { Favorite } from "@/data/favorite";
import type { Point } from "@/data/geo";
import type { Notice } from "@/data/prompts";
import type { ElevationReading } from "@/data/reading";
import { t } from "@/i18n";
import { findAt } from "@/utils/geo/point-key";
import { askNameAtom, noticeAtom } from "./prompts";
import { saveAtom, saveQuietlyAtom } from "./saving";
import { storageAtom } from "./services";
import { stored } from "./stored";

export const favorites = stored<Favorite[]>([], (storage) => storage.favorites.list());

const without = (list: Favorite[], id: string): Favorite[] => list.filter((favorite) => favorite.id !== id);

const heightOf = (reading?: ElevationReading): Pick<Favorite, "elevationM" | "terrainType" | "isWater"> => ({
  elevationM: reading?.elevationM ?? null,
  terrainType: reading?.terrainType ?? null,
  isWater: reading?.isWater ?? false,
});

// Storage first, so that the list never shows what is not saved.
const putAtom = atom(null, async (get, set, favorite: Favorite) => {
  await set(favorites.load);
  await get(storageAtom).favorites.save(favorite);
  set(favorites.value, [...without(get(favorites.value), favorite.id), favorite]);
});

export const addFavoriteAtom = atom(
  null,
  async (_get, set, { lat, lon }: Point, suggestion: string, reading?: ElevationReading) => {
    const now = new Date().toISOString();
    const favorite = { id: randomUUID(), lat, lon, ...heightOf(reading), createdAt: now, updatedAt: now };
    const saved = await set(askNameAtom, {
      title: t("favorites.nameTitle"),
      suggestion,
      save: (name) => set(saveAtom, () => set(putAtom, { ...favorite, name })),
    });
    if (saved) set(noticeAtom, { message: t("favorites.saved") });
  },
);

export const renameFavoriteAtom = atom(null, (_get, set, favorite: Favorite) =>
  set(askNameAtom, {
    title: t("favorites.renameTitle"),
    suggestion: favorite.name,
    save: (name) => set(saveAtom, () => set(putAtom, { ...favorite, name, updatedAt: new Date().toISOString() })),
  }),
);

const undoOfferAtom = atom<{ notice: Notice; deleted: Favorite[] } | null>(null);

export const deleteFavoriteAtom = atom(null, async (get, set, favorite: Favorite) => {
  if (!(await set(saveAtom, () => get(storageAtom).favorites.remove(favorite.id)))) return;
  set(favorites.value, without(get(favorites.value), favorite.id));

  // A deletion that follows while Undo is still on offer joins it, rather than taking the offer away.
  const offer = get(undoOfferAtom);
  const deleted = [...(offer?.notice === get(noticeAtom) ? without(offer.deleted, favorite.id) : []), favorite];
  const notice: Notice = {
    message: t("favorites.deleted", { count: deleted.length, name: favorite.name }),
    action: {
      label: t("common.undo"),
      onPress: () => set(saveAtom, () => Promise.all(deleted.map((each) => set(putAtom, each)))),
    },
  };
  set(undoOfferAtom, { notice, deleted });
  set(noticeAtom, notice);
});

/** Gives the favorite at a reading's place that reading's height. */
export const refreshFavoriteAtom = atom(null, async (get, set, reading: ElevationReading) => {
  const favorite = findAt(get(favorites.value), reading);
  if (!favorite || favorite.elevationM === reading.elevationM) return;
  await set(saveQuietlyAtom, () => set(putAtom, { ...favorite, ...heightOf(reading) }));
});
