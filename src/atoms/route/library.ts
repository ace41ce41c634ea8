import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import type { Draft, RouteCard } from "@/data/route";
import { t } from "@/i18n";
import { isReadable, UNREADABLE } from "@/services/storage/records";
import { formatDate } from "@/utils/format";
import { toDraft, toRoute } from "@/utils/route/saved-route";
import { askAtom, askNameAtom, noticeAtom } from "../prompts";
import { saveAtom } from "../saving";
import { storageAtom } from "../services";
import { changeDraftAtom, draft, newDraft } from "./draft";
import { markSavedAtom, replaceDraftAtom } from "./editing";
import { removeRouteAtom, updateRouteAtom, writeRouteAtom } from "./saved";

// Saving, opening, renaming and deleting routes, with the questions that go with them.

const suggestName = ({ name, createdAt }: Draft): string =>
  name ?? t("route.suggestion", { date: formatDate(createdAt) });

const writeDraftAsRouteAtom = atom(null, async (get, set, name: string) => {
  // The draft gets a new id if the stored route is unreadable, was replaced by a restore, or is being saved as a copy.
  const existing = await get(storageAtom).routes.read(get(draft.value).id);
  const { savedAt } = get(draft.value);
  const wasReplaced = isReadable(existing) && savedAt !== null && existing.updatedAt !== savedAt;
  const isCopy = isReadable(existing) && name !== existing.name;
  const needsNewId = existing === UNREADABLE || wasReplaced || isCopy;
  const id = needsNewId ? randomUUID() : get(draft.value).id;
  const updatedAt = new Date().toISOString();

  const createdAt = isCopy ? updatedAt : get(draft.value).createdAt;

  // Heights may arrive during the write.
  for (let written; written !== get(draft.value);) {
    written = get(draft.value);
    await set(writeRouteAtom, toRoute({ ...written, id, createdAt }, name, updatedAt));
  }
  await set(markSavedAtom, { id, name, createdAt, savedAt: updatedAt, unsaved: false });
});

const nameAndWriteAtom = atom(null, async (_get, set, route: Draft, write: (name: string) => Promise<void>) => {
  const saved = await set(askNameAtom, {
    title: t("route.nameTitle"),
    help: route.savedAt !== null ? t("route.copyHelp") : undefined,
    suggestion: suggestName(route),
    save: (name) => set(saveAtom, () => write(name)),
  });
  if (saved) set(noticeAtom, { message: t("route.savedNotice") });
  return saved;
});

export const nameAndSaveAtom = atom(null, (get, set) =>
  set(nameAndWriteAtom, get(draft.value), (name) => set(writeDraftAsRouteAtom, name)),
);

/** Asks what to do with unsaved work, and tells whether the draft may now be replaced. */
const releaseDraftAtom = atom(null, async (get, set) => {
  if (!(await set(draft.load))) {
    set(noticeAtom, { message: t("storage.readFailed") });
    return false;
  }
  const { unsaved, waypoints, name } = get(draft.value);
  if (!unsaved || waypoints.length === 0) return true;

  const discard = { id: "discard", label: t("common.discard"), tone: "neutral" } as const;
  const answer = await set(
    askAtom,
    waypoints.length < 2
      ? { title: t("route.unsaved.singleTitle"), message: t("route.unsaved.single"), answers: [discard] }
      : {
          title: t("route.unsaved.title"),
          message: t("route.unsaved.message", { name: name ?? t("route.untitled") }),
          answers: [discard, { id: "save", label: t("common.save"), tone: "main" }],
        },
  );
  return answer === "save" ? set(nameAndSaveAtom) : answer === "discard";
});

/** Tells whether the route was opened. */
export const openDraftAtom = atom(null, async (_get, set, next: Draft) => {
  const released = await set(releaseDraftAtom);
  if (released) await set(replaceDraftAtom, next);
  return released;
});

/** Tells whether the route was opened. It is read last, since the answer about unsaved work may be to save over it. */
export const openSavedAtom = atom(null, async (get, set, id: string) => {
  if (!(await set(releaseDraftAtom))) return false;
  const route = await get(storageAtom).routes.read(id);
  if (isReadable(route)) await set(replaceDraftAtom, toDraft(route));
  else set(noticeAtom, { message: t("route.list.cannotOpen") });
  return isReadable(route);
});

/** Saves a route that was made elsewhere, and tells whether it was then opened. */
export const saveAndOpenAtom = atom(null, async (_get, set, made: Draft) => {
  const saved = await set(nameAndWriteAtom, made, (name) =>
    set(writeRouteAtom, toRoute(made, name, new Date().toISOString())),
  );
  return saved && set(openSavedAtom, made.id);
});

export const renameRouteAtom = atom(null, (get, set, card: RouteCard) => {
  async function rename(name: string): Promise<void> {
    const updatedAt = new Date().toISOString();
    if (!(await set(updateRouteAtom, card.id, (route) => ({ ...route, name, updatedAt }))))
      return set(noticeAtom, { message: t("route.list.cannotOpen") });
    const { id, savedAt } = get(draft.value);
    if (id === card.id && savedAt === card.updatedAt) await set(changeDraftAtom, { name, savedAt: updatedAt });
  }
  return set(askNameAtom, {
    title: t("route.list.renameTitle"),
    suggestion: card.name,
    save: (name) => set(saveAtom, () => rename(name)),
  });
});

export const deleteRouteAtom = atom(null, async (get, set, { id, name }: RouteCard) => {
  const confirmed = await set(askAtom, {
    title: t("route.list.deleteTitle"),
    message: t("route.list.deleteMessage", { name }),
    answers: [{ id: "delete", label: t("common.delete"), tone: "danger" }],
  });
  if (!confirmed || !(await set(saveAtom, () => set(removeRouteAtom, id)))) return;
  const open = get(draft.value);
  // Changes made since the save were not part of what the user deleted.
  if (open.id === id) await (open.unsaved ? set(markSavedAtom, { savedAt: null }) : set(replaceDraftAtom, newDraft()));
});
