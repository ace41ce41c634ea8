import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParams = {
  Map: undefined;
  Lookup: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  About: undefined;
};
