import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { t } from "@/i18n";
import { ActionButton } from "./action-button";
import { EmptyState } from "./empty-state";

interface Props {
  /** Leaves the screen, where there is somewhere to go back to. */
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a crash to the screen that had it. The user's work is held outside the screens, so reopening loses nothing. */
export function CrashGuard({ onBack, children }: Props): ReactNode {
  const fallback = ({ resetErrorBoundary }: FallbackProps): ReactNode => (
    <EmptyState icon="alert-circle-outline" message={t("common.crashed")}>
      <ActionButton tone="main" label={t("common.reopen")} onPress={resetErrorBoundary} />
      {onBack && <ActionButton tone="plain" label={t("common.back")} onPress={onBack} />}
    </EmptyState>
  );
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}
