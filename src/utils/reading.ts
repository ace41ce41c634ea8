import type { Favorite } from "@/data/favorite";
import { PRESETS } from "@/data/presets";
import type { ElevationReading, HeightResult, HeightResults, LookupFailure, ReadingState, Spot } from "@/data/reading";
import { t } from "@/i18n";
import { formatHeight, formatRise } from "./format";
import { findAt } from "./geo/point-key";
import { terrainAt } from "./geo/terrain";
import { latitudeOnMap } from "./map/camera";

/** A position less certain than this may lie on quite different ground. */
export const APPROXIMATE_FROM_M = 100;

/** What the card shows for a spot. Offline, a favorite's own height stands in for one that is not cached. */
export function readingState({ id, point }: Spot, result: HeightResult | undefined, favorite?: Favorite): ReadingState {
  const ok = (elevationM: number, source: string, fetchedAt: string): ReadingState => ({
    status: "ok",
    reading: { id, ...point, elevationM, ...terrainAt(point, elevationM), source, fetchedAt },
  });
  if (!result) return { status: "loading" };
  if (result.status === "ok") return ok(result.elevationM, result.source, result.fetchedAt);
  if (result.status === "failed" && result.reason === "offline" && favorite && favorite.elevationM !== null) {
    return ok(favorite.elevationM, t("reading.favoriteSource"), favorite.updatedAt);
  }
  return result;
}

/** One phrase for a screen reader, or for the card when there is no height. */
export function describeReading(state: ReadingState): string {
  switch (state.status) {
    case "loading":
      return t("reading.loading");
    case "no-data":
      return t("reading.noData");
    case "failed":
      return t(`reading.failure.${state.reason}`);
    case "ok":
      return t("reading.spoken", {
        height: formatHeight(state.reading.elevationM),
        terrain: t(`reading.terrain.${state.reading.terrainType}`),
      });
  }
}

export function describeAccuracy(accuracyM: number): string {
  return t(accuracyM > APPROXIMATE_FROM_M ? "reading.approximate" : "reading.accuracy", {
    distance: formatHeight(accuracyM),
  });
}

/** The small print under a height. */
export function getReadingNotes(reading: ElevationReading, { previous, accuracyM }: Spot): string[] {
  const preset = findAt(PRESETS, reading);
  return [
    reading.isWater && t(reading.elevationM === 0 ? "reading.depthUnknown" : "reading.openWater"),
    accuracyM && describeAccuracy(accuracyM),
    latitudeOnMap(reading.lat) !== reading.lat && t("reading.beyondMap"),
    preset && t("reading.published", { height: formatHeight(preset.publishedM) }),
    t("reading.source", { source: reading.source }),
    previous && t("reading.difference", { rise: formatRise(reading.elevationM - previous.elevationM) }),
  ].filter((note) => typeof note === "string");
}

export function firstFailure(results: HeightResults | undefined): LookupFailure | null {
  return [...(results?.values() ?? [])].find((result) => result.status === "failed")?.reason ?? null;
}
