import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";
import { COLUMN, FIXED_BOX_TEXT_SCALE, TOUCH_TARGET } from "@/constants/layout";
import type { Action, IconName } from "@/data/prompts";
import { Icon } from "./icon";

/** The style of a row of bar buttons. */
export const BAR = { ...COLUMN, flexDirection: "row", height: 54 } as const;

interface Props extends Action {
  icon: IconName;
  role?: "button" | "tab";
  /** The bar's main action, or the tab that is in front. */
  strong?: boolean;
  disabled?: boolean;
}

/** An icon over its label. A row shares its width by the labels' lengths, so that six fit a small phone. */
export function BarButton({ icon, label, role = "button", strong = false, disabled, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const color = disabled ? colors.onSurfaceDisabled : strong ? colors.primary : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role={role}
      aria-selected={role === "tab" ? strong : undefined}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <>
        <Icon name={icon} color={color} />
        <Text variant="labelSmall" maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE} style={{ color }}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: TOUCH_TARGET, alignItems: "center", justifyContent: "center", gap: 2 },
});
