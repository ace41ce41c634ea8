import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Text, useTheme } from "react-native-paper";
import { CORNER, FIXED_BOX_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/layout";
import type { ReadingState } from "@/data/reading";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { t } from "@/i18n";
import { formatNumber } from "@/utils/format";
import { describeReading } from "@/utils/reading";
import { Row } from "../row";
import { WarningStrip } from "../warning-strip";
import { TerrainChip } from "./badges";
import { HeightScale } from "./height-scale";

/** The big figure, or the reason why there is none. */
export function HeightPanel({ state, onRetry }: { state: ReadingState; onRetry: () => void }): ReactNode {
  const { colors } = useTheme();
  const description = describeReading(state);
  const reading = state.status === "ok" ? state.reading : null;
  const ink = { color: colors.onSecondaryContainer };
  useAnnouncement(state.status === "loading" ? undefined : description);

  if (state.status === "failed")
    return <WarningStrip message={description} action={{ label: t("common.retry"), onPress: onRetry }} />;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={description}
      style={[styles.panel, { backgroundColor: colors.secondaryContainer }]}
    >
      <Row style={styles.headline}>
        {reading ? (
          <Text variant="displaySmall" maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE} style={ink}>
            {formatNumber(reading.elevationM)}
            <Text variant="titleLarge" style={[ink, styles.unit]}>
              {"\u00a0m"}
            </Text>
          </Text>
        ) : (
          <Text variant="titleMedium" style={ink}>
            {description}
          </Text>
        )}
        {reading && <TerrainChip type={reading.terrainType} />}
        {state.status === "loading" && <ActivityIndicator aria-hidden />}
      </Row>
      <HeightScale elevationM={reading?.elevationM ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.xs },
  headline: { justifyContent: "space-between", minHeight: TOUCH_TARGET, columnGap: 0 },
  // A nested text's own line height would shrink the whole line on Android.
  unit: { lineHeight: undefined },
});
