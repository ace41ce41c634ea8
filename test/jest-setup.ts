import "react-native-gesture-handler/jestSetup";
import { TextDecoder } from "node:util";
import { configureGlobal } from "fast-check";

configureGlobal({ seed: 8849 });

// Where Buffer exists, @exodus/bytes assumes Node's TextDecoder, which jest-expo has replaced with a UTF-8-only one.
globalThis.TextDecoder = TextDecoder;

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
