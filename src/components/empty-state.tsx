import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { ICON, SPACE } from "@/constants/layout";
import type { IconName } from "@/data/prompts";
import { Icon } from "./icon";

interface Props {
  icon: IconName;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <View style={[styles.disc, { backgroundColor: colors.secondaryContainer }]}>
        <Icon name={icon} size={ICON.lg} color={colors.primary} />
      </View>
      <Text variant="bodyLarge" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl, gap: SPACE.lg },
  disc: { padding: SPACE.xl, borderRadius: ICON.lg + SPACE.xl },
  message: { textAlign: "center", maxWidth: 320 },
});
