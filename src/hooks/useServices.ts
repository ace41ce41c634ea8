import { useAtomValue } from "jotai";
import { servicesAtom } from "@/atoms/services";
import type { Services } from "@/services/types";

export const useServices = (): Services => useAtomValue(servicesAtom);
