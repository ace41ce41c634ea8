import { lookUpAtom } from "@/atoms/lookup";
import { draftKeptAtom, newDraft } from "@/atoms/route/draft";
import { openDraftAtom, openSavedAtom } from "@/atoms/route/library";
import { profileAtom } from "@/atoms/route/measured";
import { AppDriver } from "./support/app-driver";
import { buildGpx, generateRecording } from "./support/gpx-builder";

test("the largest allowed import reopens within Android's row limit", async () => {
  const app = await AppDriver.start();
  await app.importGpx(buildGpx(generateRecording(200_000)));
  await app.saveRoute("Longest");
  const expectedTotals = app.store.get(profileAtom).totals;
  await app.dispatch(openDraftAtom, newDraft());

  const restarted = await app.restart();
  await restarted.dispatch(openSavedAtom, (await restarted.listRoutes())[0].id);
  expect(restarted.store.get(profileAtom).lat).toHaveLength(200_000);
  expect(restarted.store.get(profileAtom).totals).toEqual(expectedTotals);
}, 180_000);

describe("on a full disk", () => {
  let app;
  beforeEach(async () => {
    app = await AppDriver.start();
    await app.dispatch(lookUpAtom, generateRecording(100));
    await app.addWaypoints(46, 46.001);
    app.services.store.capacityBytes = app.services.store.getSizeBytes();
  });

  test("a failed save is reported and the draft stays unsaved", async () => {
    expect(await app.saveRoute("Ridge")).toBe(false);
    expect(app.question.title).toBe("Could not save");
    await app.answerQuestion(null);
    expect(app.draft).toMatchObject({ unsaved: true, waypoints: [{ lat: 46 }, { lat: 46.001 }] });
  });

  test("clearing the cache from the error dialog completes the save", async () => {
    await app.saveRoute("Ridge");
    await app.answerQuestion("clear");
    expect(await (await app.restart()).listRoutes()).toMatchObject([{ name: "Ridge" }]);
  });

  test("a favorite that could not be written is not listed", async () => {
    expect(await app.addFavorite("Hut")).toBe(false);
    expect(app.favorites).toEqual([]);
  });

  test("an edit that could not be written stays in the draft with a warning", async () => {
    await app.addWaypoints(46.002);
    expect(app.draft.waypoints).toHaveLength(3);
    expect(app.store.get(draftKeptAtom)).toBe(false);
  });
});
