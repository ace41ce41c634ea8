import { createElement } from "react";
import { View } from "react-native";
import { MemoryStore } from "./memory-store";

/** The fake terrain is 1,000 m at latitude 46 and rises 1 m per 0.001 degrees northward. */
const getFakeElevation = ({ lat }) => Math.round(1000 + (lat - 46) * 1000);

export function createPickedFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, bytes: async () => bytes };
}

function createFakeSource() {
  return {
    name: "Fake source",
    whenFree: async () => {},
    getElevations: jest.fn(async (points) => points.map(getFakeElevation)),
  };
}

export function createFakeServices({ store = new MemoryStore(), source = createFakeSource(), isOnline = true } = {}) {
  const network = {
    watch(listener) {
      network.setOnline = listener;
      listener(isOnline);
      return () => {};
    },
  };
  return {
    source,
    store,
    network,
    elevationSourceAt: jest.fn(() => source),
    MapView: ({ label }) => createElement(View, { testID: label }),
    location: { locate: jest.fn(async () => ({ status: "denied" })) },
    links: { openSystemSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
    filePicker: { pick: jest.fn(async () => null) },
    shareSheet: { share: jest.fn(async () => {}) },
    clipboard: { read: jest.fn(async () => ""), write: jest.fn(async () => {}) },
  };
}
