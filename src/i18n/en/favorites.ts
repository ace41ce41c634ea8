export const favorites = {
  empty: "No favorites yet — save a point from any reading.",
  openMap: "Open the map",
  nameTitle: "Name this favorite",
  renameTitle: "Rename favorite",
  saved: "Saved to favorites",
  noHeight: "No height yet",
  deleted_one: "Deleted “{{name}}”",
  deleted_other: "Deleted {{count}} favorites",
} as const;
