import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { Text } from "react-native-paper";
import { Path, Svg } from "react-native-svg";
import { openLinkAtom } from "@/atoms/outside";
import { changeSettingsAtom, overlayOnAtom } from "@/atoms/settings";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { MAP_COLORS } from "@/constants/map-colors";
import { FONT } from "@/constants/theme";
import type { Locator } from "@/hooks/map/useLocate";
import { useGoTo } from "@/hooks/useGoTo";
import { t } from "@/i18n";
import { WarningStrip } from "../warning-strip";
import { MapButton } from "./map-button";

/** Lays controls out over a map, and lets the touches between them through. */
export function Floating({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.floating, style]} {...props} />;
}

export function OverlaySwitch({ compact }: { compact?: boolean }): ReactNode {
  const on = useAtomValue(overlayOnAtom);
  const change = useSetAtom(changeSettingsAtom);
  return (
    <MapButton
      icon={on ? "layers" : "layers-outline"}
      label={t("map.overlayLabel")}
      caption={compact ? undefined : t("map.overlay")}
      on={on}
      onPress={() => change({ overlayOn: !on })}
    />
  );
}

export function LocateButton({ locator }: { locator: Locator }): ReactNode {
  return <MapButton icon="crosshairs-gps" label={t("map.locate")} busy={locator.busy} onPress={locator.locate} />;
}

export function ZoomButtons({ onZoom }: { onZoom: (levels: number) => void }): ReactNode {
  return (
    <>
      <MapButton icon="plus" label={t("map.zoomIn")} onPress={() => onZoom(1)} />
      <MapButton icon="minus" label={t("map.zoomOut")} onPress={() => onZoom(-1)} />
    </>
  );
}

export function LocationBanner({ locator: { problem, locate, dismiss } }: { locator: Locator }): ReactNode {
  const openSettings = useSetAtom(openLinkAtom);
  if (!problem) return null;
  const action =
    problem === "no-fix"
      ? { label: t("common.retry"), onPress: locate }
      : { label: t("map.location.openSettings"), onPress: openSettings };
  return <WarningStrip message={t(`map.location.${problem}`)} action={action} onDismiss={dismiss} />;
}

const HAIRS = "M22 3v10M22 31v10M3 22h10M31 22h10";

export function Crosshair(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.crosshair]}>
      <Svg width={44} height={44} aria-hidden>
        <Path d={HAIRS} stroke={MAP_COLORS.edge} strokeWidth={4.5} strokeLinecap="round" />
        <Path d={HAIRS} stroke={MAP_COLORS.ink} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

/** The tiles' credit, which leads to the full credits and their links. */
export function MapCredits(): ReactNode {
  const goTo = useGoTo();
  const overlayOn = useAtomValue(overlayOnAtom);
  return (
    <Pressable
      role="link"
      onPress={() => goTo.screen("About")}
      hitSlop={{ top: TOUCH_TARGET / 3, bottom: TOUCH_TARGET / 3 }}
      style={styles.credits}
    >
      <Text variant="labelSmall" maxFontSizeMultiplier={1} style={styles.creditsText}>
        {t(overlayOn ? "map.overlayCredits" : "map.credits")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  floating: { pointerEvents: "box-none", gap: SPACE.sm },
  crosshair: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  credits: {
    alignSelf: "flex-start",
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: MAP_COLORS.paper,
  },
  creditsText: { fontFamily: FONT.regular, color: MAP_COLORS.ink },
});
