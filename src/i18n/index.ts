import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is rendered as markup, and users' names must show as they were typed.
  interpolation: { escapeValue: false },
});

/** The app has one language, so screens and pure code share one translator. */
export const t = i18n.getFixedT("en");
