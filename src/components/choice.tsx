import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";
import { CORNER, ICON, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { Icon } from "./icon";
import { Row } from "./row";
import { Capitals } from "./typography";

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few, all in view. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Capitals>{label}</Capitals>
      <Row>
        {options.map((option) => {
          const chosen = option.value === value;
          const color = chosen ? colors.onPrimary : colors.onSurface;
          return (
            <TouchableRipple
              key={option.label}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              borderless
              onPress={() => onChange(option.value)}
              style={[styles.option, { backgroundColor: chosen ? colors.primary : colors.surfaceVariant }]}
            >
              <>
                {chosen && <Icon name="check" size={ICON.sm} color={color} />}
                <Text variant="labelLarge" style={{ color }}>
                  {option.label}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minWidth: "30%",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER,
  },
});
