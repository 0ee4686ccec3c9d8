// The Swift and Kotlin need Xcode and the Android SDK to compile. This checks their syntax, and the
// names and values that they share with other files.
import { basename, dirname, extname, join, relative } from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

import app from "../../app.json";
import shortcutsXml from "../../plugins/shortcutsXml.js";
import { DATABASE_NAME } from "../../services/database/createDatabase.js";
import { DARK, LIGHT } from "../../theme/palettes.js";
import { filesUnder, NATIVE_FILES, readSource, readText, ROOT } from "./sources.js";

registerDynamicLanguage({ swift, kotlin });

const LANGUAGES = { ".swift": "swift", ".kt": "kotlin" };
const RESOURCES = join(ROOT, "modules/system-bridge/android/src/main/res");

const withExtension = (...extensions) =>
  NATIVE_FILES.filter((file) => extensions.includes(extname(file)));
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"));

/** The parser marks what it skips as ERROR, and makes up an empty token for what is missing. */
function faultsIn(node) {
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(faultsIn);
}

test.each(withExtension(".swift", ".kt").map((file) => relative(ROOT, file)))(
  "%s parses",
  (file) => {
    const faults = (text) => faultsIn(parse(LANGUAGES[extname(file)], text).root());
    const source = readText(ROOT, file);
    expect(faults(source)).toEqual([]);
    expect(faults(source.trimEnd().slice(0, -1))).not.toEqual([]);
  },
);

describe("on Android", () => {
  const text = [
    ...withExtension(".kt", ".xml").map((file) => readText(file)),
    shortcutsXml("app"),
  ].join("\n");

  test("the resources that are named are exactly those that exist", () => {
    const defined = filesUnder(RESOURCES).flatMap((file) => {
      const [type] = basename(dirname(file)).split("-");
      return type === "values"
        ? captures(readText(file), /<(?:string-)?(\w+) name="(\w+)"/g)
        : [
            `${type}/${basename(file, extname(file))}`,
            ...captures(readText(file), /@\+(id)\/(\w+)/g),
          ];
    });
    const named = [
      ...captures(text, /(?<![.\w])R\.(\w+)\.(\w+)/g),
      ...captures(text, /"@(\w+)\/(\w+)"/g),
    ];
    expect(new Set(named)).toEqual(new Set(defined));
  });

  test("every class that the manifest, shortcuts and module list name exists", () => {
    const moduleList = readText(ROOT, "modules/system-bridge/expo-module.config.json");
    const classes = new Set(captures(text + moduleList, /"com\.liftling\.systembridge\.(\w+)"/g));
    expect(classes.size).toBe(3);
    for (const name of classes) expect(readSource(`${name}.kt`)).toContain(`\nclass ${name} :`);
  });

  test("the Kotlin shares its package with the R class", () => {
    const gradle = readText(ROOT, "modules/system-bridge/android/build.gradle");
    expect(new Set(captures(text, /^package (\S+)/gm))).toEqual(
      new Set(captures(gradle, /namespace "(.+)"/g)),
    );
  });
});

test.each(["DayReader.swift", "DayReader.kt"])("%s opens the app's database, read-only", (name) => {
  const source = readSource(name);
  expect(source).toContain(`"SQLite/${DATABASE_NAME}"`);
  expect(source.match(/OPEN_[A-Z]+/g)).toEqual(["OPEN_READONLY"]);
});

test("the Swift reader looks in the app's one App Group", () => {
  expect(captures(readSource("DayReader.swift"), /"(group\..+)"/g)).toEqual(
    app.expo.ios.entitlements["com.apple.security.application-groups"],
  );
});

test.each(["card", "ink", "muted", "accent"])("the widgets' %s colour is the app's", (role) => {
  expect(readSource("Palette.swift").replaceAll("0x", "#")).toContain(
    `${role} = adaptive(light: ${LIGHT[role]}, dark: ${DARK[role]})`,
  );
  expect(readText(RESOURCES, "values/colors.xml")).toContain(`"widget_${role}">${LIGHT[role]}<`);
  expect(readText(RESOURCES, "values-night/colors.xml")).toContain(
    `"widget_${role}">${DARK[role]}<`,
  );
});
