import { atom } from "jotai";
import type { Menu } from "@/data/prompts";
import { t } from "@/i18n";
import { frameRoute } from "@/utils/map/route-camera";
import { remove, reorder } from "@/utils/route/edits";
import { waypointDistance } from "@/utils/route/measure";
import { menuAtom, noticeAtom } from "../prompts";
import { editAtom, travelAtom } from "./editing";
import { profileAtom, waypointsAtom } from "./measured";
import { chosenWaypointAtom, clearMarksAtom, cursorAtom, placingAtom, routeMoveAtom } from "./view";

export const deleteWaypointAtom = atom(null, (_get, set, id: string) => {
  if (!set(editAtom, remove(id))) return;
  set(noticeAtom, {
    message: t("route.waypoints.deleted"),
    action: { label: t("common.undo"), onPress: () => set(travelAtom, "undo") },
  });
});

/** Marks a waypoint in the list, on the map and on the chart, and gives its index. */
const markAtom = atom(null, (get, set, id: string) => {
  const index = get(waypointsAtom).findIndex((waypoint) => waypoint.id === id);
  set(clearMarksAtom);
  set(chosenWaypointAtom, id);
  if (index >= 0) set(cursorAtom, waypointDistance(get(profileAtom), index));
  return index;
});

/** Also brings the waypoint and its neighbours into view. */
export const showWaypointAtom = atom(null, (get, set, id: string) => {
  const index = set(markAtom, id);
  const profile = get(profileAtom);
  const [fromM, toM] = [Math.max(0, index - 1), Math.min(profile.waypointAt.length - 1, index + 1)].map((i) =>
    waypointDistance(profile, i),
  );
  set(routeMoveAtom, frameRoute(profile, { stretch: { fromM, toM } }));
});

export const waypointMenuAtom = atom(null, (get, set, id: string) => {
  const index = set(markAtom, id);
  if (index < 0) return;
  const items: (Menu["items"][number] | false)[] = [
    { icon: "cursor-move", label: t("route.waypoints.move"), onPress: () => set(placingAtom, { kind: "move", id }) },
    {
      icon: "map-marker-plus-outline",
      label: t("route.waypoints.insert"),
      onPress: () => set(placingAtom, { kind: "insert", id }),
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
    title: t("route.waypoints.one", { number: index + 1 }),
    items: items.filter((item) => item !== false),
  });
});
