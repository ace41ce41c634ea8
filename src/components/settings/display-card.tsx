import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { changeSettingsAtom, settings } from "@/atoms/settings";
import { APPEARANCES, DISTANCE_UNITS } from "@/data/settings";
import { t } from "@/i18n";
import { Card } from "../card";
import { Choice } from "../choice";
import { Note } from "../typography";

export function DisplayCard(): ReactNode {
  const current = useAtomValue(settings.value);
  const change = useSetAtom(changeSettingsAtom);
  return (
    <Card>
      <Choice
        label={t("settings.appearance")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={current.appearance}
        onChange={(appearance) => change({ appearance })}
      />
      <Choice
        label={t("settings.overlay")}
        options={[
          { value: false, label: t("settings.overlayChoices.off") },
          { value: true, label: t("settings.overlayChoices.on") },
        ]}
        value={current.overlayOn}
        onChange={(overlayOn) => change({ overlayOn })}
      />
      <Choice
        label={t("settings.unit")}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={current.distanceUnit}
        onChange={(distanceUnit) => change({ distanceUnit })}
      />
      <Note>{t("settings.unitNote")}</Note>
    </Card>
  );
}
