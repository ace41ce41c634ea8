import { useSetAtom } from "jotai";
import { centerAndReadAtom } from "@/atoms/readings";
import type { Point } from "@/data/geo";
import { useGoTo } from "../useGoTo";

/** Opens the Map tab, centred on a place and reading it. */
export function useShowOnMap(): (point: Point) => void {
  const goTo = useGoTo();
  const centerAndRead = useSetAtom(centerAndReadAtom);
  return (point) => {
    centerAndRead(point);
    goTo.tab("Map");
  };
}
