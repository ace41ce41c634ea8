import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";
import { ICON, TOUCH_TARGET } from "@/constants/layout";
import type { Action, IconName } from "@/data/prompts";

interface Props extends Action {
  icon: IconName;
  color?: string;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, color, disabled }: Props): ReactNode {
  return (
    <IconButton
      icon={icon}
      size={ICON.md}
      iconColor={color}
      disabled={disabled}
      onPress={() => onPress()}
      accessibilityLabel={label}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
