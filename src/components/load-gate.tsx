import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import type { Loading } from "@/hooks/useStored";
import { t } from "@/i18n";
import { ActionButton } from "./action-button";
import { EmptyState } from "./empty-state";

/** Shows its children once storage has been read, so that a failed read never looks like an empty list. */
export function LoadGate({ loading, children }: { loading: Loading; children: ReactNode }): ReactNode {
  if (loading.status === "ready") return children;
  if (loading.status === "loading") return <ActivityIndicator aria-label={t("common.loading")} style={styles.fill} />;
  return (
    <EmptyState icon="database-alert-outline" message={t("storage.readFailed")}>
      <ActionButton tone="main" label={t("common.retry")} onPress={loading.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
