import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import { useReorderableDrag } from "react-native-reorderable-list";
import { chosenWaypointAtom } from "@/atoms/route/view";
import { deleteWaypointAtom, showWaypointAtom, waypointMenuAtom } from "@/atoms/route/waypoint-actions";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import type { Waypoint } from "@/data/route";
import { t } from "@/i18n";
import { formatHeight, formatPoint } from "@/utils/format";
import { Icon } from "../icon";
import { IconAction } from "../icon-action";
import { ListRow } from "../list-row";
import { NumberBadge } from "../number-badge";

const SWIPE_TO_DELETE = 110;

function Bin(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bin, { backgroundColor: colors.error }]}>
      <Icon name="trash-can-outline" color={colors.onError} />
    </View>
  );
}

interface Props {
  waypoint: Waypoint;
  number: number;
  /** From the start, ready to show. */
  distance: string;
}

export const WaypointRow = memo(function WaypointRow({ waypoint, number, distance }: Props): ReactNode {
  const { id, name, elevationM, fetchStatus } = waypoint;
  const drag = useReorderableDrag();
  const show = useSetAtom(showWaypointAtom);
  const openMenu = useSetAtom(waypointMenuAtom);
  const remove = useSetAtom(deleteWaypointAtom);
  const selected = useAtomValue(chosenWaypointAtom) === id;
  const label = t("route.waypoints.one", { number });
  const height = elevationM === null ? t(`reading.missing.${fetchStatus}`) : formatHeight(elevationM);

  return (
    <Swipeable
      renderRightActions={() => <Bin />}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableWillOpen={() => remove(id)}
      containerStyle={styles.row}
    >
      <ListRow
        lead={<NumberBadge number={number} />}
        spokenLead={label}
        title={`${height} · ${distance}`}
        note={name ?? formatPoint(waypoint)}
        selected={selected}
        onPress={() => show(id)}
        trail={
          <>
            <IconAction
              icon="dots-vertical"
              label={t("common.optionsFor", { name: label })}
              onPress={() => openMenu(id)}
            />
            {/* The menu moves a waypoint for those who cannot drag. */}
            <Pressable onPressIn={drag} aria-hidden tabIndex={-1} testID="drag-handle" style={styles.handle}>
              <Icon name="drag-horizontal-variant" />
            </Pressable>
          </>
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: SPACE.xs, borderRadius: CORNER },
  bin: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: SPACE.xl },
  handle: { width: TOUCH_TARGET, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
