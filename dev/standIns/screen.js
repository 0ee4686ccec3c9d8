import { createTiltFilter } from "../../rules/tilt.js";
import { attempt } from "../../services/attempt.js";

const G = 9.81;

/** Browsers allow a lock only on a mobile device in full screen; elsewhere the window decides. */
export const orientation = {
  lock(way) {
    attempt(() => screen.orientation.lock(way));
    return () => void attempt(() => screen.orientation.unlock());
  },
};

/** The device's motion sensor where there is one, and the arrow keys. */
export const tilt = {
  subscribe(listener) {
    const stop = new AbortController();
    const listen = (type, handler) =>
      window.addEventListener(type, handler, { signal: stop.signal });
    const filter = createTiltFilter();
    const held = {};

    function onKey({ key, type }) {
      held[key] = type === "keydown";
      const axis = (less, more) => Number(held[more] ?? 0) - Number(held[less] ?? 0);
      listener({ x: axis("ArrowLeft", "ArrowRight"), y: axis("ArrowUp", "ArrowDown") });
    }

    listen("keydown", onKey);
    listen("keyup", onKey);
    listen("devicemotion", ({ accelerationIncludingGravity: push, timeStamp }) => {
      if (typeof push?.x !== "number") return;
      listener(
        filter({ x: -push.x / G, y: push.y / G }, timeStamp / 1000, screen.orientation.angle / 90),
      );
    });
    return () => stop.abort();
  },
};
