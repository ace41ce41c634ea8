import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import { fileText } from "@/utils/file-text";
import { describeImport, importGpx } from "@/utils/gpx/import-gpx";
import { finishInSlices } from "@/utils/work";
import { pickFileAtom } from "../outside";
import { noticeAtom, showMessageAtom } from "../prompts";
import { newDraft } from "./draft";
import { openDraftAtom } from "./library";

/** The file that is being read. */
export const importProgressAtom = atom<{ fileName: string; share: number; cancel: () => void } | null>(null);

export const importGpxAtom = atom(null, async (_get, set) => {
  const file = await set(pickFileAtom);
  if (!file) return;

  const reading = new AbortController();
  const report = (share: number): void =>
    set(importProgressAtom, { fileName: file.name, share, cancel: () => reading.abort() });
  report(0);
  const text = await fileText(file);
  const work =
    typeof text === "string"
      ? finishInSlices(importGpx(text, file.name, randomUUID), reading.signal, report)
      : Promise.resolve(text);
  const result = await work.finally(() => set(importProgressAtom, null));
  if (!result) return;

  if ("error" in result) return set(showMessageAtom, file.name, result.error);
  const opened = await set(openDraftAtom, newDraft({ name: result.name, source: "gpx", waypoints: result.waypoints }));
  if (opened) set(noticeAtom, { message: describeImport(result) });
});
