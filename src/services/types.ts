import type { ComponentType } from "react";
import type { OutgoingFile, PickedFile } from "@/data/files";
import type { Fix } from "@/data/geo";
import type { MapViewProps } from "@/data/map";
import type { ElevationSource } from "./elevation-source";

export type LocationProblem = "denied" | "switched-off" | "no-fix";
export type LocationResult = { status: "found"; fix: Fix } | { status: LocationProblem };

export interface LocationService {
  /** Asks for permission if need be, then for one fix. Never rejects. */
  locate(): Promise<LocationResult>;
}

export interface LinkService {
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface NetworkService {
  /** Reports the present state and every change, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export interface ShareSheet {
  share(file: OutgoingFile): Promise<void>;
}

export interface ClipboardService {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

/** The part of AsyncStorage that the app uses. One `setItem` is all or nothing. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Everything that touches the outside. The entry point hands these to `<App>`. */
export interface Services {
  elevationSourceAt(endpoint: string): ElevationSource;
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  links: LinkService;
  network: NetworkService;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  clipboard: ClipboardService;
  store: KeyValueStore;
}
