import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { pressButton, renderApp } from "../../../test/support/render-app";

const pressBackButton = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

test.each([
  ["a menu", "Export", "One row per waypoint, for a spreadsheet"],
  ["the name dialog", "Name & save", "Name this route"],
  ["a question", "New route", "Save the open route?"],
  ["the placing mode", "Drop waypoint", "Tap the map to add waypoints"],
  ["a pushed screen", "Saved routes", "Drawn route"],
])("Back closes %s and stays on the tab", async (_description, buttonName, topmostText) => {
  await renderApp("Route");
  await screen.findByText("Pasted route");
  await pressButton(buttonName);
  await screen.findByText(topmostText);

  await pressBackButton();
  expect(screen.queryByText(topmostText)).toBeNull();
  expect(screen.getByRole("tab", { name: "Route" })).toBeSelected();
});
