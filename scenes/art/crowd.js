// Head-and-shoulders animals, for behind a wall or a window.
import { circle, ellipse, group, joint, line, linear, part, path } from "../kit/shapes.js";
import { animalHead, pawColour } from "./crowd/heads.js";

const JUMPERS = {
  bear: ["#FFDD75", "#F5B53D"],
  rabbit: ["#FF93AE", "#EB6289"],
  fox: ["#5AD3C4", "#2AA69F"],
  panda: ["#FF8078", "#E8505B"],
  koala: ["#FFB069", "#F2853F"],
  mouse: ["#B79BF7", "#8A6BDD"],
  lion: ["#6FA5FA", "#3F74DE"],
  elephant: ["#FF8A80", "#E85A62"],
};
const SHOULDER = {
  at: [21, -27],
  raised: { rotate: -124, x: 5, y: -4 },
  flapping: { rotate: 15, rate: 1.7 },
};

/** A right arm of `shapes`, which `wave` or `cheer` raises, and a left one that only cheers. */
export function cheeringArms({ at, raised, flapping }, ...shapes) {
  const arm = (...channels) => {
    const moving = (effect) => Object.fromEntries(channels.map((channel) => [channel, effect]));
    return joint({ at, ...moving(raised) }, joint({ at, ...moving(flapping) }, shapes));
  };
  return [arm("cheer", "wave"), group({ scaleX: -1 }, arm("cheer"))];
}

/**
 * An animal of heads.js, about 90 wide and 105 high (the rabbit's ears reach 135), cut off flat at the
 * origin. Besides an actor's own channels, `wave` waves one paw and `cheer` both; keep their sum
 * within 1.
 */
export function crowdAnimal(kind) {
  return part(
    path("M-30 0C-32-26-22-40 0-40S32-26 30 0Z", linear(JUMPERS[kind])),
    line("M-24-18Q0-12 24-18", "#FFFFFFB3", 5),
    ellipse(0, -32, 20, 7, "#1B2B5224"),
    joint(
      { at: [0, -36], breath: { y: 1.2 }, lookX: { x: 2.5, rotate: 5 }, lookY: { y: 1.5 } },
      group({ y: -62 }, animalHead(kind)),
    ),
    cheeringArms(
      SHOULDER,
      line("M19-29Q24-19 22-8", JUMPERS[kind][1], 13),
      circle(21, -7, 7.5, pawColour(kind)),
    ),
  );
}
