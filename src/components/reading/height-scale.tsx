import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { FIXED_BOX_TEXT_SCALE, SPACE } from "@/constants/layout";
import { TERRAIN_STYLES } from "@/constants/terrain-styles";
import { TERRAIN_TYPES } from "@/data/reading";
import { t } from "@/i18n";
import { BAND_STARTS_M, placeOnScale } from "@/utils/geo/terrain";
import { Note } from "../typography";

const EDGES = [0, ...BAND_STARTS_M.map(placeOnScale), 1];
const DOT = 14;

/** Where a height lies between the deepest sea floor and Everest. */
export function HeightScale({ elevationM }: { elevationM: number | null }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <View style={styles.track}>
        {TERRAIN_TYPES.map((type, i) => (
          <View
            key={type}
            style={[styles.band, { flex: EDGES[i + 1] - EDGES[i], backgroundColor: TERRAIN_STYLES[type].color }]}
          />
        ))}
        {elevationM !== null && (
          <View
            style={[
              styles.dot,
              {
                left: `${placeOnScale(elevationM) * 100}%`,
                backgroundColor: colors.onSecondaryContainer,
                borderColor: colors.secondaryContainer,
              },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {(["floor", "sea", "top"] as const).map((mark) => (
          <Note key={mark} maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE} style={styles[mark]}>
            {t(`reading.scale.${mark}`)}
          </Note>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", alignItems: "center", height: DOT },
  band: { height: SPACE.xs },
  dot: { position: "absolute", width: DOT, height: DOT, marginLeft: -DOT / 2, borderRadius: DOT / 2, borderWidth: 2 },
  labels: { flexDirection: "row" },
  floor: { flex: 1 },
  sea: { flex: 1, textAlign: "center" },
  top: { flex: 1, textAlign: "right" },
});
