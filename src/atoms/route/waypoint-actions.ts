import { atom } from "jotai";
import { MAX_WAYPOINTS } from "@/constants/limits";
import type { Point } from "@/data/geo";
import type { Menu } from "@/data/prompts";
import { t } from "@/i18n";
import { findAt } from "@/utils/geo/point-key";
import { frameRoute } from "@/utils/map/route-camera";
import { append, insertAfter, move, remove, reorder } from "@/utils/route/edits";
import { waypointDistance } from "@/utils/route/measure";
import { menuAtom, noticeAtom } from "../prompts";
import { blockTapsAtom } from "../tap-guard";
import { editAtom, editWithNoticeAtom } from "./editing";
import { profileAtom, waypointIndexesAtom, waypointsAtom } from "./measured";
import {
  chosenWaypointAtom,
  clearMarksAtom,
  cursorAtom,
  needsFramingAtom,
  placingAtom,
  routeMoveAtom,
  type Placing,
} from "./view";

export const deleteWaypointAtom = atom(null, (_get, set, id: string) => {
  set(editWithNoticeAtom, remove(id), t("route.waypoints.deleted"));
});

/** Marks a waypoint in the list, on the map and on the chart, and gives its index. */
const markAtom = atom(null, (get, set, id: string) => {
  const index = get(waypointIndexesAtom).get(id) ?? -1;
  set(clearMarksAtom);
  set(chosenWaypointAtom, id);
  if (index >= 0) set(cursorAtom, waypointDistance(get(profileAtom), index));
  return index;
});

/** Also brings the waypoint and its neighbours into view. */
export const showWaypointAtom = atom(null, (get, set, id: string) => {
  const index = set(markAtom, id);
  if (index < 0) return;
  const profile = get(profileAtom);
  const [fromM, toM] = [Math.max(0, index - 1), Math.min(profile.waypointAt.length - 1, index + 1)].map((i) =>
    waypointDistance(profile, i),
  );
  set(routeMoveAtom, frameRoute(profile, { stretch: { fromM, toM } }));
});

export const startPlacingAtom = atom(null, (get, set, placing: Placing) => {
  if (placing.kind !== "move" && get(waypointsAtom).length >= MAX_WAYPOINTS)
    return set(noticeAtom, { message: t("route.limit", { limit: MAX_WAYPOINTS }) });
  // The map grows over the button that was pressed.
  set(blockTapsAtom);
  set(placingAtom, placing);
  if (placing.kind !== "drop") set(showWaypointAtom, placing.id);
});

/** The map shrinks when placing ends, so the camera is refitted. */
export const stopPlacingAtom = atom(null, (get, set) => {
  const placing = get(placingAtom);
  set(blockTapsAtom);
  set(placingAtom, null);
  if (placing && placing.kind !== "drop") set(showWaypointAtom, placing.id);
  else set(needsFramingAtom, true);
});

/** Drops, moves or inserts a waypoint at `point`, according to `placing`. */
export const placeWaypointAtom = atom(null, (get, set, placing: Placing, point: Point) => {
  if (placing.kind !== "drop") {
    set(editAtom, placing.kind === "move" ? move(placing.id, point) : insertAfter(placing.id, point));
    set(stopPlacingAtom);
  } else if (findAt(get(waypointsAtom).slice(-1), point)) set(noticeAtom, { message: t("route.alreadyLast") });
  else set(editAtom, append(point));
});

export const waypointMenuAtom = atom(null, (get, set, id: string) => {
  const index = set(markAtom, id);
  if (index < 0) return;
  const items: (Menu["items"][number] | false)[] = [
    {
      icon: "cursor-move",
      label: t("route.waypoints.move"),
      onPress: () => set(startPlacingAtom, { kind: "move", id }),
    },
    {
      icon: "map-marker-plus-outline",
      label: t("route.waypoints.insert"),
      onPress: () => set(startPlacingAtom, { kind: "insert", id }),
    },
    index > 0 && {
      icon: "arrow-up",
      label: t("route.waypoints.earlier"),
      onPress: () => set(editAtom, reorder(id, index - 1)),
    },
    index < get(waypointsAtom).length - 1 && {
      icon: "arrow-down",
      label: t("route.waypoints.later"),
      onPress: () => set(editAtom, reorder(id, index + 1)),
    },
    { icon: "trash-can-outline", label: t("common.delete"), onPress: () => set(deleteWaypointAtom, id) },
  ];
  set(menuAtom, {
    title: get(waypointsAtom)[index].name ?? t("route.waypoints.one", { number: index + 1 }),
    items: items.filter((item) => item !== false),
  });
});
