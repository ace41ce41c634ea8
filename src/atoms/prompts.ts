import { atom } from "jotai";
import type { Action, Menu, NameRequest, Notice, Question } from "@/data/prompts";

// The app has one snackbar and one dialog of each kind. A new prompt cancels the one that it replaces, so a double
// tap asks once.

export const noticeAtom = atom<Notice | null>(null);
export const menuAtom = atom<Menu | null>(null);
export const questionAtom = atom<(Question & { close: (answerId: string | null) => void }) | null>(null);
export const nameRequestAtom = atom<(NameRequest & { close: (saved: boolean) => void }) | null>(null);

/** Resolves to the id of the answer, or to null for Cancel. */
export const askAtom = atom(null, (get, set, question: Question) => {
  get(questionAtom)?.close(null);
  return new Promise<string | null>((resolve) => {
    const close = (answerId: string | null): void => {
      set(questionAtom, null);
      resolve(answerId);
    };
    set(questionAtom, { ...question, close });
  });
});

/** Opens a dialog whose only button is Close. */
export const showMessageAtom = atom(null, (_get, set, title: string, message: string) => {
  void set(askAtom, { title, message, answers: [] });
});

/** Resolves to whether a name was given and saved. */
export const askNameAtom = atom(null, (get, set, request: NameRequest) => {
  get(nameRequestAtom)?.close(false);
  return new Promise<boolean>((resolve) => {
    const close = (saved: boolean): void => {
      set(nameRequestAtom, null);
      resolve(saved);
    };
    set(nameRequestAtom, { ...request, close });
  });
});

/** The open menu. Choosing closes it, and only the first choice counts. */
export const menuChoiceAtom = atom(
  (get) => get(menuAtom),
  (get, set, item: Action | null) => {
    if (!get(menuAtom)) return;
    set(menuAtom, null);
    item?.onPress();
  },
);
