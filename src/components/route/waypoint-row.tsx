import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import { useReorderableDrag } from "react-native-reorderable-list";
import { profileAtom, waypointIndexesAtom, waypointsAtom } from "@/atoms/route/measured";
import { chosenWaypointAtom } from "@/atoms/route/view";
import { deleteWaypointAtom, showWaypointAtom, waypointMenuAtom } from "@/atoms/route/waypoint-actions";
import { distanceUnitAtom } from "@/atoms/settings";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { t } from "@/i18n";
import { formatDistance, formatHeight, formatPoint } from "@/utils/format";
import { waypointDistance } from "@/utils/route/measure";
import { Icon } from "../icon";
import { IconAction } from "../icon-action";
import { ListRow } from "../list-row";
import { NumberBadge } from "../number-badge";

const SWIPE_TO_DELETE = 110;

function DeleteBackground(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bin, { backgroundColor: colors.error }]}>
      <Icon name="trash-can-outline" color={colors.onError} />
    </View>
  );
}

/** Hidden from screen readers, which reorder through the waypoint's menu. */
function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <Pressable onPressIn={startDrag} aria-hidden tabIndex={-1} testID="drag-handle" style={styles.handle}>
      <Icon name="drag-horizontal-variant" />
    </Pressable>
  );
}

function WaypointContent({ id }: { id: string }): ReactNode {
  const waypoints = useAtomValue(waypointsAtom);
  const profile = useAtomValue(profileAtom);
  const unit = useAtomValue(distanceUnitAtom);
  const index = useAtomValue(waypointIndexesAtom).get(id);
  const isSelected = useAtomValue(chosenWaypointAtom) === id;
  const showWaypoint = useSetAtom(showWaypointAtom);
  const openMenu = useSetAtom(waypointMenuAtom);
  if (index === undefined) return null;

  const { name, elevationM, fetchStatus } = waypoints[index];
  const label = t("route.waypoints.one", { number: index + 1 });
  const elevation = elevationM === null ? t(`reading.missing.${fetchStatus}`) : formatHeight(elevationM);
  return (
    <ListRow
      lead={<NumberBadge number={index + 1} />}
      spokenLead={label}
      title={`${elevation} · ${formatDistance(waypointDistance(profile, index), unit)}`}
      note={name ?? formatPoint(waypoints[index])}
      // All rows share one height. The menu shows the full name.
      maxNoteLines={name === undefined ? undefined : 1}
      selected={isSelected}
      onPress={() => showWaypoint(id)}
      trail={
        <>
          <IconAction
            icon="dots-vertical"
            label={t("common.optionsFor", { name: label })}
            onPress={() => openMenu(id)}
          />
          <DragHandle />
        </>
      }
    />
  );
}

/** Takes only `id`, so an edit that renumbers the rows does not re-render their gesture handlers. */
export const WaypointRow = memo(function WaypointRow({ id }: { id: string }): ReactNode {
  const deleteWaypoint = useSetAtom(deleteWaypointAtom);
  return (
    <Swipeable
      renderRightActions={() => <DeleteBackground />}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableWillOpen={() => deleteWaypoint(id)}
      containerStyle={styles.row}
      childrenContainerStyle={styles.content}
    >
      <WaypointContent id={id} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { flexGrow: 1, marginTop: SPACE.xs, borderRadius: CORNER },
  bin: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: SPACE.xl },
  handle: { width: TOUCH_TARGET, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
