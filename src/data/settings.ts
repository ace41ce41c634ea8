export const DISTANCE_UNITS = ["km", "mi"] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const APPEARANCES = ["system", "light", "dark"] as const;

export const PREFERENCE_KEYS = ["overlayOn", "distanceUnit", "appearance"] as const;

export interface Preferences {
  overlayOn: boolean;
  distanceUnit: DistanceUnit;
  appearance: (typeof APPEARANCES)[number];
}

/** An address is null until the user sets their own, so that a new default reaches everyone else. */
export interface Settings extends Preferences {
  elevationUrl: string | null;
  overlayUrl: string | null;
  /** When the user last changed each preference. A restore merges them one by one. */
  updatedAt: Partial<Record<keyof Preferences, string>>;
}

export const DEFAULT_SETTINGS: Settings = {
  overlayOn: false,
  distanceUnit: "km",
  appearance: "system",
  elevationUrl: null,
  overlayUrl: null,
  updatedAt: {},
};
