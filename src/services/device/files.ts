import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FilePicker, ShareSheet } from "../types";

export const phoneFilePicker: FilePicker = {
  async pick() {
    // Neither system knows GPX as a type, so a filter would grey those files out.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, bytes: () => file.bytes() };
  },
};

export const phoneShareSheet: ShareSheet = {
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
