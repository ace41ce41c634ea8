import { z } from "zod";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { Favorite } from "@/data/favorite";
import type { LastView } from "@/data/map";
import { TERRAIN_TYPES } from "@/data/reading";
import { APPEARANCES, DISTANCE_UNITS, type Settings } from "@/data/settings";
import { ADDRESS_SCHEMAS } from "@/utils/address";

const id = z.string().min(1).max(100);
const name = z.string().min(1).max(MAX_NAME_LENGTH);
const moment = z.iso.datetime();
const point = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const terrainType = z.enum(TERRAIN_TYPES);

export const settingsSchema = z.object({
  overlayOn: z.boolean(),
  distanceUnit: z.enum(DISTANCE_UNITS),
  appearance: z.enum(APPEARANCES),
  elevationUrl: ADDRESS_SCHEMAS.elevationUrl.nullable(),
  overlayUrl: ADDRESS_SCHEMAS.overlayUrl.nullable(),
  updatedAt: moment.nullable(),
}) satisfies z.ZodType<Settings>;

export const lastViewSchema: z.ZodType<LastView> = z.object({
  view: z.object({ ...point, zoom: z.number() }),
  reading: z
    .object({
      id,
      ...point,
      elevationM: z.number(),
      terrainType,
      isWater: z.boolean(),
      source: z.string(),
      fetchedAt: moment,
    })
    .nullable(),
});

export const favoriteSchema: z.ZodType<Favorite> = z.object({
  id,
  name,
  ...point,
  elevationM: z.number().nullable(),
  terrainType: terrainType.nullable(),
  isWater: z.boolean(),
  createdAt: moment,
  updatedAt: moment,
});
