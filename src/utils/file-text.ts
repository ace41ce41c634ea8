import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import { MAX_FILE_BYTES } from "@/constants/limits";
import type { PickedFile } from "@/data/files";
import { t } from "@/i18n";

/** A file's text, or the message that says why it cannot be had. */
export async function fileText(file: PickedFile): Promise<string | { error: string }> {
  if (file.size > MAX_FILE_BYTES) return { error: t("files.tooLarge", { limit: MAX_FILE_BYTES / 1e6 }) };
  try {
    const bytes = await file.bytes();
    return new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf-8" })).decode(bytes);
  } catch {
    return { error: t("files.unreadable") };
  }
}
