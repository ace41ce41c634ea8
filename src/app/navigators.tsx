import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { BulkScreen } from "@/components/bulk/bulk-screen";
import { CrashGuard } from "@/components/crash-guard";
import { FavoritesScreen } from "@/components/favorites/favorites-screen";
import { HomeScreen } from "@/components/home/home-screen";
import { LookupScreen } from "@/components/lookup/lookup-screen";
import { RouteScreen } from "@/components/route/route-screen";
import { SavedRoutesScreen } from "@/components/route/saved-routes-screen";
import { AboutScreen } from "@/components/settings/about-screen";
import { SettingsScreen } from "@/components/settings/settings-screen";
import type { StackParams, TabParams } from "@/data/navigation";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

interface LayoutProps {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

const guarded = ({ navigation, children }: LayoutProps): ReactElement => (
  <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashGuard>
);

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={HomeScreen} />
      <Tab.Screen name="Lookup" component={LookupScreen} />
      <Tab.Screen name="Route" component={RouteScreen} />
      <Tab.Screen name="Bulk" component={BulkScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigators(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
