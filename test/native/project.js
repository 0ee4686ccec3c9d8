import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { ROOT } from "./sources.js";

const INPUTS = ["app.json", "package.json", "assets/icons", "modules", "plugins", "targets"];

/** A temporary copy of what the native projects are generated from. */
export function copyProject(environment) {
  const root = realpathSync(mkdtempSync(join(tmpdir(), "liftling-")));
  for (const input of INPUTS) cpSync(join(ROOT, input), join(root, input), { recursive: true });
  symlinkSync(join(ROOT, "node_modules"), join(root, "node_modules"), "junction");

  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...environment,
  };
  async function run(tool, ...args) {
    const script = join(ROOT, "node_modules/expo/bin", tool);
    const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
      cwd: root,
      env,
    });
    return stdout;
  }

  return {
    root,
    prebuild: () => run("cli", "prebuild", "--no-install"),
    autolinking: async (command, platform) =>
      JSON.parse(await run("autolinking", command, "--platform", platform, "--json")),
    remove: () => rmSync(root, { recursive: true }),
  };
}
