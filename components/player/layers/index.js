import JustUsLayer from "./JustUsLayer.js";

/** The native views that go with a scene's canvas, by scene id. */
export const SCENE_LAYERS = { "just-us": JustUsLayer };
