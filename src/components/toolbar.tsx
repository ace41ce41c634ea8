import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { BAR } from "./bar-button";

/** A fixed row of BarButtons above a screen's scrolling content. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <View style={BAR}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderBottomWidth: StyleSheet.hairlineWidth },
});
