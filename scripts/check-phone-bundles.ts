// Fails if the iOS or Android export in dist/ contains development code or an unused font.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const DEVELOPMENT_SOURCE = /^\/(?:dev|test|bench|scripts)\/|\/__tests__\/|\/node_modules\/(?:maplibre-gl|idb-keyval)\//;
/** Two weights of Inter and one icon font. */
const EXPECTED_FONT_COUNT = 3;

interface ExportMetadata {
  fileMetadata: Record<"ios" | "android", { bundle: string; assets: { ext: string }[] }>;
}

const readJson = <T>(path: string): T => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));

for (const platform of ["ios", "android"] as const) {
  const { bundle, assets } = readJson<ExportMetadata>("metadata.json").fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;

  assert.ok(sources.includes("/src/api/open-topo-data.ts"), `The ${platform} bundle lacks the HTTP elevation source`);
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains ${developmentSources.join(", ")}`);
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `The ${platform} export has ${fontCount} fonts`);
  console.log(`${platform}: ${sources.length} modules, ${fontCount} fonts, no development code`);
}
