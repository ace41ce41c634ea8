import { z } from "zod";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { t } from "@/i18n";

/** Makes any text fit as a name: one line, no control characters, and never cut through an emoji. May be empty. */
export function tidyName(text: string): string {
  return text
    .replace(/[\s\u0000-\u001f\u007f-\u009f\ufffe\uffff]+/g, " ")
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) => (found.length === 2 ? found : ""))
    .trim();
}

/** The rules for a name that the user types. */
export const typedNameSchema = z
  .string()
  .trim()
  .refine((name) => name.length <= MAX_NAME_LENGTH, t("common.nameTooLong", { limit: MAX_NAME_LENGTH }))
  .transform(tidyName)
  .refine(Boolean, t("common.nameEmpty"));
