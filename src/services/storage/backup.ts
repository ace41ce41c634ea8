import { z } from "zod";
import type { Favorite } from "@/data/favorite";
import type { Route } from "@/data/route";
import { PREFERENCE_KEYS, type Settings } from "@/data/settings";
import { pointKey } from "@/utils/geo/point-key";
import type { AppStorage } from "./index";
import { FORMAT_VERSION, UNREADABLE, type Contents, type Opened } from "./records";
import { favoriteSchema, routeSchema, settingsSchema } from "./schemas";

const FORMAT_NAME = "spotheight-backup";

// The URLs are omitted, so a backup file can neither reveal nor change where coordinates are sent.
const preferencesSchema = settingsSchema.omit({ elevationUrl: true, overlayUrl: true });
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });
const backupSchema = headerSchema.extend({
  version: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  preferences: preferencesSchema,
  favorites: z.array(favoriteSchema),
  routes: z.array(routeSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupError = "notBackup" | "newerVersion" | "corrupt";

/** The records of a backup that storage lacks or holds an older revision of. */
export interface RestorePlan {
  favorites: Favorite[];
  routes: Route[];
  preferences: Partial<Settings> | null;
}

/** `unreadable` counts the stored records that could not be included. */
export async function createBackup(storage: AppStorage, settings: Settings): Promise<Contents<Backup>> {
  const favorites = await storage.favorites.list();
  const routes = await storage.routes.readAll();
  return {
    value: {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: new Date().toISOString(),
      preferences: preferencesSchema.parse(settings),
      favorites: favorites.value,
      routes: routes.value,
    },
    unreadable: favorites.unreadable + routes.unreadable,
  };
}

export function parseBackup(text: string): Backup | BackupError {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return text.includes(FORMAT_NAME) ? "corrupt" : "notBackup";
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) return "notBackup";
  if (header.data.version > FORMAT_VERSION) return "newerVersion";
  return backupSchema.safeParse(json).data ?? "corrupt";
}

/** An undefined timestamp is older than any other. */
function isNewer(timestamp: string | undefined, other: string | undefined): boolean {
  return timestamp !== undefined && (other === undefined || Date.parse(timestamp) > Date.parse(other));
}

async function selectRecordsToRestore<T extends { id: string; updatedAt: string }>(
  records: T[],
  readStored: (id: string) => Promise<Opened<T>>,
): Promise<T[]> {
  const selected: T[] = [];
  for (const record of records) {
    // An unreadable record is never overwritten. The copy's id is derived from it, so a restore stays idempotent.
    let id = record.id;
    let stored = await readStored(id);
    for (let copyNumber = 1; stored === UNREADABLE; copyNumber++) {
      id = `${record.id}+${copyNumber}`;
      stored = await readStored(id);
    }
    if (stored === null || isNewer(record.updatedAt, stored.updatedAt)) selected.push({ ...record, id });
  }
  return selected;
}

/** A point has at most one favorite, so a stored favorite with another id takes precedence. */
async function selectFavoritesToRestore({ favorites }: Backup, storage: AppStorage): Promise<Favorite[]> {
  const stored = await storage.favorites.list();
  const idsByPoint = new Map(stored.value.map((favorite) => [pointKey(favorite), favorite.id]));
  const candidates = await selectRecordsToRestore(favorites, storage.favorites.read);
  return candidates.filter((favorite) => [undefined, favorite.id].includes(idsByPoint.get(pointKey(favorite))));
}

function selectPreferencesToRestore({ preferences }: Backup, settings: Settings): Partial<Settings> | null {
  const newerKeys = PREFERENCE_KEYS.filter((key) => isNewer(preferences.updatedAt[key], settings.updatedAt[key]));
  if (newerKeys.length === 0) return null;
  const updatedAt = { ...settings.updatedAt };
  for (const key of newerKeys) updatedAt[key] = preferences.updatedAt[key];
  return { ...Object.fromEntries(newerKeys.map((key) => [key, preferences[key]])), updatedAt };
}

/** Compares `backup` with `storage` and `settings` by id and `updatedAt`. Writes nothing. */
export async function planRestore(backup: Backup, storage: AppStorage, settings: Settings): Promise<RestorePlan> {
  const routes = await selectRecordsToRestore(backup.routes, storage.routes.read);
  return {
    favorites: await selectFavoritesToRestore(backup, storage),
    routes: routes.map((route) => ({
      ...route,
      waypoints: route.waypoints.map((waypoint) => ({ ...waypoint, routeId: route.id })),
    })),
    preferences: selectPreferencesToRestore(backup, settings),
  };
}
