import { zodResolver } from "@hookform/resolvers/zod";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Portal, Text, type TextInputProps } from "react-native-paper";
import { z } from "zod";
import { askAtom } from "@/atoms/prompts";
import { useOnce } from "@/hooks/useOnce";
import { t } from "@/i18n";
import { ActionButton } from "./action-button";
import { DialogLayout } from "./app-dialog";
import { FormField } from "./text-field";

interface Props {
  title: string;
  help?: string;
  label: string;
  initial: string;
  schema: z.ZodType<string, string>;
  /** A button that fills the field in. */
  preset?: { label: string; text: string };
  input?: Pick<TextInputProps, "inputMode" | "autoCapitalize" | "autoCorrect" | "selectTextOnFocus">;
  /** Tells whether the text was saved. If not, the dialog stays open. */
  save: (text: string) => Promise<boolean>;
  onClose: (saved: boolean) => void;
}

function TextForm({ title, help, label, initial, schema, preset, input, save, onClose }: Props): ReactNode {
  const ask = useSetAtom(askAtom);
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initial },
  });
  const [submit] = useOnce(() =>
    handleSubmit(async ({ text }) => {
      if (await save(text)) onClose(true);
    })(),
  );

  async function dismiss(): Promise<void> {
    const discard =
      getValues("text") === initial ||
      (await ask({
        title: t("common.discardTyped.title"),
        message: t("common.discardTyped.message"),
        answers: [{ id: "discard", label: t("common.discard"), tone: "danger" }],
      }));
    if (discard) onClose(false);
  }

  return (
    <DialogLayout
      title={title}
      onDismiss={dismiss}
      buttons={
        <>
          {preset && (
            <ActionButton
              tone="plain"
              label={preset.label}
              onPress={() => setValue("text", preset.text, { shouldValidate: true })}
            />
          )}
          <ActionButton tone="plain" label={t("common.cancel")} onPress={() => onClose(false)} />
          <ActionButton tone="main" label={t("common.save")} onPress={submit} />
        </>
      }
    >
      {help !== undefined && <Text variant="bodyMedium">{help}</Text>}
      <FormField
        control={control}
        name="text"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
        {...input}
      />
    </DialogLayout>
  );
}

/** Asks for one line of text. The form lives inside the portal, which passes props on a frame late and would move the caret. */
export function TextDialog(props: Props): ReactNode {
  return (
    <Portal>
      <TextForm {...props} />
    </Portal>
  );
}
