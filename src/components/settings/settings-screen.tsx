import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { lastView } from "@/atoms/readings";
import { settings } from "@/atoms/settings";
import { useCache } from "@/hooks/settings/useCache";
import { useGoTo } from "@/hooks/useGoTo";
import { t } from "@/i18n";
import { Icon } from "../icon";
import { ListRow } from "../list-row";
import { RowGroup } from "../row-group";
import { Screen, ScrollPage } from "../screen";
import { WarningStrip } from "../warning-strip";
import { AddressRow } from "./address-row";
import { BackupRows } from "./backup-rows";
import { DisplayCard } from "./display-card";

export function SettingsScreen(): ReactNode {
  const goTo = useGoTo();
  const cache = useCache();
  const settingsDamaged = useAtomValue(settings.state).unreadable > 0;
  const viewDamaged = useAtomValue(lastView.state).unreadable > 0;

  return (
    <Screen title={t("common.tabs.Settings")}>
      <ScrollPage>
        {settingsDamaged && <WarningStrip message={t("storage.unreadable.settings")} />}
        {viewDamaged && <WarningStrip message={t("storage.unreadable.view")} />}
        {cache.damaged && <WarningStrip message={t("storage.unreadable.cache")} />}
        <DisplayCard />
        <RowGroup title={t("settings.data")}>
          <BackupRows />
          <ListRow
            lead={<Icon name="broom" />}
            title={t("settings.cache.clear")}
            note={cache.description}
            onPress={cache.clear}
          />
        </RowGroup>
        <RowGroup title={t("settings.sources")}>
          <AddressRow setting="elevationUrl" />
          <AddressRow setting="overlayUrl" />
          <ListRow
            lead={<Icon name="information-outline" />}
            title={t("about.title")}
            note={t("about.summary")}
            onPress={() => goTo.screen("About")}
          />
        </RowGroup>
      </ScrollPage>
    </Screen>
  );
}
