import type { ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TextInput, useTheme, type TextInputProps } from "react-native-paper";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Capitals, Note } from "./typography";

interface Props extends Omit<TextInputProps, "label" | "error"> {
  label: string;
  error?: string;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A field with its label above it and its error below. */
export function TextField({ label, error, boxStyle, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(error);
  return (
    <View style={[styles.box, boxStyle]}>
      <Capitals aria-hidden>{label}</Capitals>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor: colors.surface }, style]}
        contentStyle={styles.input}
        {...props}
      />
      {error !== undefined && (
        <Note role="alert" style={{ color: colors.error }}>
          {error}
        </Note>
      )}
    </View>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <TextField value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} {...props} />;
}

const styles = StyleSheet.create({
  box: { gap: SPACE.xs },
  outline: { borderRadius: CORNER },
  input: { minHeight: TOUCH_TARGET },
});
