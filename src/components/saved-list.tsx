import { useSetAtom } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { menuAtom } from "@/atoms/prompts";
import { SPACE } from "@/constants/layout";
import type { Loading } from "@/hooks/useStored";
import { t } from "@/i18n";
import { IconAction } from "./icon-action";
import { LoadGate } from "./load-gate";
import { PAGE } from "./screen";
import { WarningStrip } from "./warning-strip";

interface Props<Item> {
  items: Item[];
  loading: Loading;
  /** Shown when some records could not be opened. */
  unreadableMessage: string;
  empty: ReactElement;
  renderRow: (item: Item) => ReactElement;
}

/** Things that the user has saved, newest first. */
export function SavedList<Item extends { id: string; createdAt: string }>({
  items,
  loading,
  unreadableMessage,
  empty,
  renderRow,
}: Props<Item>): ReactNode {
  const damaged = loading.unreadable > 0;
  return (
    <LoadGate loading={loading}>
      <FlatList
        data={[...items].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1))}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={damaged ? <WarningStrip message={unreadableMessage} /> : null}
        ListEmptyComponent={damaged ? null : empty}
        windowSize={5}
        contentContainerStyle={[PAGE, styles.rows]}
      />
    </LoadGate>
  );
}

interface MenuProps {
  name: string;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedItemMenu({ name, onRename, onDelete }: MenuProps): ReactNode {
  const openMenu = useSetAtom(menuAtom);
  const open = (): void =>
    openMenu({
      title: name,
      items: [
        { icon: "pencil-outline", label: t("common.rename"), onPress: onRename },
        { icon: "trash-can-outline", label: t("common.delete"), onPress: onDelete },
      ],
    });
  return <IconAction icon="dots-vertical" label={t("common.optionsFor", { name })} onPress={open} />;
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
});
