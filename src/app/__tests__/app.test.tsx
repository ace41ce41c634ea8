import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { pressButton, renderApp } from "../../../test/support/render-app";

afterEach(() => jest.restoreAllMocks());

test("a crashed screen reopens with the draft intact", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function MapView({ label }) {
    if (shouldThrow && label === "Route map") throw new Error("Simulated render error");
    return null;
  }
  await renderApp("Route", { MapView });
  await screen.findByText("Something went wrong on this screen. Your work is safe.");

  shouldThrow = false;
  await pressButton("Reopen this screen");
  expect(await screen.findByText("3 waypoints")).toBeOnTheScreen();
});

test("a failed save keeps the name dialog open", async () => {
  const { store } = await renderApp("Route");
  await pressButton("Name & save");
  store.capacityBytes = 0;
  await pressButton("Save");
  await screen.findByRole("button", { name: "Clear cache and retry", includeHiddenElements: true });
  expect(screen.getByDisplayValue("Pasted route", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("VoiceOver announces a new reading", async () => {
  await renderApp("Lookup");
  await pressButton(/^Matterhorn/);
  await screen.findByLabelText("976 m, Hills");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("976\u00a0m, Hills");
});
