import { exportBackupAtom, restoreBackupAtom } from "@/atoms/backup";
import { addFavoriteAtom, favorites } from "@/atoms/favorites";
import { nameRequestAtom, noticeAtom, questionAtom } from "@/atoms/prompts";
import { draft } from "@/atoms/route/draft";
import { editAtom } from "@/atoms/route/editing";
import { importGpxAtom } from "@/atoms/route/importing";
import { nameAndSaveAtom } from "@/atoms/route/library";
import { savedRoutes } from "@/atoms/route/saved";
import { createAppStore, startUp } from "@/atoms/start-up";
import { append } from "@/utils/route/edits";
import { flushPromises } from "./async";
import { createFakeServices, createPickedFile } from "./fake-services";
import { MemoryStore } from "./memory-store";

/** Drives the app's state through the actions that the screens dispatch, without rendering. */
export class AppDriver {
  static async start(options) {
    const app = new AppDriver();
    app.services = createFakeServices(options);
    app.store = createAppStore(app.services);
    startUp(app.store);
    await app.dispatch(draft.load);
    return app;
  }

  /** Starts a new app on a copy of this app's persisted rows. */
  restart(options) {
    return AppDriver.start({ store: new MemoryStore(this.services.store.rows), ...options });
  }

  get draft() {
    return this.store.get(draft.value);
  }

  get favorites() {
    return this.store.get(favorites.value);
  }

  get question() {
    return this.store.get(questionAtom);
  }

  get notice() {
    return this.store.get(noticeAtom);
  }

  /** Resolves when `action` has finished or is waiting for a dialog. */
  async dispatch(action, ...args) {
    void this.store.set(action, ...args);
    await flushPromises();
  }

  /** `answerId` is null for Cancel. */
  async answerQuestion(answerId) {
    this.question.close(answerId);
    await flushPromises();
  }

  /** Submits the name dialog. Returns whether the save has succeeded without a further dialog. */
  async submitName(name) {
    const request = this.store.get(nameRequestAtom);
    void request.save(name).then((isSaved) => isSaved && request.close(true));
    await flushPromises();
    return this.store.get(nameRequestAtom) !== request;
  }

  async addFavorite(name, point = { lat: 46.5, lon: 8 }) {
    await this.dispatch(addFavoriteAtom, point, "");
    return this.submitName(name);
  }

  async addWaypoints(...latitudes) {
    for (const lat of latitudes) await this.dispatch(editAtom, append({ lat, lon: 8 }));
  }

  async saveRoute(name) {
    await this.dispatch(nameAndSaveAtom);
    return this.submitName(name);
  }

  async listRoutes() {
    await this.store.set(savedRoutes.load);
    return this.store.get(savedRoutes.value);
  }

  async importGpx(text) {
    this.services.filePicker.pick.mockResolvedValueOnce(createPickedFile("track.gpx", text));
    await this.store.set(importGpxAtom);
    await flushPromises();
  }

  async exportBackup() {
    await this.dispatch(exportBackupAtom);
    return this.services.shareSheet.share.mock.lastCall[0].text;
  }

  /** Picks a backup file and stops at the dialog that describes it. */
  async previewBackup(text) {
    this.services.filePicker.pick.mockResolvedValueOnce(createPickedFile("backup.json", text));
    await this.dispatch(restoreBackupAtom);
  }

  async restoreBackup(text) {
    await this.previewBackup(text);
    await this.answerQuestion(this.question.answers[0]?.id ?? null);
  }
}
