import { atom } from "jotai";
import { t } from "@/i18n";
import { askAtom, noticeAtom } from "./prompts";
import { storageAtom } from "./services";

type Write = () => Promise<unknown>;

export const succeeds = (write: Write): Promise<boolean> =>
  write().then(
    () => true,
    () => false,
  );

/** Runs a write that the user asked for. While it fails, offers to make room and try again. Tells whether it was done. */
export const saveAtom = atom(null, async (get, set, write: Write) => {
  while (!(await succeeds(write))) {
    const answer = await set(askAtom, {
      title: t("storage.saveFailed.title"),
      message: t("storage.saveFailed.message"),
      answers: [{ id: "clear", label: t("storage.saveFailed.clear"), tone: "main" }],
    });
    if (answer === null) return false;
    await succeeds(get(storageAtom).cache.clear);
  }
  return true;
});

const warnedAtom = atom(false);

/** Runs a write of something that can be had again, such as the cache. Only the first failure is worth a word. */
export const saveQuietlyAtom = atom(null, async (get, set, write: Write) => {
  if ((await succeeds(write)) || get(warnedAtom)) return;
  set(warnedAtom, true);
  set(noticeAtom, { message: t("storage.notKept") });
});
