import { atom, useStore } from "jotai";
import { useEffect, type RefObject } from "react";
import type { FlatList, View } from "react-native";
import { importProgressAtom } from "@/atoms/route/importing";
import { highlightAtom, userFixAtom } from "@/atoms/route/view";
import type { Waypoint } from "@/data/route";

const isImportingAtom = atom((get) => get(importProgressAtom) !== null);

/** Scrolls the route's list to whatever has just changed out of sight. */
export function useReveal(
  list: RefObject<FlatList<Waypoint> | null>,
  header: RefObject<View | null>,
  chart: RefObject<View | null>,
): void {
  const store = useStore();
  useEffect(() => {
    function showChart(): void {
      if (!header.current) return;
      chart.current?.measureLayout(header.current, (_left, top) => list.current?.scrollToOffset({ offset: top }));
    }
    const stops = [
      store.sub(highlightAtom, () => store.get(highlightAtom) && showChart()),
      store.sub(userFixAtom, () => store.get(userFixAtom) && showChart()),
      store.sub(isImportingAtom, () => list.current?.scrollToOffset({ offset: 0, animated: false })),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store, list, header, chart]);
}
