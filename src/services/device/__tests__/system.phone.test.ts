import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { phoneClipboard, phoneLinks } from "../system";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

test("opens the system settings", async () => {
  await phoneLinks.openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("opens a URL", async () => {
  await phoneLinks.openUrl("https://example.org");
  expect(openURL).toHaveBeenCalledWith("https://example.org");
});

test("reads the clipboard", async () => {
  getStringAsync.mockResolvedValue("46.5, 8.25");
  expect(await phoneClipboard.read()).toBe("46.5, 8.25");
});

test("writes the clipboard", async () => {
  await phoneClipboard.write("1500");
  expect(setStringAsync).toHaveBeenCalledWith("1500");
});
