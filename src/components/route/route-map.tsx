import { useAtomValue } from "jotai";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { profileAtom, waypointsAtom } from "@/atoms/route/measured";
import { chosenWaypointAtom, cursorAtom, highlightAtom, userFixAtom } from "@/atoms/route/view";
import { SPACE } from "@/constants/layout";
import { useRouteMap, type RouteMapControls } from "@/hooks/route/useRouteMap";
import { t } from "@/i18n";
import { markerScene, stackScenes, touchScene } from "@/utils/map/layers";
import { buildHighlightScene, buildRouteScene, buildWaypointScene } from "@/utils/map/route-scene";
import { pointAt } from "@/utils/route/along";
import { ActionButton } from "../action-button";
import { AppMap } from "../map/app-map";
import { MapButton } from "../map/map-button";
import {
  Crosshair,
  Floating,
  LocateButton,
  LocationBanner,
  MapCredits,
  OverlaySwitch,
  ZoomButtons,
} from "../map/map-controls";

function RouteOnMap(props: RouteMapControls["map"]): ReactNode {
  // Deferred, so that serializing the route for the map does not delay the summary and the list.
  const waypoints = useDeferredValue(useAtomValue(waypointsAtom));
  const profile = useDeferredValue(useAtomValue(profileAtom));
  const highlight = useAtomValue(highlightAtom);
  const chosenId = useAtomValue(chosenWaypointAtom);
  const fix = useAtomValue(userFixAtom);
  const cursor = useAtomValue(cursorAtom);

  // Kept apart, so that a scrub hands the map one new point and not the whole route again.
  const line = useMemo(() => buildRouteScene(waypoints, profile), [waypoints, profile]);
  const dots = useMemo(() => stackScenes(touchScene(waypoints), buildWaypointScene(waypoints)), [waypoints]);
  const still = useMemo(
    () =>
      stackScenes(
        line,
        buildHighlightScene(profile, highlight),
        dots,
        markerScene(
          "chosen",
          waypoints.find(({ id }) => id === chosenId),
        ),
        markerScene("user", fix),
      ),
    [line, profile, highlight, dots, waypoints, chosenId, fix],
  );
  return (
    <AppMap
      label={t("route.mapLabel")}
      scene={stackScenes(still, markerScene("cursor", cursor === null ? null : pointAt(profile, cursor)))}
      {...props}
    />
  );
}

export function RouteMap(): ReactNode {
  const { colors } = useTheme();
  const { map, placing, stopPlacing, placeAtCrosshair, zoomBy, showAll, locator } = useRouteMap();

  return (
    <>
      <View style={placing ? styles.tall : styles.short}>
        <RouteOnMap {...map} />
        {placing && <Crosshair />}
        <Floating style={[StyleSheet.absoluteFill, styles.controls]}>
          <Floating style={styles.side}>
            {placing ? (
              <MapButton
                icon="map-marker-down"
                label={t("route.placing.here")}
                caption={t("route.placing.here")}
                onPress={placeAtCrosshair}
              />
            ) : (
              <MapButton icon="fit-to-screen-outline" label={t("route.placing.fit")} onPress={showAll} />
            )}
            <MapCredits />
          </Floating>
          <Floating style={styles.side}>
            <Floating>
              <OverlaySwitch compact />
              {placing && <ZoomButtons onZoom={zoomBy} />}
            </Floating>
            <LocateButton locator={locator} />
          </Floating>
        </Floating>
      </View>
      <LocationBanner locator={locator} />
      {placing && (
        <View style={[styles.hint, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="titleSmall" role="status" style={[styles.hintText, { color: colors.onPrimaryContainer }]}>
            {t(`route.placing.${placing.kind}`)}
          </Text>
          <ActionButton
            tone="main"
            label={t(placing.kind === "drop" ? "route.placing.done" : "common.cancel")}
            onPress={stopPlacing}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  short: { height: "27%" },
  tall: { height: "56%" },
  controls: { flexDirection: "row", justifyContent: "space-between", padding: SPACE.sm },
  side: { justifyContent: "space-between", alignItems: "flex-start" },
  hint: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
  hintText: { flex: 1 },
});
