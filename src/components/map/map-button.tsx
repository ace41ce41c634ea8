import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Text, TouchableRipple, useTheme } from "react-native-paper";
import { FIXED_BOX_TEXT_SCALE, ICON, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { MAP_SHADOW } from "@/constants/map-colors";
import type { Action, IconName } from "@/data/prompts";
import { Icon } from "../icon";

interface Props extends Action {
  icon: IconName;
  /** Words beside the icon. Without them the button is round. */
  caption?: string;
  /** Makes the button a switch. */
  on?: boolean;
  busy?: boolean;
}

/** A control that floats on a map. */
export function MapButton({ icon, label, caption, on, busy, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = on ? colors.onPrimary : colors.primary;
  return (
    <View style={[styles.shadow, { backgroundColor: on ? colors.primary : colors.surface }]}>
      <TouchableRipple
        role={on === undefined ? "button" : "switch"}
        aria-checked={on}
        aria-busy={busy}
        aria-label={label}
        borderless
        onPress={() => onPress()}
        style={[styles.button, caption !== undefined && styles.wide]}
      >
        <>
          {busy ? <ActivityIndicator size={ICON.md} color={ink} aria-hidden /> : <Icon name={icon} color={ink} />}
          {caption !== undefined && (
            <Text variant="labelLarge" maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE} style={on && { color: ink }}>
              {caption}
            </Text>
          )}
        </>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: TOUCH_TARGET / 2, boxShadow: MAP_SHADOW },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
  wide: { paddingLeft: SPACE.md, paddingRight: SPACE.lg },
});
