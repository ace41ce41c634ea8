// The switches live in the address's query, so a link or a test can set them.

export const SWITCHES = {
  delay: "Delay each elevation call by 2 s",
  timeout: "Let elevation calls time out",
  refuse: "Refuse elevation calls",
  offline: "Go offline",
  live: "Use live data and tiles",
} as const;

export const LOCATION_CHOICES = ["granted", "approximate", "denied", "switched-off", "no-fix"] as const;

/** `location` is one of the choices, and `at` is where the phone is, as "lat,lon". */
type Setting = keyof typeof SWITCHES | "location" | "at";

export const valueOf = (name: Setting): string | null => new URLSearchParams(location.search).get(name);
export const isOn = (name: Setting): boolean => valueOf(name) !== null;

export function setSwitch(name: Setting, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(null, "", url);
  if (name === "live") location.reload();
  else dispatchEvent(new Event("popstate"));
}

/** Calls back when a switch or the browser's own connection changes. */
export function watchSwitches(listener: () => void): () => void {
  const stop = new AbortController();
  for (const event of ["popstate", "online", "offline"]) addEventListener(event, listener, { signal: stop.signal });
  return () => stop.abort();
}
