import { useStore } from "jotai";
import { shareAtom } from "@/atoms/outside";
import { menuAtom } from "@/atoms/prompts";
import { draft } from "@/atoms/route/draft";
import { profileAtom } from "@/atoms/route/measured";
import { distanceUnitAtom } from "@/atoms/settings";
import { t } from "@/i18n";
import { ROUTE_FORMATS, routeFile, type RouteFormat } from "@/utils/export/route-files";
import { useOnce } from "../useOnce";

const ICONS = { gpx: "watch-export-variant", csv: "table", txt: "text-box-outline" } as const;

export function useExportMenu(): () => void {
  const store = useStore();
  const [share] = useOnce((format: RouteFormat) => {
    const { name, waypoints } = store.get(draft.value);
    const route = {
      name: name ?? t("route.untitled"),
      waypoints,
      profile: store.get(profileAtom),
      unit: store.get(distanceUnitAtom),
    };
    return store.set(shareAtom, routeFile(route, format));
  });

  return () =>
    store.set(menuAtom, {
      title: t("route.export"),
      items: ROUTE_FORMATS.map((format) => ({
        icon: ICONS[format],
        label: t(`route.formats.${format}.label`),
        note: t(`route.formats.${format}.note`),
        onPress: () => share(format),
      })),
    });
}
