import { z } from "zod";
import { t } from "@/i18n";

const secureAddress = z
  .string()
  .trim()
  .max(2000, t("settings.address.malformed"))
  .regex(/^https:\/\//i, t("settings.address.insecure"))
  .regex(/^https:\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?([/?]\S*)?$/i, t("settings.address.malformed"))
  .pipe(z.url(t("settings.address.malformed")))
  .transform((address) => address.replace(/^https/i, "https"));

/** The rules for the two addresses, for the form and for what is read from storage alike. */
export const ADDRESS_SCHEMAS = {
  // The service answers a trailing slash with "not found".
  elevationUrl: secureAddress.transform((address) => address.replace(/\/+(?=$|\?)/, "")),
  overlayUrl: secureAddress.refine(
    (address) => ["{z}", "{x}", "{y}"].every((part) => address.includes(part)),
    t("settings.address.notTemplate"),
  ),
};

export type AddressSetting = keyof typeof ADDRESS_SCHEMAS;
