import { AppDriver } from "../../../test/support/app-driver";
import { exportBackupAtom } from "../backup";
import { renameFavoriteAtom } from "../favorites";
import { openSavedAtom, renameRouteAtom } from "../route/library";
import { changeSettingsAtom, settings } from "../settings";

let original;
let backupText;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date("2026-06-01T12:00:00Z"),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  original = await AppDriver.start();
  await original.dispatch(changeSettingsAtom, { distanceUnit: "mi", elevationUrl: "https://example.org/v1/private" });
  await original.addFavorite("Hut");
  await original.addWaypoints(46, 46.005);
  await original.saveRoute("Ridge");
  backupText = await original.exportBackup();
  jest.setSystemTime(new Date("2026-06-02T12:00:00Z"));
});

afterEach(() => jest.useRealTimers());

describe("export", () => {
  test("omits the URLs", () => {
    expect(backupText).not.toContain("example.org");
  });

  test("asks before omitting an unreadable record", async () => {
    original.services.store.rows["route:corrupt"] = "{";
    await original.dispatch(exportBackupAtom);
    expect(original.question.message).toContain("1 saved item is damaged");
  });
});

describe("restore on a new phone", () => {
  let app;
  beforeEach(async () => (app = await AppDriver.start()));

  test("previews the contents before writing", async () => {
    await app.previewBackup(backupText);
    expect(app.question.message).toContain("holds:\n•  1 favorite\n•  1 route\n•  Preferences");
    expect(app.services.store.rows).toEqual({});
  });

  test("restores the favorites", async () => {
    await app.restoreBackup(backupText);
    expect(app.favorites).toEqual(original.favorites);
  });

  test("restores a route with its waypoints and ground samples", async () => {
    await app.restoreBackup(backupText);
    app = await app.restart({ isOnline: false });
    await app.dispatch(openSavedAtom, original.draft.id);
    expect(app.draft).toEqual(original.draft);
  });

  test("restores the preferences but never a URL", async () => {
    const backup = JSON.parse(backupText);
    backup.preferences.elevationUrl = "https://example.org/v1/other";
    backup.preferences.overlayUrl = "https://example.org/{z}/{x}/{y}.png";
    await app.restoreBackup(JSON.stringify(backup));
    expect(app.store.get(settings.value)).toMatchObject({ distanceUnit: "mi", elevationUrl: null, overlayUrl: null });
  });

  test("merges preferences one by one", async () => {
    await app.dispatch(changeSettingsAtom, { overlayOn: true });
    await app.restoreBackup(backupText);
    expect(app.store.get(settings.value)).toMatchObject({ distanceUnit: "mi", overlayOn: true });
  });

  test("adds no second favorite at the same point", async () => {
    await app.addFavorite("Same point");
    await app.restoreBackup(backupText);
    expect(app.favorites).toMatchObject([{ name: "Same point" }]);
  });

  test("writes nothing when repeated", async () => {
    await app.restoreBackup(backupText);
    const expectedWriteCount = app.services.store.writeCount;
    await app.restoreBackup(backupText);
    expect(app.services.store.writeCount).toBe(expectedWriteCount);
  });

  test.each([
    ["another JSON file", () => '{"favorites":[]}', "not a Spotheight backup"],
    ["a truncated file", (text) => text.slice(0, -20), "damaged or incomplete"],
    ["an invalid record", (text) => text.replace('"lat":46.005', '"lat":146'), "damaged or incomplete"],
    ["a newer version", (text) => text.replace('"version":1', '"version":2'), "newer version"],
  ])("rejects %s and writes nothing", async (_description, transform, expectedMessage) => {
    await app.previewBackup(transform(backupText));
    expect(app.question).toMatchObject({ message: expect.stringContaining(expectedMessage), answers: [] });
    expect(app.services.store.rows).toEqual({});
  });

  test("reports a storage read failure", async () => {
    app.services.store.getAllKeys = () => Promise.reject(new Error("database is locked"));
    await app.previewBackup(backupText);
    expect(app.question.message).toContain("storage could not be read");
  });

  test("reports a restore that a full disk interrupted", async () => {
    app.services.store.capacityBytes = 400;
    await app.restoreBackup(backupText);
    await app.answerQuestion(null);
    expect(app.notice.message).toContain("not fully restored");
  });
});

describe("merge", () => {
  async function editEveryRecord() {
    await original.dispatch(renameFavoriteAtom, original.favorites[0]);
    await original.submitName("New hut");
    await original.dispatch(renameRouteAtom, (await original.listRoutes())[0]);
    await original.submitName("New ridge");
    await original.dispatch(changeSettingsAtom, { distanceUnit: "km" });
  }

  async function summarizeRecords(app) {
    const names = [...app.favorites, ...(await app.listRoutes()), app.draft].map(({ name }) => name);
    return [...names, app.store.get(settings.value).distanceUnit];
  }

  test("keeps records that are newer than the backup", async () => {
    await editEveryRecord();
    await original.restoreBackup(backupText);
    expect(await summarizeRecords(original)).toEqual(["New hut", "New ridge", "New ridge", "km"]);
  });

  test("updates records that are older than the backup", async () => {
    const outdated = await original.restart();
    await editEveryRecord();
    await outdated.restoreBackup(await original.exportBackup());
    expect(await summarizeRecords(outdated)).toEqual(["New hut", "New ridge", "New ridge", "km"]);
  });

  test("restores one copy beside a corrupt record", async () => {
    const key = `favorite:${original.favorites[0].id}`;
    original.services.store.rows[key] = "{";
    const app = await original.restart();
    await app.restoreBackup(backupText);
    await app.restoreBackup(backupText);
    expect(app.favorites).toMatchObject([{ name: "Hut" }]);
    expect(app.services.store.rows[key]).toBe("{");
  });
});
