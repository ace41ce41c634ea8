import { useQuery } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { lookUpAtom } from "@/atoms/lookup";
import type { Point } from "@/data/geo";
import type { HeightResults } from "@/data/reading";
import { firstFailure } from "@/utils/reading";

interface Heights {
  /** Undefined while they are being looked up. */
  results: HeightResults | undefined;
  retry: () => void;
}

/** Looks points up once for each `askingId`. A new id drops the asking before it, unsent if possible. */
export function useHeights(askingId: string | null, points: readonly Point[], known?: HeightResults): Heights {
  const lookUp = useSetAtom(lookUpAtom);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["heights", askingId],
    queryFn: ({ signal }) => lookUp(points, { signal }),
    enabled: askingId !== null,
    initialData: known,
    refetchOnReconnect: ({ state }) => firstFailure(state.data) !== null && "always",
  });
  return { results: isFetching ? undefined : data, retry: () => void refetch() };
}
