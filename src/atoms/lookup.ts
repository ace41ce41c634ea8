import { atom } from "jotai";
import { createHeightLookup, type HeightLookup } from "@/api/height-lookup";
import { saveQuietlyAtom } from "./saving";
import { onlineAtom, queryClientAtom, servicesAtom, storageAtom } from "./services";
import { elevationUrlAtom } from "./settings";

const currentAtom = atom<{ endpoint: string; lookUp: HeightLookup } | null>(null);

/** Looks heights up through the one queue that serves the present elevation address. */
export const lookUpAtom = atom(null, (get, set, ...request: Parameters<HeightLookup>) => {
  const endpoint = get(elevationUrlAtom);
  let current = get(currentAtom);
  if (!current || current.endpoint !== endpoint) {
    const { cache } = get(storageAtom);
    const lookUp = createHeightLookup({
      source: get(servicesAtom).elevationSourceAt(endpoint),
      queryClient: get(queryClientAtom),
      isOnline: () => get(onlineAtom),
      readCache: (keys) => cache.read(endpoint, keys),
      writeCache: (heights) => set(saveQuietlyAtom, () => cache.write(endpoint, heights)),
    });
    current = { endpoint, lookUp };
    set(currentAtom, current);
  }
  return current.lookUp(...request);
});
