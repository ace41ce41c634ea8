import { useAtomValue, useSetAtom } from "jotai";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type FlatList } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { editAtom, editWithNoticeAtom } from "@/atoms/route/editing";
import { isRouteAtom, waypointsAtom } from "@/atoms/route/measured";
import { SPACE } from "@/constants/layout";
import type { Waypoint } from "@/data/route";
import { useDragWindowSize } from "@/hooks/route/useDragWindowSize";
import { useReveal } from "@/hooks/route/useReveal";
import { useUniformRowLayout } from "@/hooks/route/useUniformRowLayout";
import { t } from "@/i18n";
import { outAndBack, reorder, reverse } from "@/utils/route/edits";
import { ActionButton } from "../action-button";
import { Row } from "../row";
import { RowGroup } from "../row-group";
import { PAGE } from "../screen";
import { ClimbsCard } from "./climbs-card";
import { RouteStatus } from "./route-status";
import { SummaryCard } from "./summary-card";
import { WaypointRow } from "./waypoint-row";

function WaypointsHeading(): ReactNode {
  const applyEdit = useSetAtom(editWithNoticeAtom);
  if (!useAtomValue(isRouteAtom)) return null;
  return (
    <>
      <Row>
        <ActionButton
          grow
          icon="swap-horizontal"
          label={t("route.waypoints.reverse")}
          onPress={() => applyEdit(reverse, t("route.waypoints.reversed"))}
        />
        <ActionButton
          grow
          icon="arrow-u-left-top"
          label={t("route.waypoints.outAndBack")}
          onPress={() => applyEdit(outAndBack, t("route.waypoints.returnAdded"))}
        />
      </Row>
      <RowGroup title={t("route.waypoints.title")} aside={t("route.waypoints.hint")} />
    </>
  );
}

/** Everything under the map, as one virtualised list. */
export function WaypointList(): ReactNode {
  const waypoints = useAtomValue(waypointsAtom);
  const edit = useSetAtom(editAtom);
  const list = useRef<FlatList<Waypoint>>(null);
  const header = useRef<View>(null);
  const chart = useRef<View>(null);
  useReveal(list, header, chart);
  const dragWindowProps = useDragWindowSize();
  const { rowHeight, onRowLayout, onHeaderLayout, getItemLayout } = useUniformRowLayout(PAGE.padding);

  return (
    <ReorderableList
      ref={list}
      data={waypoints}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ minHeight: rowHeight }} onLayout={onRowLayout}>
          <WaypointRow id={item.id} />
        </View>
      )}
      getItemLayout={getItemLayout}
      onReorder={({ from, to }) => edit(reorder(waypoints[from].id, to))}
      // A sideways drag is left to the rows and the chart.
      panGesture={Gesture.Pan().activeOffsetY([-8, 8])}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      {...dragWindowProps}
      contentContainerStyle={PAGE}
      ListHeaderComponent={
        <View ref={header} collapsable={false} onLayout={onHeaderLayout} style={styles.header}>
          <RouteStatus />
          <SummaryCard chartRef={chart} />
          <ClimbsCard />
          <WaypointsHeading />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
