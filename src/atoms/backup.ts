import { atom } from "jotai";
import { MAX_FILE_BYTES } from "@/constants/limits";
import { t } from "@/i18n";
import { createBackup, parseBackup, planRestore, type RestorePlan } from "@/services/storage/backup";
import { outgoingFile } from "@/utils/export/files";
import { fileText } from "@/utils/file-text";
import { formatDate } from "@/utils/format";
import { toDraft } from "@/utils/route/saved-route";
import { favorites } from "./favorites";
import { pickFileAtom, shareAtom } from "./outside";
import { askAtom, noticeAtom, showMessageAtom } from "./prompts";
import { draft } from "./route/draft";
import { replaceDraftAtom } from "./route/editing";
import { savedRoutes } from "./route/saved";
import { saveAtom } from "./saving";
import { storageAtom } from "./services";
import { changeSettingsAtom, settings } from "./settings";

export const exportBackupAtom = atom(null, async (get, set) => {
  const title = t("backup.export.title");
  const backup = await createBackup(get(storageAtom), get(settings.value)).catch(() => null);
  if (!backup) return set(showMessageAtom, title, t("storage.readFailed"));

  // A file over MAX_FILE_BYTES would be rejected on restore.
  const text = JSON.stringify(backup.value);
  if (new TextEncoder().encode(text).length > MAX_FILE_BYTES)
    return set(showMessageAtom, title, t("backup.export.tooLarge", { limit: MAX_FILE_BYTES / 1e6 }));

  if (backup.unreadable > 0) {
    const answer = await set(askAtom, {
      title,
      message: t("backup.export.incomplete", { count: backup.unreadable }),
      answers: [{ id: "export", label: t("backup.export.confirm"), tone: "main" }],
    });
    if (answer === null) return;
  }
  const fileName = t("backup.export.fileName", { date: formatDate(backup.value.createdAt) });
  await set(shareAtom, outgoingFile(fileName, "json", text));
});

/** Returns one bullet per non-empty kind of record, or "" if there is none. */
function formatContents({ favorites, routes, preferences }: RestorePlan): string {
  const items = [
    favorites.length > 0 && t("backup.favorites", { count: favorites.length }),
    routes.length > 0 && t("backup.routes", { count: routes.length }),
    preferences !== null && t("backup.preferences"),
  ];
  return items
    .filter(Boolean)
    .map((item) => `•  ${item}`)
    .join("\n");
}

export const isRestoringAtom = atom(false);

const applyRestorePlanAtom = atom(null, async (get, set, plan: RestorePlan) => {
  const storage = get(storageAtom);
  const recordsSaved = await set(saveAtom, async () => {
    for (const favorite of plan.favorites) await storage.favorites.save(favorite);
    for (const route of plan.routes) await storage.routes.save(route);
  });
  await Promise.all([set(favorites.reload), set(savedRoutes.reload), set(draft.load)]);
  if (!recordsSaved) return false;

  const { id, unsaved } = get(draft.value);
  const openRoute = plan.routes.find((route) => route.id === id);
  if (openRoute && !unsaved) await set(replaceDraftAtom, toDraft(openRoute));
  return plan.preferences === null || set(changeSettingsAtom, plan.preferences);
});

export const restoreBackupAtom = atom(null, async (get, set) => {
  const file = await set(pickFileAtom);
  if (!file) return;
  const text = await fileText(file);
  if (typeof text !== "string") return set(showMessageAtom, file.name, text.error);
  const backup = parseBackup(text);
  if (typeof backup === "string") return set(showMessageAtom, file.name, t(`backup.errors.${backup}`));

  const plan = await planRestore(backup, get(storageAtom), get(settings.value)).catch(() => null);
  if (!plan) return set(showMessageAtom, t("backup.restore.title"), t("storage.readFailed"));
  const contents = t("backup.restore.contents", { date: formatDate(backup.createdAt), list: formatContents(backup) });
  const changes = formatContents(plan);
  if (changes === "")
    return set(showMessageAtom, t("backup.restore.nothing"), `${contents}\n\n${t("backup.restore.upToDate")}`);

  const changesSummary =
    changes === formatContents(backup) ? t("backup.restore.allNew") : t("backup.restore.changes", { list: changes });
  const answer = await set(askAtom, {
    title: t("backup.restore.question"),
    message: `${contents}\n\n${changesSummary}\n\n${t("backup.restore.guarantee")}`,
    answers: [{ id: "restore", label: t("backup.restore.confirm"), tone: "main" }],
  });
  if (answer === null) return;
  set(isRestoringAtom, true);
  const isComplete = await set(applyRestorePlanAtom, plan);
  set(isRestoringAtom, false);
  set(noticeAtom, { message: t(isComplete ? "backup.restore.done" : "backup.restore.partial") });
});
