import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { FIXED_BOX_TEXT_SCALE, SPACE } from "@/constants/layout";

/** A point's number in its list. */
export function NumberBadge({ number }: { number: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}
      style={[styles.badge, { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }]}
    >
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    paddingVertical: 7,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.lg,
    overflow: "hidden",
    textAlign: "center",
  },
});
