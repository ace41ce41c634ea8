import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/app";
import storageV1 from "../fixtures/storage-v1.json";
import { createFakeServices } from "./fake-services";
import { MemoryStore } from "./memory-store";

/** Renders the app with fake timers on the stored-data fixture, and opens a tab. */
export async function renderApp(tabName, serviceOverrides) {
  jest.useFakeTimers();
  const services = { ...createFakeServices({ store: new MemoryStore(storageV1) }), ...serviceOverrides };
  render(<App services={services} />);
  fireEvent.press(await screen.findByRole("tab", { name: tabName }));
  return services;
}

export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}
