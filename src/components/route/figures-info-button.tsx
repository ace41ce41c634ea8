import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { showMessageAtom } from "@/atoms/prompts";
import { t } from "@/i18n";
import { IconAction } from "../icon-action";

export function FiguresInfoButton(): ReactNode {
  const showMessage = useSetAtom(showMessageAtom);
  const title = t("analysis.info.title");
  const message = t("analysis.info.sentences", { returnObjects: true }).join("\n\n");
  return <IconAction icon="information-outline" label={title} onPress={() => showMessage(title, message)} />;
}
