import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { BAR, BarButton } from "@/components/bar-button";
import type { TabParams } from "@/data/navigation";
import type { IconName } from "@/data/prompts";
import { t } from "@/i18n";

const ICONS: Record<keyof TabParams, [resting: IconName, active: IconName]> = {
  Map: ["map-outline", "map"],
  Lookup: ["compass-outline", "compass"],
  Route: ["map-marker-multiple-outline", "map-marker-multiple"],
  Bulk: ["chart-box-outline", "chart-box"],
  Favorites: ["star-outline", "star"],
  Settings: ["cog-outline", "cog"],
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={BAR}>
        {(state.routeNames as (keyof TabParams)[]).map((name, index) => {
          const active = index === state.index;
          return (
            <BarButton
              key={name}
              role="tab"
              strong={active}
              icon={ICONS[name][Number(active)]}
              label={t(`common.tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
