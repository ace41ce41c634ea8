import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { highlightAtom, toggleHighlightAtom } from "@/atoms/route/view";
import { t } from "@/i18n";
import type { Slope } from "@/utils/analysis/figures";
import { formatGrade } from "@/utils/format";
import { Figure } from "../figure";

/** A grade that, when tapped, shows where it is on the map and the chart. */
export function SlopeFigure({ label, slope, note }: { label: string; slope: Slope | null; note?: string }): ReactNode {
  const selected = useAtomValue(highlightAtom)?.owner === label;
  const toggle = useSetAtom(toggleHighlightAtom);
  if (!slope) return <Figure label={label} value={t("route.none")} note={note} />;
  return (
    <Figure
      label={label}
      value={formatGrade(slope.gradePct)}
      note={note}
      selected={selected}
      onPress={() => toggle({ ...slope, owner: label })}
    />
  );
}
