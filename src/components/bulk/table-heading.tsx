import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { menuAtom } from "@/atoms/prompts";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { ORDERS, type Order } from "@/utils/comparison";
import { ActionButton } from "../action-button";
import { Row } from "../row";
import { Capitals } from "../typography";

const ORDER_ICONS = { pasted: "format-list-numbered", highest: "sort-descending", lowest: "sort-ascending" } as const;

interface Props {
  order: Order;
  onOrderChange: (order: Order) => void;
}

export function TableHeading({ order, onOrderChange }: Props): ReactNode {
  const openMenu = useSetAtom(menuAtom);
  const items = ORDERS.map((option) => ({
    icon: ORDER_ICONS[option],
    label: t(`bulk.orders.${option}`),
    onPress: () => onOrderChange(option),
  }));
  return (
    <Row style={styles.heading}>
      <Capitals role="heading" aria-level={2}>
        {t("bulk.table")}
      </Capitals>
      <ActionButton
        tone="plain"
        icon={ORDER_ICONS[order]}
        label={t("bulk.orderButton", { order: t(`bulk.orders.${order}`) })}
        onPress={() => openMenu({ title: t("bulk.order"), items })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between", marginTop: -SPACE.sm, paddingLeft: SPACE.xs },
});
