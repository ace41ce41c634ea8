import { atom } from "jotai";
import { createQueryClient } from "@/api/query-client";
import { openStorage } from "@/services/storage";
import type { Services } from "@/services/types";

const handedInAtom = atom<Services | null>(null);

/** What the entry point handed to `<App>`. */
export const servicesAtom = atom(
  (get) => {
    const services = get(handedInAtom);
    if (!services) throw new Error("No services have been handed in");
    return services;
  },
  (_get, set, services: Services) => set(handedInAtom, services),
);

export const storageAtom = atom((get) => openStorage(get(servicesAtom).store));
export const queryClientAtom = atom(createQueryClient);
export const onlineAtom = atom(true);
