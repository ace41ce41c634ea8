import { atom } from "jotai";
import type { OutgoingFile } from "@/data/files";
import { t } from "@/i18n";
import { noticeAtom } from "./prompts";
import { succeeds } from "./saving";
import { servicesAtom } from "./services";

// Handing something to the system, and saying so when it refuses.

export const copyAtom = atom(null, async (get, set, text: string, confirmation: string) => {
  const copied = await succeeds(() => get(servicesAtom).clipboard.write(text));
  set(noticeAtom, { message: copied ? confirmation : t("common.copyFailed") });
});

/** Opens an address or, without one, the app's page in the system settings. */
export const openLinkAtom = atom(null, async (get, set, url?: string) => {
  const { links } = get(servicesAtom);
  const opened = await succeeds(() => (url ? links.openUrl(url) : links.openSystemSettings()));
  if (!opened) set(noticeAtom, { message: t("common.linkFailed") });
});

export const shareAtom = atom(null, async (get, set, file: OutgoingFile) => {
  if (!(await succeeds(() => get(servicesAtom).shareSheet.share(file))))
    set(noticeAtom, { message: t("files.shareFailed") });
});

export const pickFileAtom = atom(null, (get, set) =>
  get(servicesAtom)
    .filePicker.pick()
    .catch(() => {
      set(noticeAtom, { message: t("files.unreadable") });
      return null;
    }),
);
