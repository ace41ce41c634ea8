export const storage = {
  saveFailed: {
    title: "Could not save",
    message:
      "The phone's storage may be full. Your work is still on screen. Clearing the cached heights makes room, and keeps your favorites and routes.",
    clear: "Clear cache and retry",
  },
  notKept: "The phone's storage may be full, so readings are not being kept for offline use",
  readFailed: "The phone's storage could not be read. Nothing has been changed.",
  unreadable: {
    favorites_one: "1 favorite is damaged or comes from a newer version. It has been left as it is.",
    favorites_other: "{{count}} favorites are damaged or come from a newer version. They have been left as they are.",
    settings:
      "Your settings are damaged or come from a newer version. They have been left as they are, and the app started with the defaults.",
    view: "The last map view could not be opened. It has been left as it is.",
    cache: "Part of the cache cannot be read. Those heights will be fetched again.",
  },
} as const;
