import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { menuChoiceAtom, nameRequestAtom, questionAtom } from "@/atoms/prompts";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { typedNameSchema } from "@/utils/names";
import { ActionButton } from "./action-button";
import { AppDialog } from "./app-dialog";
import { Icon } from "./icon";
import { ListRow } from "./list-row";
import { TextDialog } from "./text-dialog";

function QuestionDialog(): ReactNode {
  const question = useAtomValue(questionAtom);
  if (!question) return null;
  const { title, message, answers, close } = question;
  return (
    <AppDialog
      title={title}
      onDismiss={() => close(null)}
      buttons={
        <>
          <ActionButton
            tone="plain"
            label={t(answers.length > 0 ? "common.cancel" : "common.close")}
            onPress={() => close(null)}
          />
          {answers.map(({ id, label, tone }) => (
            <ActionButton key={id} tone={tone} label={label} onPress={() => close(id)} />
          ))}
        </>
      }
    >
      <Text variant="bodyMedium">{message}</Text>
    </AppDialog>
  );
}

function MenuDialog(): ReactNode {
  const [menu, choose] = useAtom(menuChoiceAtom);
  if (!menu) return null;
  return (
    <AppDialog
      title={menu.title}
      onDismiss={() => choose(null)}
      buttons={<ActionButton tone="plain" label={t("common.cancel")} onPress={() => choose(null)} />}
    >
      <View style={styles.items}>
        {menu.items.map((item) => (
          <ListRow
            key={item.label}
            lead={<Icon name={item.icon} />}
            title={item.label}
            note={item.note}
            onPress={() => choose(item)}
          />
        ))}
      </View>
    </AppDialog>
  );
}

function NameDialog(): ReactNode {
  const request = useAtomValue(nameRequestAtom);
  if (!request) return null;
  const { title, help, suggestion, save, close } = request;
  return (
    <TextDialog
      title={title}
      help={help}
      label={t("common.name")}
      initial={suggestion}
      schema={typedNameSchema}
      input={{ selectTextOnFocus: true }}
      save={save}
      onClose={close}
    />
  );
}

/** The dialogs that any part of the app can ask for. */
export function Prompts(): ReactNode {
  return (
    <>
      <MenuDialog />
      <NameDialog />
      <QuestionDialog />
    </>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -SPACE.md },
});
