import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { favorites, refreshFavoriteAtom } from "@/atoms/favorites";
import { noteReadingAtom } from "@/atoms/readings";
import type { Favorite } from "@/data/favorite";
import type { ReadingState, Spot } from "@/data/reading";
import { findAt, pointKey } from "@/utils/geo/point-key";
import { readingState } from "@/utils/reading";
import { useHeights } from "./useHeights";

interface Reading {
  state: ReadingState;
  favorite: Favorite | undefined;
  retry: () => void;
}

export function useReading(spot: Spot): Reading {
  const { id, point, restored } = spot;
  const key = pointKey(point);
  const { results, retry } = useHeights(id, [point], restored && new Map([[key, { status: "ok", ...restored }]]));
  const favorite = findAt(useAtomValue(favorites.value), point);
  const result = results?.get(key);
  const state = readingState(spot, result, favorite);

  const noteReading = useSetAtom(noteReadingAtom);
  const refreshFavorite = useSetAtom(refreshFavoriteAtom);
  const onResult = useEffectEvent(() => {
    if (state.status !== "ok") return;
    void noteReading(state.reading);
    if (!restored) void refreshFavorite(state.reading);
  });
  useEffect(() => onResult(), [result]);

  return { state, favorite, retry };
}
