import type { ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "@/constants/layout";
import type { LookupForm } from "@/hooks/reading/useLookupForm";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { FormField } from "../text-field";

// The decimal pads have no minus sign. These two do.
const SIGNED_KEYPAD = Platform.select({ ios: "numbers-and-punctuation", android: "numeric" } as const);

/** At a font scale of 1. With large text, the fields stack. */
const MIN_FIELD_WIDTH = 120;

export function CoordinateForm({ form }: { form: LookupForm }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <View style={styles.fields}>
        {(["lat", "lon"] as const).map((axis) => (
          <FormField
            key={axis}
            control={form.control}
            name={axis}
            label={t(`lookup.${axis}`)}
            placeholder={t(`lookup.placeholders.${axis}`)}
            keyboardType={SIGNED_KEYPAD}
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={(text) => form.change(axis, text)}
            onSubmitEditing={form.find}
            boxStyle={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
          />
        ))}
      </View>
      <ActionButton tone="main" icon="magnify" label={t("lookup.find")} onPress={form.find} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
