import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const PLATFORMS = ["ios", "android"];
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the paths of the modules in the bundle for `platform`, relative to the repository root. */
function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
    .map((source) => source.replaceAll("\\", "/").replace(/^\//, ""));
}

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Without this check, a change in Metro's path format would make the next one pass vacuously.
  if (!sources.includes("index.tsx")) throw new Error(`The ${platform} source map does not list index.tsx`);
  const forbiddenSources = sources.filter((source) => /^(dev|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
