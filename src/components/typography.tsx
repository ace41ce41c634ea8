import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text, useTheme } from "react-native-paper";

type Props = TextProps & { children: ReactNode };

/** Small, quiet text under or beside the main thing. */
export function Note({ style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return <Text variant="bodySmall" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />;
}

/** Small spaced capitals over a value or a group. */
export function Capitals({ style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return <Text variant="labelSmall" style={[styles.capitals, { color: colors.onSurfaceVariant }, style]} {...props} />;
}

const styles = StyleSheet.create({
  capitals: { textTransform: "uppercase", letterSpacing: 0.8 },
});
