import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { enableScreens } from "react-native-screens";
import { App } from "@/app/app";
import { browserServices } from "./browser-services";
import { Workbench } from "./workbench";

// On a phone this is the default: a tab that is not in front is not drawn and cannot take focus.
enableScreens();

registerRootComponent(() => createElement(Workbench, null, createElement(App, { services: browserServices })));
