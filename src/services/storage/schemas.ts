import { z } from "zod";
import { MAX_NAME_LENGTH, MAX_WAYPOINTS } from "@/constants/limits";
import type { Favorite } from "@/data/favorite";
import type { LastView } from "@/data/map";
import { TERRAIN_TYPES } from "@/data/reading";
import { FETCH_STATUSES, ROUTE_SOURCES, type Draft, type Route, type RouteCard } from "@/data/route";
import { APPEARANCES, DISTANCE_UNITS, PREFERENCE_KEYS, type Settings } from "@/data/settings";
import { ADDRESS_SCHEMAS } from "@/utils/address";
import { ENCODED_TRACK } from "@/utils/route/track-codec";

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
  updatedAt: z.partialRecord(z.enum(PREFERENCE_KEYS), moment),
}) satisfies z.ZodType<Settings>;

export const lastViewSchema: z.ZodType<LastView> = z.object({
  view: z.object({ ...point, zoom: z.number() }),
  accuracyM: z.number().nullish(),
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

const waypoint = z.object({
  id,
  name: name.optional(),
  ...point,
  elevationM: z.number().nullable(),
  fetchStatus: z.enum(FETCH_STATUSES),
  recorded: z.literal(true).optional(),
  via: z.string().regex(ENCODED_TRACK).optional(),
  gap: z.literal(true).optional(),
});

const content = {
  id,
  source: z.enum(ROUTE_SOURCES),
  createdAt: moment,
  ground: z.record(z.string(), z.number().nullable()),
};
const listed = {
  id,
  name,
  createdAt: moment,
  updatedAt: moment,
  totalDistanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
};

export const draftSchema: z.ZodType<Draft> = z.object({
  ...content,
  name: name.nullable(),
  savedAt: moment.nullable(),
  unsaved: z.boolean(),
  waypoints: z.array(waypoint).max(MAX_WAYPOINTS),
});

export const routeSchema: z.ZodType<Route> = z.object({
  ...content,
  ...listed,
  steepestGradePct: z.number().nullable(),
  steepestSegmentIndex: z.int().nullable(),
  waypoints: z
    .array(waypoint.extend({ routeId: id, order: z.int() }))
    .min(2)
    .max(MAX_WAYPOINTS),
});

export const routeCardSchema: z.ZodType<RouteCard> = z.object({
  ...listed,
  missingHeights: z.int(),
  outline: z.array(z.number()),
});
