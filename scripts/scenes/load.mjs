import { findScene } from "../../data/scenes.js";

export { loadSkia } from "./skia.js";

export function loadScene(id) {
  const entry = findScene(id);
  if (!entry) throw new Error(`"${id}" is not in data/scenes.js`);
  return import(`../../scenes/${entry.category}/${id}/scene.js`);
}
