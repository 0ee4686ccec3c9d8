import vm from "node:vm";

const isSkiaObject = (value) => typeof value.__typename__ === "string";

/**
 * A stand-in for a phone's UI runtime. What is copied into it is rebuilt as it is there: a worklet
 * from its source text in a bare context, with a frozen copy of its closure, and any other function
 * as something that cannot be called. Skia objects cross as they are.
 */
export function createUiRuntime() {
  const context = vm.createContext({});
  const copies = new Map();

  function copyWorklet(worklet) {
    const closure = copy(worklet.__closure);
    const missing = Object.keys(closure).find((name) => closure[name] === undefined);
    if (missing) throw new Error(`${worklet.name} captured ${missing} before it was defined`);
    const compiled = vm.runInContext(`"use strict";(${worklet.__initData.code})`, context);
    const self = { __closure: closure };
    self._recur = compiled.bind(self);
    return self._recur;
  }

  function rebuild(value) {
    if (value.__workletHash) return copyWorklet(value);
    if (typeof value === "function") {
      return () => {
        throw new Error(`${value.name} is not a worklet`);
      };
    }
    if (isSkiaObject(value)) return value;
    if (ArrayBuffer.isView(value)) return value.slice();
    if (Array.isArray(value)) return Object.freeze(value.map((item) => copy(item)));
    const entries = Object.entries(value).map(([name, item]) => [name, copy(item)]);
    return Object.freeze(Object.fromEntries(entries));
  }

  function copy(value) {
    if (Object(value) !== value) return value;
    if (!copies.has(value)) copies.set(value, rebuild(value));
    return copies.get(value);
  }

  return copy;
}
