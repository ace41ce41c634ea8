import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { onlineAtom } from "@/atoms/services";
import { CORNER, ICON, SPACE } from "@/constants/layout";
import { TERRAIN_INK, TERRAIN_STYLES } from "@/constants/terrain-styles";
import type { IconName } from "@/data/prompts";
import type { TerrainType } from "@/data/reading";
import { t } from "@/i18n";
import { Icon } from "../icon";

function Badge({ icon, label, color, ink }: { icon: IconName; label: string; color: string; ink: string }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Icon name={icon} size={ICON.sm} color={ink} />
      <Text variant="labelMedium" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

export function TerrainChip({ type }: { type: TerrainType }): ReactNode {
  return <Badge {...TERRAIN_STYLES[type]} ink={TERRAIN_INK} label={t(`reading.terrain.${type}`)} />;
}

/** Shows only while there is no connection. */
export function OfflineBadge(): ReactNode {
  const { colors } = useTheme();
  if (useAtomValue(onlineAtom)) return null;
  return (
    <Badge
      icon="cloud-off-outline"
      label={t("common.offline")}
      color={colors.inverseSurface}
      ink={colors.inverseOnSurface}
    />
  );
}

/** Leads a row of a list. Without a type, the height is not known. */
export function TerrainTile({ type }: { type: TerrainType | null }): ReactNode {
  const { colors } = useTheme();
  const style = type && TERRAIN_STYLES[type];
  return (
    <View style={[styles.tile, { backgroundColor: style?.color ?? colors.surfaceVariant }]}>
      <Icon name={style?.icon ?? "help"} color={style ? TERRAIN_INK : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER,
  },
  tile: { padding: SPACE.sm, borderRadius: CORNER },
});
