import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";
import { Icon } from "@/components/icon";
import { COLUMN, FIXED_BOX_TEXT_SCALE, TOUCH_TARGET } from "@/constants/layout";
import type { TabParams } from "@/data/navigation";
import type { IconName } from "@/data/prompts";
import { t } from "@/i18n";

export const TAB_BAR_HEIGHT = 56;

const ICONS: Record<keyof TabParams, [resting: IconName, active: IconName]> = {
  Map: ["map-outline", "map"],
  Lookup: ["compass-outline", "compass"],
  Favorites: ["star-outline", "star"],
  Settings: ["cog-outline", "cog"],
};

/** Unlike the navigator's own bar, it shares the width by the labels' lengths, so that all of them fit a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {(state.routeNames as (keyof TabParams)[]).map((name, index) => {
          const active = index === state.index;
          const color = active ? colors.primary : colors.onSurfaceVariant;
          const label = t(`common.tabs.${name}`);
          return (
            <TouchableRipple
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <>
                <Icon name={ICONS[name][Number(active)]} color={color} />
                <Text variant="labelSmall" maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE} style={{ color }}>
                  {label}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...COLUMN, flexDirection: "row", height: TAB_BAR_HEIGHT },
  tab: { flexGrow: 1, minWidth: TOUCH_TARGET, alignItems: "center", justifyContent: "center", gap: 2 },
});
