import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, useTheme } from "react-native-paper";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import type { Action, IconName } from "@/data/prompts";

interface Props extends Action {
  tone?: "main" | "soft" | "neutral" | "plain" | "danger";
  icon?: IconName;
  disabled?: boolean;
  /** Takes a share of the room left in its row. */
  grow?: boolean;
}

export function ActionButton({ label, onPress, tone = "neutral", icon, disabled, grow }: Props): ReactNode {
  const { colors } = useTheme();
  const [fill, ink] = {
    main: [colors.primary, colors.onPrimary],
    soft: [colors.primaryContainer, colors.onPrimaryContainer],
    neutral: [colors.surfaceVariant, colors.onSurface],
    plain: ["transparent", colors.primary],
    danger: [colors.error, colors.onError],
  }[tone];

  return (
    <Button
      mode="contained"
      compact
      icon={icon}
      buttonColor={fill}
      textColor={ink}
      disabled={disabled}
      onPress={() => onPress()}
      accessibilityLabel={label}
      style={[styles.button, grow && styles.grow]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER, maxWidth: "100%" },
  grow: { flexGrow: 1 },
  content: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.sm },
});
