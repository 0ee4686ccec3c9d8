import { sceneSize } from "../../../scenes/stage/run.js";

/** The scene's `size` on this screen, and the points in one `unit` of it. */
export function unitsOf(screen) {
  const size = sceneSize(screen);
  return { size, unit: screen.width / size.width };
}
