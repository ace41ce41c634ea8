import { AppDriver } from "../../../../test/support/app-driver";
import { flushPromises } from "../../../../test/support/async";
import { newDraft } from "../draft";
import { deleteRouteAtom, openDraftAtom, renameRouteAtom } from "../library";
import { chosenPassAtom, userFixAtom } from "../view";

let app;
beforeEach(async () => {
  app = await AppDriver.start();
  await app.addWaypoints(46, 46.005);
});

describe("replacing an unsaved draft", () => {
  beforeEach(() => app.dispatch(openDraftAtom, newDraft()));

  test("Cancel keeps the draft", async () => {
    await app.answerQuestion(null);
    expect(app.draft.waypoints).toHaveLength(2);
  });

  test("Discard replaces the draft without saving it", async () => {
    await app.answerQuestion("discard");
    expect(app.draft.waypoints).toEqual([]);
    expect(await app.listRoutes()).toEqual([]);
  });

  test("Save stores the draft before replacing it", async () => {
    await app.answerQuestion("save");
    await app.submitName("Ridge");
    expect(app.draft.waypoints).toEqual([]);
    expect(await app.listRoutes()).toMatchObject([{ name: "Ridge", ascentM: 5 }]);
  });
});

test("saving again updates the same route", async () => {
  await app.saveRoute("Ridge");
  await app.addWaypoints(46.008);
  await app.saveRoute("Ridge");
  expect(await app.listRoutes()).toMatchObject([{ ascentM: 8 }]);
});

test("elevations fetched after a save are written to the saved route", async () => {
  app.services.network.setOnline(false);
  await app.addWaypoints(46.008);
  await app.saveRoute("Ridge");
  app.services.network.setOnline(true);
  await flushPromises();
  expect(await (await app.restart()).listRoutes()).toMatchObject([{ ascentM: 8, missingHeights: 0 }]);
});

test("renaming the open route also renames the draft", async () => {
  await app.saveRoute("Ridge");
  await app.dispatch(renameRouteAtom, (await app.listRoutes())[0]);
  await app.submitName("North ridge");
  expect(app.draft).toMatchObject({ name: "North ridge", unsaved: false });
});

test("deleting a route removes its waypoints from storage", async () => {
  const waypointId = app.draft.waypoints[0].id;
  await app.saveRoute("Ridge");
  await app.dispatch(deleteRouteAtom, (await app.listRoutes())[0]);
  await app.answerQuestion("delete");
  expect(JSON.stringify(app.services.store.rows)).not.toContain(waypointId);
});

test("deleting a route keeps a draft that has unsaved changes", async () => {
  await app.saveRoute("Ridge");
  await app.addWaypoints(46.008);
  await app.dispatch(deleteRouteAtom, (await app.listRoutes())[0]);
  await app.answerQuestion("delete");
  expect(app.draft.waypoints).toHaveLength(3);
});

test("saving changes under a new name keeps the original route", async () => {
  await app.saveRoute("Ridge");
  await app.addWaypoints(46.008);
  await app.saveRoute("Longer ridge");
  expect(await app.listRoutes()).toMatchObject([
    { name: "Ridge", ascentM: 5 },
    { name: "Longer ridge", ascentM: 8 },
  ]);
});

test("opening another route resets the position and the chosen direction", async () => {
  app.store.set(userFixAtom, { lat: 46, lon: 8, accuracyM: 5, time: new Date() });
  app.store.set(chosenPassAtom, 1);
  await app.saveRoute("Ridge");
  await app.dispatch(openDraftAtom, newDraft());
  expect([app.store.get(userFixAtom), app.store.get(chosenPassAtom)]).toEqual([null, 0]);
});
