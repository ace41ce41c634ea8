import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { phoneFilePicker, phoneShareSheet } from "../files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the picker accepts any type and returns null on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFilePicker.pick()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("a picked file has its display name, size and bytes", async () => {
  const copy = new File(Paths.cache, "copy");
  copy.write("abc");
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "Ride.gpx", uri: copy.uri }] });
  const file = await phoneFilePicker.pick();
  expect(file).toMatchObject({ name: "Ride.gpx", size: 3 });
  expect([...(await file.bytes())]).toEqual([97, 98, 99]);
});

test("sharing replaces an earlier export of the same name", async () => {
  await phoneShareSheet.share({ name: "Ridge.csv", mimeType: "text/csv", text: "earlier content" });
  await phoneShareSheet.share({ name: "Ridge.csv", mimeType: "text/csv", text: "index" });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe("index");
  expect(options.mimeType).toBe("text/csv");
});
