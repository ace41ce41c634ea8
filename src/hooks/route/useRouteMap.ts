import { useIsFocused } from "@react-navigation/native";
import { useAtom, useAtomValue, useSetAtom, useStore } from "jotai";
import { useEffect, useRef, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { lastView } from "@/atoms/readings";
import { profileAtom } from "@/atoms/route/measured";
import { needsFramingAtom, placingAtom, routeMoveAtom, userFixAtom, type Placing } from "@/atoms/route/view";
import { placeWaypointAtom, stopPlacingAtom, waypointMenuAtom } from "@/atoms/route/waypoint-actions";
import type { Point } from "@/data/geo";
import type { MapViewProps } from "@/data/map";
import { zoomedBy } from "@/utils/map/camera";
import { frameRoute } from "@/utils/map/route-camera";
import { useLocate, type Locator } from "../map/useLocate";

export interface RouteMapControls {
  map: Omit<MapViewProps, "scene" | "online" | "label">;
  placing: Placing | null;
  stopPlacing: () => void;
  placeAtCrosshair: () => void;
  zoomBy: (levels: number) => void;
  showAll: () => void;
  locator: Locator;
}

export function useRouteMap(): RouteMapControls {
  const store = useStore();
  const [initialView] = useState(() => store.get(lastView.value).view);
  const view = useRef(initialView);
  const [move, setMove] = useAtom(routeMoveAtom);
  const placing = useAtomValue(placingAtom);
  const stopPlacing = useSetAtom(stopPlacingAtom);
  const needsFraming = useAtomValue(needsFramingAtom);
  const focused = useIsFocused();

  useEffect(() => {
    const frame = focused && needsFraming && frameRoute(store.get(profileAtom));
    if (frame) setMove(frame);
    if (focused) store.set(needsFramingAtom, false);
  }, [focused, needsFraming, store, setMove]);

  // A route that has yet to begin starts where the Map tab was left.
  const followed = useRef(initialView);
  useEffect(() => {
    const elsewhere = store.get(lastView.value).view;
    if (focused && elsewhere !== followed.current && store.get(profileAtom).lat.length === 0)
      setMove(zoomedBy(elsewhere, 0));
    followed.current = elsewhere;
  }, [focused, store, setMove]);

  useEffect(() => {
    if (!focused || !placing || Platform.OS !== "android") return;
    return BackHandler.addEventListener("hardwareBackPress", () => {
      stopPlacing();
      return true;
    }).remove;
  }, [focused, placing, stopPlacing]);

  const locator = useLocate((fix) => {
    store.set(userFixAtom, { ...fix, time: new Date() });
    setMove(placing ? zoomedBy({ ...view.current, ...fix }, 0) : frameRoute(store.get(profileAtom), { also: fix }));
  });

  // After a failed attempt, the previous position is no longer the current one.
  useEffect(() => {
    if (locator.problem) store.set(userFixAtom, null);
  }, [locator.problem, store]);

  function handlePress(point: Point, markerId?: string): void {
    if (placing) store.set(placeWaypointAtom, placing, point);
    else if (markerId) store.set(waypointMenuAtom, markerId);
  }

  return {
    map: { initialView, move, onPress: handlePress, onViewChange: (next) => void (view.current = next) },
    placing,
    stopPlacing,
    placeAtCrosshair: () => handlePress(view.current),
    zoomBy: (levels) => setMove(zoomedBy(view.current, levels)),
    showAll: () => store.set(needsFramingAtom, true),
    locator,
  };
}
