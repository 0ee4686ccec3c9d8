import { followLink } from "../../rules/links.js";

const IDLE = { onboarded: true, timing: false, startSceneId: "ocean" };

test.each([
  ["liftling://scene/bubbles", "scene/bubbles", "scene/bubbles"],
  ["LIFTLING:///Scene/Lava-Lamp/?from=siri#top", "scene/lava-lamp", "scene/lava-lamp"],
  ["/scene/dots", "scene/dots", "scene/dots"],
  ["liftling://scene/dinosaurs", "scenes", null],
  ["liftling://scene/__proto__", "scenes", null],
  ["liftling://scene/%E0%A4%A", "scenes", null],
  ["liftling://scene", "scenes", null],
  ["liftling://start", "scene/ocean", null],
  ["liftling://history", "history", null],
  ["liftling://settings/", "settings", null],
  ["liftling://settings/erase", "", null],
  ["liftling://today", "", null],
  ["liftling://home", "", null],
  ["liftling://", "", null],
])("%s leads to %j, during a session to %j, and nowhere during onboarding", (link, idle, busy) => {
  expect(followLink(link, IDLE)).toBe(idle);
  expect(followLink(link, { ...IDLE, timing: true })).toBe(busy);
  expect(followLink(link, { ...IDLE, onboarded: false })).toBeNull();
});
