import which from "which";

const NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findChromium() {
  const found = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM to its path.");
  return found;
}

/** Playwright's launch options: the installed Chromium, with software WebGL and a pretend camera. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: ["--enable-unsafe-swiftshader", "--use-fake-device-for-media-stream", "--mute-audio"],
};
