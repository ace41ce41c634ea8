import { unparse } from "papaparse";
import type { OutgoingFile } from "@/data/files";

const MIME_TYPES = { txt: "text/plain", gpx: "application/gpx+xml", csv: "text/csv", json: "application/json" };
const RESERVED_ON_WINDOWS = /^(?=(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$))/i;

/** Names the file after a title, in a way that every file system accepts. */
export function outgoingFile(title: string, extension: keyof typeof MIME_TYPES, text: string): OutgoingFile {
  const stem = title
    .replace(/[\s\u0000-\u001f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%[\]{}^`]+/g, " ")
    .replace(/^[ .]+|[ .]+$/g, "")
    .replace(RESERVED_ON_WINDOWS, "_");
  return { name: `${stem || "Spotheight"}.${extension}`, mimeType: MIME_TYPES[extension], text };
}

// Whatever a spreadsheet would take for a formula, which a negative number is not.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;

export const csvText = (rows: string[][]): string => `${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
