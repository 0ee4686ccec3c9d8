import { SCENES } from "../../data/scenes.js";
import { LANDSCAPE, PORTRAIT, STAGE } from "../../scripts/scenes/playback.js";
import { changedShare, film, requireScene } from "../support/scenes.js";
import { createUiRuntime } from "../support/worklets.js";

describe.each(SCENES)("$id", ({ id }) => {
  it.each([
    ["handled roughly", { rough: true, screen: PORTRAIT, seconds: 15 }],
    ["left alone", { rough: false, screen: LANDSCAPE, seconds: 45 }],
  ])("as serialised worklets, %s, draws and emits what it does in place", async (_, handling) => {
    const scene = requireScene(id);
    const { create, step, draw } = scene;
    const toUi = createUiRuntime();
    const options = { rate: 1, ...handling };

    const direct = await film(scene, options);
    const serialised = await film(
      { art: scene.art, ...toUi({ create, step, draw }) },
      { ...options, stage: toUi(STAGE), copyArt: toUi },
    );

    expect(serialised.events).toEqual(direct.events);
    serialised.frames.forEach((frame, i) => {
      expect(changedShare(direct.frames[i].pixels, frame.pixels)).toBe(0);
    });
    // A layer's first look at the world copies it between threads, which a cycle would overflow.
    expect(() => JSON.stringify(serialised.world)).not.toThrow();
  });
});

describe("the UI runtime stand-in refuses", () => {
  it("a call to a helper that is not a worklet", () => {
    const helper = () => 1;
    const worklet = () => {
      "worklet";
      return helper();
    };
    expect(createUiRuntime()(worklet)).toThrow("helper is not a worklet");
  });

  it("a write to something captured", () => {
    const scratch = { x: 0 };
    const worklet = () => {
      "worklet";
      scratch.x = 1;
    };
    expect(createUiRuntime()(worklet)).toThrow("read only");
  });
});
