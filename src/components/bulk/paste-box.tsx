import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { bulkAtom, fetchAtom, parseAtom, pasteAtom, typeAtom } from "@/atoms/bulk";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { Row } from "../row";
import { TextField } from "../text-field";
import { Capitals, Note } from "../typography";

const closingKeyboard = (action: () => unknown) => (): void => {
  Keyboard.dismiss();
  action();
};

export function PasteBox({ isFetching }: { isFetching: boolean }): ReactNode {
  const { fonts } = useTheme();
  const { rawText, error } = useAtomValue(bulkAtom);
  const type = useSetAtom(typeAtom);
  const paste = useSetAtom(pasteAtom);
  const parse = useSetAtom(parseAtom);
  const fetchHeights = useSetAtom(fetchAtom);
  const empty = !/\S/.test(rawText);
  return (
    <Card>
      <TextField
        multiline
        label={t("bulk.box")}
        value={rawText}
        onChangeText={type}
        error={error ?? undefined}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={[styles.box, { fontSize: fonts.bodyMedium.fontSize }]}
        contentStyle={styles.content}
      />
      <Row>
        <ActionButton grow icon="content-paste" label={t("bulk.paste")} onPress={closingKeyboard(paste)} />
        <ActionButton grow tone="soft" label={t("bulk.parse")} disabled={empty} onPress={closingKeyboard(parse)} />
        <ActionButton
          grow
          tone="main"
          label={t(isFetching ? "bulk.fetching" : "bulk.fetch")}
          disabled={empty || isFetching}
          onPress={closingKeyboard(fetchHeights)}
        />
      </Row>
    </Card>
  );
}

export function PasteExamples(): ReactNode {
  return (
    <Card title={t("bulk.examples.title")}>
      {t("bulk.examples.list", { returnObjects: true }).map(({ label, text }) => (
        <View key={label}>
          <Capitals>{label}</Capitals>
          <Text variant="bodyMedium" selectable>
            {text}
          </Text>
        </View>
      ))}
      <Note>{t("bulk.examples.note")}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { height: 140 },
  content: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
});
