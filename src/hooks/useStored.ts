import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import type { LoadState, Stored } from "@/atoms/stored";

export interface Loading extends LoadState {
  retry: () => void;
}

/** Has something read from storage, and tells how that went. */
export function useStored<T>({ state, load }: Stored<T>): Loading {
  const retry = useSetAtom(load);
  useEffect(() => void retry(), [retry]);
  return { ...useAtomValue(state), retry };
}
