import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { askAtom } from "@/atoms/prompts";
import { t } from "@/i18n";
import { IconAction } from "../icon-action";

export function FiguresInfoButton(): ReactNode {
  const ask = useSetAtom(askAtom);
  const title = t("analysis.info.title");
  const message = t("analysis.info.sentences", { returnObjects: true }).join("\n\n");
  return <IconAction icon="information-outline" label={title} onPress={() => ask({ title, message, answers: [] })} />;
}
