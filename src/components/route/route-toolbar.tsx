import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { importGpxAtom } from "@/atoms/route/importing";
import { nameAndSaveAtom } from "@/atoms/route/library";
import { isRouteAtom } from "@/atoms/route/measured";
import { placingAtom } from "@/atoms/route/view";
import { useExportMenu } from "@/hooks/route/useExportMenu";
import { useOnce } from "@/hooks/useOnce";
import { t } from "@/i18n";
import { BAR, BarButton } from "../bar-button";

export function RouteToolbar(): ReactNode {
  const { colors } = useTheme();
  const [placing, setPlacing] = useAtom(placingAtom);
  const isRoute = useAtomValue(isRouteAtom);
  const nameAndSave = useSetAtom(nameAndSaveAtom);
  const [importGpx] = useOnce(useSetAtom(importGpxAtom));
  const chooseExport = useExportMenu();
  if (placing) return null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <View style={BAR}>
        <BarButton
          strong
          icon="map-marker-plus"
          label={t("route.placing.start")}
          onPress={() => setPlacing({ kind: "drop" })}
        />
        <BarButton icon="content-save-outline" label={t("route.save")} disabled={!isRoute} onPress={nameAndSave} />
        <BarButton icon="tray-arrow-down" label={t("route.import")} onPress={importGpx} />
        <BarButton icon="export-variant" label={t("route.export")} disabled={!isRoute} onPress={chooseExport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
});
