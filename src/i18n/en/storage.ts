export const storage = {
  saveFailed: {
    title: "Could not save",
    message:
      "The phone's storage may be full. Your work is still on screen. Clearing the cached heights makes room, and keeps your favorites and routes.",
    clear: "Clear cache and retry",
  },
  notKept: "The phone's storage may be full, so readings are not being kept for offline use",
  draftNotKept: "This route could not be stored, and would be lost if the app closed. The phone may be full.",
  readFailed: "The phone's storage could not be read. Nothing has been changed.",
  unreadable: {
    favorites_one: "1 favorite is damaged or comes from a newer version. It has been left as it is.",
    favorites_other: "{{count}} favorites are damaged or come from a newer version. They have been left as they are.",
    settings:
      "Your settings are damaged or come from a newer version. They have been left as they are, and the app started with the defaults.",
    routes_one: "1 route is damaged or comes from a newer version. It has been left as it is.",
    routes_other: "{{count}} routes are damaged or come from a newer version. They have been left as they are.",
    draft: "The route that was open is damaged or comes from a newer version. It has been left as it is.",
    view: "The last map view could not be opened. It has been left as it is.",
    cache: "Part of the cache cannot be read. Those heights will be fetched again.",
  },
} as const;
