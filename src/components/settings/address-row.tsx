import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { changeSettingsAtom, settings } from "@/atoms/settings";
import { DEFAULT_ADDRESSES } from "@/constants/addresses";
import { t } from "@/i18n";
import { ADDRESS_SCHEMAS, type AddressSetting } from "@/utils/address";
import { Icon } from "../icon";
import { ListRow } from "../list-row";
import { TextDialog } from "../text-dialog";

const KINDS = {
  elevationUrl: { icon: "image-filter-hdr-outline", standard: DEFAULT_ADDRESSES.elevation },
  overlayUrl: { icon: "layers-outline", standard: DEFAULT_ADDRESSES.overlay },
} as const;

export function AddressRow({ setting }: { setting: AddressSetting }): ReactNode {
  const { icon, standard } = KINDS[setting];
  const address = useAtomValue(settings.value)[setting] ?? standard;
  const change = useSetAtom(changeSettingsAtom);
  const [editing, setEditing] = useState(false);
  const title = t(`settings.address.${setting}.title`);

  return (
    <>
      <ListRow lead={<Icon name={icon} />} title={title} note={address} onPress={() => setEditing(true)} />
      {editing && (
        <TextDialog
          title={title}
          help={t(`settings.address.${setting}.help`)}
          label={t("settings.address.label")}
          initial={address}
          schema={ADDRESS_SCHEMAS[setting]}
          preset={{ label: t("settings.address.useDefault"), text: standard }}
          input={{ inputMode: "url", autoCapitalize: "none", autoCorrect: false }}
          save={(typed) => change({ [setting]: typed === standard ? null : typed })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
