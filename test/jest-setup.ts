import { configureGlobal } from "fast-check";
import "react-native-gesture-handler/jestSetup";

configureGlobal({ seed: 8849 });

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
