import { existsSync } from "node:fs";
import { dirname, join } from "node:path";

import { ICONS } from "../../components/ui/icons.js";
import { SOURCES } from "./keys.js";

const ICON_SET = dirname(require.resolve("@iconify-icons/ion/add"));
// Roles, tints, modes and ornaments that happen to share a name with an icon.
const NAMESAKES = [
  "body",
  "checkbox",
  "radio",
  "rose",
  "sparkles",
  "switch",
  "time",
  "timer",
  "today",
];

test("the bundled icons are exactly those that the code names", () => {
  const named = SOURCES.filter((code) => !code.includes("@iconify-icons"))
    .flatMap((code) => [...code.matchAll(/"([a-z-]+)"/g)].map(([, name]) => name))
    .filter((name) => existsSync(join(ICON_SET, `${name}.js`)) && !NAMESAKES.includes(name));
  expect(new Set(named)).toEqual(new Set(Object.keys(ICONS)));
});

test("every icon is drawn on the same square", () => {
  const boxes = Object.values(ICONS).map((icon) => `${icon.default.width} ${icon.default.height}`);
  expect(new Set(boxes)).toEqual(new Set(["512 512"]));
});
