import { readdirSync, readFileSync } from "node:fs";
import { basename, join, resolve } from "node:path";

export const ROOT = resolve(__dirname, "../..");

export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

export const readText = (...path) => readFileSync(join(...path), "utf8");

export const NATIVE_FILES = [
  "targets",
  "modules/system-bridge/ios",
  "modules/system-bridge/android/src",
].flatMap((folder) => filesUnder(join(ROOT, folder)));

export const readSource = (name) => readText(NATIVE_FILES.find((file) => basename(file) === name));
