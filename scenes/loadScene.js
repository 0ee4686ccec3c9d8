import { findScene } from "../data/scenes.js";

// Metro bundles every match, and runs one only when it is asked for.
const modules = require.context(".", true, /\/scene\.js$/);

export const loadScene = (id) => modules(`./${findScene(id).category}/${id}/scene.js`);
