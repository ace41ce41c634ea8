import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { exportBackupAtom, isRestoringAtom, restoreBackupAtom } from "@/atoms/backup";
import { useOnce } from "@/hooks/useOnce";
import { t } from "@/i18n";
import { Icon } from "../icon";
import { ListRow } from "../list-row";

export function BackupRows(): ReactNode {
  const [exportBackup, isExporting] = useOnce(useSetAtom(exportBackupAtom));
  const [restoreBackup] = useOnce(useSetAtom(restoreBackupAtom));
  const isRestoring = useAtomValue(isRestoringAtom);
  return (
    <>
      <ListRow
        lead={<Icon name="archive-arrow-up-outline" />}
        title={t("backup.export.title")}
        note={t(isExporting ? "backup.export.busy" : "backup.export.note")}
        onPress={exportBackup}
      />
      <ListRow
        lead={<Icon name="backup-restore" />}
        title={t("backup.restore.title")}
        note={t(isRestoring ? "backup.restore.busy" : "backup.restore.note")}
        onPress={restoreBackup}
      />
    </>
  );
}
