import { createStore, delMany, get, getMany, keys, set } from "idb-keyval";
import { openTopoData } from "@/api/open-topo-data";
import type { ElevationSource } from "@/services/elevation-source";
import type { FilePicker, KeyValueStore, LocationService, Services, ShareSheet } from "@/services/types";
import { pointOfKey } from "@/utils/geo/point-key";
import { wait } from "@/utils/wait";
import { BrowserMapView } from "./map/browser-map-view";
import { sampleSource } from "./sample-source";
import { isOn, valueOf, watchSwitches } from "./switches";

const ZERMATT = "46.02071,7.74912";

// Apart, so that sample heights never pass for real ones.
const database = createStore(isOn("live") ? "spotheight-live" : "spotheight", "records");

const store: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  multiGet: async (wanted) =>
    (await getMany<string>([...wanted], database)).map((value, i) => [wanted[i], value ?? null]),
  getAllKeys: () => keys<string>(database),
  setItem: (key, value) => set(key, value, database),
  multiRemove: (unwanted) => delMany([...unwanted], database),
};

const sampleLocation: LocationService = {
  async locate() {
    await wait(300);
    const choice = valueOf("location");
    if (choice === "denied" || choice === "switched-off" || choice === "no-fix") return { status: choice };
    return {
      status: "found",
      fix: { ...pointOfKey(valueOf("at") ?? ZERMATT), accuracyM: choice === "approximate" ? 2000 : 8 },
    };
  },
};

const filePicker: FilePicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      input.click();
    }),
};

const download: ShareSheet = {
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    await wait(500);
    URL.revokeObjectURL(href);
  },
};

/** The public host refuses browsers, so live calls go through the dev server's relay. */
function relayedSource(endpoint: string): ElevationSource {
  return {
    ...openTopoData(`${location.origin}/relay/${endpoint.replace("https://", "")}`),
    name: openTopoData(endpoint).name,
  };
}

export const browserServices: Services = {
  elevationSourceAt: isOn("live") ? relayedSource : () => sampleSource,
  MapView: BrowserMapView,
  location: sampleLocation,
  links: {
    openSystemSettings: async () => alert("On a phone, this opens Spotheight's page in the system settings."),
    openUrl: async (url) => void open(url, "_blank", "noopener"),
  },
  network: {
    watch(listener) {
      const report = (): void => listener(!isOn("offline") && (navigator.onLine || !isOn("live")));
      report();
      return watchSwitches(report);
    },
  },
  filePicker,
  shareSheet: download,
  clipboard: { read: () => navigator.clipboard.readText(), write: (text) => navigator.clipboard.writeText(text) },
  store,
};
