import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/constants/layout";
import { useHomeMap } from "@/hooks/map/useHomeMap";
import { t } from "@/i18n";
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
import { ReadingSheet } from "./reading-sheet";

const MOST_FOR_THE_CARD = 0.55;

export function HomeScreen(): ReactNode {
  const { spot, map, locator, readHere, zoomBy } = useHomeMap();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const cardTop = useSharedValue(0);

  // The map slides up by half the card's height, which keeps its centre, and the crosshair, in the middle of what shows.
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: Math.min(0, cardTop.value - height) / 2 }] }));
  const aboveCard = useAnimatedStyle(() => ({ transform: [{ translateY: Math.min(0, cardTop.value - height) }] }));

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Animated.View style={[StyleSheet.absoluteFill, slide]}>
        <AppMap label={t("map.label")} {...map} />
        <Crosshair />
      </Animated.View>
      <Animated.View pointerEvents="box-none" style={[styles.bottom, aboveCard]}>
        <Floating style={styles.buttons}>
          <MapButton icon="map-marker-down" label={t("map.readHere")} caption={t("map.readHere")} onPress={readHere} />
          <LocateButton locator={locator} />
        </Floating>
        <MapCredits />
      </Animated.View>
      <Floating style={[styles.top, { top: insets.top }]}>
        <LocationBanner locator={locator} />
        <Floating style={styles.side}>
          <OverlaySwitch />
          {!locator.problem && <ZoomButtons onZoom={zoomBy} />}
        </Floating>
      </Floating>
      {height > 0 && <ReadingSheet spot={spot} maxHeight={height * MOST_FOR_THE_CARD} top={cardTop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  top: { position: "absolute", left: 0, right: 0, padding: SPACE.md },
  side: { alignItems: "flex-end" },
  bottom: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.xs,
    gap: SPACE.sm,
  },
  buttons: { flexDirection: "row", justifyContent: "space-between" },
});
