import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { CORNER, SPACE } from "@/constants/layout";

interface Props extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props}>
      {title !== undefined && (
        <Text variant="titleMedium" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, padding: SPACE.md, gap: SPACE.md },
});
