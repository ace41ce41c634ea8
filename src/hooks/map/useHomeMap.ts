import { useAtom, useSetAtom, useStore } from "jotai";
import { useState } from "react";
import { centerAndReadAtom, lastView, mapMoveAtom, mapSpotAtom, newSpotAtom, rememberViewAtom } from "@/atoms/readings";
import type { Point } from "@/data/geo";
import type { MapViewProps, Viewpoint } from "@/data/map";
import type { Spot } from "@/data/reading";
import { zoomedBy } from "@/utils/map/camera";
import { markerScene, stackScenes } from "@/utils/map/layers";
import { useLocate, type Locator } from "./useLocate";

interface HomeMap {
  spot: Spot | null;
  map: Omit<MapViewProps, "online" | "label">;
  locator: Locator;
  readHere: () => void;
  zoomBy: (levels: number) => void;
}

export function useHomeMap(): HomeMap {
  const store = useStore();
  const view = (): Viewpoint => store.get(lastView.value).view;
  const [initialView] = useState(view);
  const [spot, setSpot] = useAtom(mapSpotAtom);
  const [move, setMove] = useAtom(mapMoveAtom);
  const newSpot = useSetAtom(newSpotAtom);
  const remember = useSetAtom(rememberViewAtom);
  const locator = useLocate(useSetAtom(centerAndReadAtom));
  function readPoint(point: Point): void {
    // The card grows on the first reading and could cover the marker.
    if (!spot) setMove({ kind: "center", point, zoom: view().zoom });
    setSpot(newSpot(point));
  }

  return {
    spot,
    locator,
    map: {
      scene: stackScenes(markerScene("user", locator.fix), markerScene("reading", spot?.point)),
      initialView,
      move,
      onPress: readPoint,
      onViewChange: (next) => remember({ view: next }),
    },
    readHere: () => readPoint(view()),
    zoomBy: (levels) => setMove(zoomedBy(view(), levels)),
  };
}
