import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { useState, type ComponentProps, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { lastView } from "@/atoms/readings";
import { appearanceAtom, settings } from "@/atoms/settings";
import { BAR } from "@/components/bar-button";
import { Icon } from "@/components/icon";
import { LoadGate } from "@/components/load-gate";
import { NoticeBar } from "@/components/notice-bar";
import { Prompts } from "@/components/prompts";
import { TapGuard } from "@/components/tap-guard";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { FONT, THEMES } from "@/constants/theme";
import type { StackParams } from "@/data/navigation";
import type { IconName } from "@/data/prompts";
import { useStored } from "@/hooks/useStored";
import { Navigators } from "./navigators";

const FONTS = { [FONT.regular]: Inter_400Regular, [FONT.strong]: Inter_600SemiBold, ...MaterialCommunityIcons.font };

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Keeps the snackbar below the overlay switch and left of the zoom buttons. */
const MAP_CONTROLS_INSET = SPACE.md + TOUCH_TARGET;

/** The theme, the fonts and what every screen shares. */
export function Shell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const loading = useStored(settings);
  const viewLoading = useAtomValue(lastView.state).status === "loading";
  const appearance = useAtomValue(appearanceAtom);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[appearance === "system" ? system : appearance];
  const insets = useSafeAreaInsets();
  const navigation = useNavigationContainerRef<StackParams>();
  const [onMap, setOnMap] = useState(true);

  if (!(fontsLoaded || fontError) || loading.status === "loading" || viewLoading) return null;
  return (
    // Everything, dialogs included, shrinks to the room above the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <View style={styles.fill} onLayout={() => SplashScreen.hide()}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style={theme.dark && !onMap ? "light" : "dark"} />
          <LoadGate loading={loading}>
            <NavigationContainer
              ref={navigation}
              theme={theme}
              documentTitle={{ enabled: false }}
              onStateChange={() => setOnMap(navigation.getCurrentRoute()?.name === "Map")}
            >
              <Navigators />
            </NavigationContainer>
          </LoadGate>
          {/* On the map, the foot of the screen belongs to the card's buttons. */}
          <NoticeBar
            position={
              onMap
                ? { top: insets.top + MAP_CONTROLS_INSET, right: MAP_CONTROLS_INSET }
                : { bottom: insets.bottom + BAR.height }
            }
          />
          <Prompts />
        </PaperProvider>
        <TapGuard />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
