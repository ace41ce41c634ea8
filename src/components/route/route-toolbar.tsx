import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { importGpxAtom } from "@/atoms/route/importing";
import { nameAndSaveAtom } from "@/atoms/route/library";
import { isRouteAtom } from "@/atoms/route/measured";
import { placingAtom } from "@/atoms/route/view";
import { startPlacingAtom } from "@/atoms/route/waypoint-actions";
import { useExportMenu } from "@/hooks/route/useExportMenu";
import { useOnce } from "@/hooks/useOnce";
import { t } from "@/i18n";
import { BarButton } from "../bar-button";
import { Toolbar } from "../toolbar";

export function RouteToolbar(): ReactNode {
  const placing = useAtomValue(placingAtom);
  const startPlacing = useSetAtom(startPlacingAtom);
  const isRoute = useAtomValue(isRouteAtom);
  const nameAndSave = useSetAtom(nameAndSaveAtom);
  const [importGpx] = useOnce(useSetAtom(importGpxAtom));
  const chooseExport = useExportMenu();
  if (placing) return null;

  return (
    <Toolbar>
      <BarButton
        strong
        icon="map-marker-plus"
        label={t("route.placing.start")}
        onPress={() => startPlacing({ kind: "drop" })}
      />
      <BarButton icon="content-save-outline" label={t("route.save")} disabled={!isRoute} onPress={nameAndSave} />
      <BarButton icon="tray-arrow-down" label={t("route.import")} onPress={importGpx} />
      <BarButton icon="export-variant" label={t("route.export")} disabled={!isRoute} onPress={chooseExport} />
    </Toolbar>
  );
}
