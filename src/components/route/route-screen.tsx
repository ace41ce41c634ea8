import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { draft, draftIdAtom, newDraft } from "@/atoms/route/draft";
import { historyAtom, travelAtom } from "@/atoms/route/editing";
import { retryHeightsAtom } from "@/atoms/route/heights";
import { openDraftAtom } from "@/atoms/route/library";
import { useGoTo } from "@/hooks/useGoTo";
import { useStored } from "@/hooks/useStored";
import { t } from "@/i18n";
import { IconAction } from "../icon-action";
import { LoadGate } from "../load-gate";
import { Screen } from "../screen";
import { RouteMap } from "./route-map";
import { RouteToolbar } from "./route-toolbar";
import { WaypointList } from "./waypoint-list";

function HeaderActions(): ReactNode {
  const { undo, redo } = useAtomValue(historyAtom);
  const travel = useSetAtom(travelAtom);
  const open = useSetAtom(openDraftAtom);
  const goTo = useGoTo();
  return (
    <>
      <IconAction icon="undo" label={t("common.undo")} disabled={undo.length === 0} onPress={() => travel("undo")} />
      <IconAction icon="redo" label={t("route.redo")} disabled={redo.length === 0} onPress={() => travel("redo")} />
      <IconAction icon="file-plus-outline" label={t("route.startNew")} onPress={() => open(newDraft())} />
      <IconAction icon="folder-open-outline" label={t("route.list.title")} onPress={() => goTo.screen("SavedRoutes")} />
    </>
  );
}

export function RouteScreen(): ReactNode {
  const loading = useStored(draft);
  const routeId = useAtomValue(draftIdAtom);
  const retryHeights = useSetAtom(retryHeightsAtom);
  // The app may have been closed before all heights had come.
  useEffect(() => {
    if (loading.status === "ready") retryHeights();
  }, [loading.status, retryHeights]);

  return (
    <Screen title={t("common.tabs.Route")} actions={<HeaderActions />}>
      <LoadGate loading={loading}>
        <RouteMap />
        <RouteToolbar />
        <WaypointList key={routeId} />
      </LoadGate>
    </Screen>
  );
}
