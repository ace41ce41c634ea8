import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { openTopoData } from "@/api/open-topo-data";
import { App } from "@/app/app";
import { phoneFilePicker, phoneShareSheet } from "@/services/device/files";
import { phoneLocation } from "@/services/device/location";
import { setUpMaps } from "@/services/device/map-setup";
import { PhoneMapView } from "@/services/device/map-view";
import { phoneNetwork } from "@/services/device/network";
import { phoneClipboard, phoneLinks } from "@/services/device/system";
import type { Services } from "@/services/types";

const services: Services = {
  elevationSourceAt: openTopoData,
  MapView: PhoneMapView,
  location: phoneLocation,
  links: phoneLinks,
  network: phoneNetwork,
  filePicker: phoneFilePicker,
  shareSheet: phoneShareSheet,
  clipboard: phoneClipboard,
  store: AsyncStorage,
};

void SplashScreen.preventAutoHideAsync();
setUpMaps();
registerRootComponent(() => createElement(App, { services }));
