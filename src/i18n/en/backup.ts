export const backup = {
  favorites_one: "1 favorite",
  favorites_other: "{{count}} favorites",
  routes_one: "1 route",
  routes_other: "{{count}} routes",
  preferences: "Preferences",
  export: {
    title: "Back up",
    note: "Favorites, saved routes and preferences, as one file",
    busy: "Preparing the backup…",
    fileName: "Spotheight backup {{date}}",
    incomplete_one: "1 saved item is damaged or comes from a newer version, so it cannot go into the backup.",
    incomplete_other:
      "{{count}} saved items are damaged or come from a newer version, so they cannot go into the backup.",
    confirm: "Back up the rest",
    tooLarge:
      "The backup would be larger than the limit of {{limit}} MB. Export some routes as GPX and delete them first.",
  },
  restore: {
    title: "Restore a backup",
    note: "Adds what is missing and keeps your newer work",
    busy: "Restoring…",
    question: "Restore this backup?",
    nothing: "Nothing to restore",
    contents: "The backup of {{date}} holds:\n{{list}}",
    upToDate: "This phone already has all of it, or something newer.",
    changes: "Missing or older on this phone:\n{{list}}",
    allNew: "All of it is missing or older on this phone.",
    guarantee: "Your newer work and the server addresses stay as they are.",
    confirm: "Restore",
    done: "Backup restored",
    partial: "The backup was not fully restored. Make room, then restore it again.",
  },
  errors: {
    notBackup: "This is not a Spotheight backup. Nothing has been changed.",
    newerVersion: "This backup comes from a newer version. Update Spotheight to restore it.",
    corrupt: "This backup is damaged or incomplete. Nothing has been changed.",
  },
} as const;
