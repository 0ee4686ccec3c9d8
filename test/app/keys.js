// Reads the shipped source for the translation keys and icons that it asks for.
import { join } from "node:path";

import { parseSync, types } from "@babel/core";

import { filesUnder, readText, ROOT } from "../native/sources.js";

const FOLDERS = ["components", "i18n", "navigation", "screens", "services", "store"];

function nodesIn(code) {
  const nodes = [];
  const options = { configFile: false, parserOpts: { plugins: ["jsx"] } };
  types.traverseFast(parseSync(code, options), (node) => void nodes.push(node));
  return nodes;
}

/** The texts that an expression can give, with * for each part that is computed. */
function textsOf(node) {
  if (node.type === "StringLiteral") return [node.value];
  if (node.type === "ConditionalExpression")
    return [node.consequent, node.alternate].flatMap(textsOf);
  return [node.quasis?.map(({ value }) => value.cooked).join("*") ?? "*"];
}

export const SOURCES = FOLDERS.flatMap((folder) => filesUnder(join(ROOT, folder)))
  .concat(join(ROOT, "App.js"))
  .map((file) => readText(file));

const CALLS = SOURCES.filter((code) => /\b(t|showToast)\(/.test(code))
  .flatMap(nodesIn)
  .filter(({ type }) => type === "CallExpression");

/** What any call of the named function or method gets as its argument at `index`. */
export const argumentsOf = (name, index) =>
  CALLS.filter(({ callee }) => (callee.property ?? callee).name === name).flatMap((call) =>
    textsOf(call.arguments[index]),
  );

/** The fixed texts that a file's functions return. */
export const textsReturnedIn = (file) =>
  nodesIn(readText(ROOT, file))
    .flatMap(
      (node) =>
        ({ ReturnStatement: node.argument, ArrowFunctionExpression: node.body })[node.type] ?? [],
    )
    .flatMap(textsOf)
    .filter((text) => text !== "*");

/** The keys of the object, or the items of the list, that a file gives this name to. */
export function membersOf(file, name) {
  const named = nodesIn(readText(ROOT, file)).find(({ id, key }) => (id ?? key)?.name === name);
  const { properties, elements } = named.init ?? named.value;
  return properties?.map(({ key }) => key.name) ?? elements.map(({ value }) => value);
}
