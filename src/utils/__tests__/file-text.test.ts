import { createPickedFile } from "../../../test/support/fake-services";

/** Loads the module without Node's Buffer, so it selects the same JavaScript decoders as on Hermes. */
function loadFileTextForHermes() {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const { fileText } = jest.requireActual("../file-text");
  globalThis.Buffer = Buffer;
  return fileText;
}

const fileText = loadFileTextForHermes();

test.each([
  ["UTF-8", "", "utf8"],
  ["UTF-8", "\ufeff", "utf8"],
  ["UTF-16", "\ufeff", "utf16le"],
  ["ISO-8859-1", "", "latin1"],
])("decodes %s with the byte order mark %j", async (label, byteOrderMark, encoding) => {
  const text = `<?xml version="1.0" encoding="${label}"?><name>Höhenweg</name>`;
  expect(await fileText(createPickedFile("track.gpx", Buffer.from(byteOrderMark + text, encoding)))).toBe(text);
});

test("rejects a file over 100 MB without reading it", async () => {
  const file = { name: "huge.gpx", size: 100_000_001, bytes: jest.fn() };
  expect((await fileText(file)).error).toContain("100 MB");
  expect(file.bytes).not.toHaveBeenCalled();
});

test("reports a read error", async () => {
  const file = { name: "deleted.gpx", size: 10, bytes: () => Promise.reject(new Error("ENOENT")) };
  expect(await fileText(file)).toEqual({ error: "This file could not be read" });
});
