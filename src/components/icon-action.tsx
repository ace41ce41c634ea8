import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { TOUCH_TARGET } from "@/constants/layout";
import type { Action, IconName } from "@/data/prompts";
import { Icon } from "./icon";

interface Props extends Action {
  icon: IconName;
  color?: string;
  disabled?: boolean;
}

/** Not Paper's IconButton, whose animated Surface is too slow to render in every list row. */
export function IconAction({ icon, label, onPress, color, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={disabled ? colors.onSurfaceDisabled : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
