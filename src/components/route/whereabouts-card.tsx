import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { evenProfileAtom, profileAtom } from "@/atoms/route/measured";
import { chosenPassAtom, userAtAtom, userFixAtom, whereaboutsAtom } from "@/atoms/route/view";
import { distanceUnitAtom } from "@/atoms/settings";
import { t } from "@/i18n";
import { effortFrom } from "@/utils/analysis/figures";
import { formatDistance, formatHeight, formatTime } from "@/utils/format";
import { APPROXIMATE_FROM_M, describeAccuracy } from "@/utils/reading";
import { Card } from "../card";
import { Choice } from "../choice";
import { Figure, FigureGrid } from "../figure";
import { IconAction } from "../icon-action";
import { Note } from "../typography";

function WhatIsLeft({ atM, passesM }: { atM: number; passesM: number[] }): ReactNode {
  const { totalDistanceM } = useAtomValue(profileAtom).totals;
  const even = useAtomValue(evenProfileAtom);
  const unit = useAtomValue(distanceUnitAtom);
  const choosePass = useSetAtom(chosenPassAtom);
  const labels =
    passesM.length === 2
      ? [t("analysis.where.out"), t("analysis.where.back")]
      : passesM.map((passM) => t("analysis.where.pass", { distance: formatDistance(passM, unit) }));

  return (
    <>
      <FigureGrid>
        <Figure label={t("analysis.where.distanceLeft")} value={formatDistance(totalDistanceM - atM, unit)} />
        {even && <Figure label={t("analysis.where.ascentLeft")} value={formatHeight(effortFrom(even, atM).ascentM)} />}
      </FigureGrid>
      {passesM.length > 1 && (
        <Choice
          label={t("analysis.where.which")}
          options={labels.map((label, value) => ({ label, value }))}
          value={passesM.indexOf(atM)}
          onChange={choosePass}
        />
      )}
    </>
  );
}

export function WhereaboutsCard(): ReactNode {
  const whereabouts = useAtomValue(whereaboutsAtom);
  const atM = useAtomValue(userAtAtom);
  const unit = useAtomValue(distanceUnitAtom);
  const [fix, setFix] = useAtom(userFixAtom);
  const { colors } = useTheme();
  if (!whereabouts || !fix) return null;

  const isImprecise = (fix.accuracyM ?? 0) > Math.max(APPROXIMATE_FROM_M, whereabouts.offRouteM);
  const notes = [
    t("analysis.where.time", { time: formatTime(fix.time) }),
    fix.accuracyM && describeAccuracy(fix.accuracyM),
  ];
  return (
    <Card title={t("analysis.where.title")} aria-live="polite" style={{ backgroundColor: colors.secondaryContainer }}>
      {atM === null ? (
        <Text variant="bodyLarge">
          {isImprecise
            ? t("analysis.where.imprecise")
            : t("analysis.where.off", { distance: formatDistance(whereabouts.offRouteM, unit) })}
        </Text>
      ) : (
        <WhatIsLeft atM={atM} passesM={whereabouts.passesM} />
      )}
      <Note>{notes.filter(Boolean).join(" · ")}</Note>
      <View style={styles.corner}>
        <IconAction icon="close" label={t("common.dismiss")} onPress={() => setFix(null)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 0, right: 0 },
});
