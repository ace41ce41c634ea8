import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParams = {
  Map: undefined;
  Lookup: undefined;
  Route: undefined;
  Bulk: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  SavedRoutes: undefined;
  About: undefined;
};
