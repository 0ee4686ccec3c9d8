import { findScene } from "../data/scenes.js";

const TAB_PATHS = ["scenes", "history", "milestones", "settings"];

/** "liftling://Scene/bubbles/?from=siri" and "/scene/bubbles" are both "scene/bubbles". */
export const pathOfLink = (link) =>
  link
    .toLowerCase()
    .replace(/^liftling:|[?#].*$/g, "")
    .split("/")
    .filter(Boolean)
    .join("/");

/** The path that a link leads to ("" is Home), or null where it is to be ignored. */
export function followLink(link, { onboarded, timing, startSceneId }) {
  const path = pathOfLink(link);
  const [kind, sceneId] = path.split("/");
  if (!onboarded) return null;
  if (kind === "scene" && findScene(sceneId)) return `scene/${sceneId}`;
  if (timing) return null;
  if (kind === "scene") return "scenes";
  if (path === "start") return `scene/${startSceneId}`;
  return TAB_PATHS.includes(path) ? path : "";
}
