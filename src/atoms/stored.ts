import { atom, type Atom, type WritableAtom } from "jotai";
import type { AppStorage } from "@/services/storage";
import type { Contents } from "@/services/storage/records";
import { storageAtom } from "./services";

export interface LoadState {
  status: "loading" | "failed" | "ready";
  /** How many records were left as they are, being damaged or from a newer version. */
  unreadable: number;
}

export interface Stored<T> {
  /** The copy in memory. Setting it writes nothing. */
  value: WritableAtom<T, [T], void>;
  state: Atom<LoadState>;
  /** Reads storage unless that has been done, and tells whether the value is there. */
  load: WritableAtom<null, [], Promise<boolean>>;
  reload: WritableAtom<null, [], Promise<boolean>>;
}

/** The atoms for something that is read from storage when first needed. */
export function stored<T>(initial: T, read: (storage: AppStorage) => Promise<Contents<T | null>>): Stored<T> {
  const value = atom(initial);
  const state = atom<LoadState>({ status: "loading", unreadable: 0 });
  const attempt = atom<{ outcome: Promise<boolean> } | null>(null);

  const reload = atom(null, (get, set) => {
    const outcome = read(get(storageAtom)).then(
      (contents) => {
        set(value, contents.value ?? initial);
        set(state, { status: "ready", unreadable: contents.unreadable });
        return true;
      },
      () => {
        set(attempt, null);
        set(state, { status: "failed", unreadable: 0 });
        return false;
      },
    );
    set(attempt, { outcome });
    return outcome;
  });

  return { value, state, reload, load: atom(null, (get, set) => get(attempt)?.outcome ?? set(reload)) };
}
