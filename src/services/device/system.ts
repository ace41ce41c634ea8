import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import type { ClipboardService, LinkService } from "../types";

export const phoneLinks: LinkService = {
  openSystemSettings: openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};

export const phoneClipboard: ClipboardService = {
  read: () => getStringAsync(),
  async write(text) {
    await setStringAsync(text);
  },
};
