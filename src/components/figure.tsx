import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";
import { CORNER, ICON, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { Icon } from "./icon";
import { Capitals, Note } from "./typography";

interface Props {
  label: string;
  value: string;
  note?: string;
  /** Makes the figure a button that shows where it applies. */
  onPress?: () => void;
  selected?: boolean;
  /** How many figures share a row of the grid. */
  columns?: 2 | 3;
}

/** A value under its label, read out as one phrase. */
export function Figure({ label, value, note, onPress, selected = false, columns = 2 }: Props): ReactNode {
  const { colors } = useTheme();
  const spoken = `${label}: ${value}${note ? `, ${note}` : ""}`;
  const cell = [styles.cell, columns === 2 ? styles.half : styles.third];
  const content = (
    <>
      <Capitals>{label}</Capitals>
      <View style={styles.value}>
        <Text variant="titleLarge" style={styles.shrink}>
          {value}
        </Text>
        {onPress && (
          <Icon
            name={selected ? "eye" : "eye-outline"}
            size={ICON.sm}
            color={selected ? colors.tertiary : colors.primary}
          />
        )}
      </View>
      {note !== undefined && <Note>{note}</Note>}
    </>
  );

  return onPress ? (
    <TouchableRipple
      role="button"
      aria-label={spoken}
      onPress={onPress}
      borderless
      style={[cell, selected && { backgroundColor: colors.tertiaryContainer }]}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View accessible role="group" aria-label={spoken} style={cell}>
      {content}
    </View>
  );
}

export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs, rowGap: SPACE.xs },
  cell: { padding: SPACE.xs, minHeight: TOUCH_TARGET, borderRadius: CORNER },
  half: { width: "50%" },
  third: { minWidth: "33%", flexGrow: 1 },
  value: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  shrink: { flexShrink: 1 },
});
