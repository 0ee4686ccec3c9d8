"worklet";
import { stepActor } from "../../kit/actor.js";
import { arc, DEGREES, drift, mix, ramp, swell, TAU, wave, wobble } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { laugh, roam } from "../routine.js";

const OFFSTAGE = 135;
const DOLPHIN_SPEED = 72;
const VISITOR_SPEED = 42;
const CRAB_ROUTE = [
  { from: 1, to: 4, goal: 1 },
  { from: 12, to: 16.5, goal: -1 },
  { from: 20, to: 22, goal: -0.2 },
];
const CLOWNFISH_ROUTE = [
  { from: 1, to: 5, goal: 1 },
  { from: 11, to: 16, goal: -1 },
  { from: 17, to: 19, goal: -0.7 },
];
const SPLASH = {
  looks: [0, 1],
  speed: [80, 150],
  life: [0.9, 1.2],
  size: [0.7, 1.1],
  gravity: 210,
  aim: [0.62, 0.88],
};

// The whale comes up, takes a breath, spouts a rainbow, sinks and waves a flipper.
function stepWhale(whale, clock, waterline) {
  const surfaced = swell(clock, 1, 16, 4);
  whale.x = whale.home.x + drift(whale.time * 0.25, 1) * whale.home.reach;
  whale.y = mix(whale.home.y, waterline + 42 * whale.scale, surfaced) + wave(whale.time, 0.15) * 4;
  whale.rotation =
    wave(whale.time, 0.15, 0.25) * 2 -
    swell(clock, 0.5, 5, 2.2) * 8 +
    swell(clock, 12, 16.5, 2.2) * 8;
  whale.squash = wobble(clock - 6, 1, 2) * 0.05 - swell(clock, 4.4, 6.2, 0.8) * 0.05;
  whale.spout = swell(clock, 5.8, 11.5, 0.9);
  whale.rainbow = swell(clock, 7, 17, 2);
  whale.wave = swell(clock, 20, 25, 1);
  laugh(whale, clock, 6, 9.8);
}

function dolphinDepth(along, leaps, scale) {
  return (52 - 150 * (0.5 - Math.cos(along * leaps * TAU) / 2) ** 2) * scale;
}

// The dolphin crosses each way in turn, and somersaults on every third crossing.
function stepDolphin(dolphin, time, width, splashes) {
  const span = width + OFFSTAGE * 2;
  const seconds = span / DOLPHIN_SPEED;
  const leaps = width > 660 ? 2 : 1;
  const rounds = (time + (seconds * (leaps - 0.53)) / leaps) / (seconds + 7);
  const crossing = Math.floor(rounds);
  const along = Math.min(1, ((rounds % 1) * (seconds + 7)) / seconds);
  const depth = dolphinDepth(along, leaps, dolphin.scale);
  const slope = (dolphinDepth(along + 0.01, leaps, dolphin.scale) - depth) / (span * 0.01);
  const somersault = crossing % 3 === 2 ? ramp(along * leaps, 0.36, 0.64) * 360 : 0;

  dolphin.facing = crossing % 2 === 0 ? 1 : -1;
  dolphin.x = width / 2 + (along - 0.5) * span * dolphin.facing;
  dolphin.y = dolphin.home.y + depth;
  dolphin.rotation = (Math.atan(slope) * DEGREES + somersault) * dolphin.facing;
  dolphin.joy = swell(somersault, 0, 360, 20);
  if (dolphin.depth * depth < 0) burst(splashes, SPLASH, dolphin.x, dolphin.home.y, 6, 12);
  dolphin.depth = depth;
}

function stepVisitor(visitor, time, width) {
  const span = width + OFFSTAGE * 2;
  const crossings = (time * VISITOR_SPEED) / (span + 420);
  visitor.visit = Math.floor(crossings);
  visitor.facing = visitor.visit % 2 === 0 ? -1 : 1;
  visitor.x = width / 2 + ((crossings % 1) * (span + 420) - 420 - span / 2) * visitor.facing;
  visitor.y = visitor.home.y + wave(time, 0.12) * 14;
}

function stepJellyfish(jellyfish, time) {
  const beat = time % 2.8;
  jellyfish.pulse = swell(beat, 0, 1.5, 0.7);
  jellyfish.trail = swell(beat, 0.3, 2.4, 0.9);
  jellyfish.x = jellyfish.home.x + drift(time * 0.3, 2) * jellyfish.home.reach;
  jellyfish.lift =
    (ramp(beat, 0.2, 1.5) - beat / 2.8 + wave(time, 0.04) * 0.4) * 30 * jellyfish.scale;
  jellyfish.rotation =
    drift(time * 0.3, 3) * 9 + swell(time % 37, 27, 32, 1) * wave(time, 0.6) * 16;
  laugh(jellyfish, time % 37, 27, 32);
}

// After each swim the clownfish sinks into its anemone for a tickle.
function stepClownfish(fish, clock, anemone) {
  roam(fish, CLOWNFISH_ROUTE, clock);
  const nestled = swell(clock, 19, 26.5, 2);
  fish.x = mix(fish.x, anemone.x, nestled);
  fish.y = mix(fish.home.y, anemone.y - 76 * anemone.scale, nestled) + wave(fish.time, 0.3) * 5;
  fish.rotation = nestled * wave(fish.time, 0.8) * 9;
  laugh(fish, clock, 21, 24.5);
}

function stepCrab(crab, clock) {
  roam(crab, CRAB_ROUTE, clock);
  crab.facing = 1;
  crab.cheer = swell(clock, 6.5, 11, 0.6);
  crab.lift = (arc(clock, 7.4, 8.2) + arc(clock, 8.4, 9.2)) * 14 * crab.scale;
  crab.rotation = crab.walk * wave(crab.time, 1.7) * 3;
  laugh(crab, clock, 7.2, 9.4);
}

function stepClam(clam, clock) {
  const gape = swell(clock, 2.5, 20, 2) * 2;
  clam.ajar = Math.min(1, gape);
  clam.open = ramp(gape, 0.5, 2);
  clam.rotation = swell(clock, 1, 3, 0.5) * wave(clock, 1.5) * 4;
}

/** Each animal's round is a different length, so they meet in new ways all session. */
export function stepAnimals(world, dt) {
  const { cast, layout, time, width } = world;
  for (let i = 0; i < world.animals.length; i++) stepActor(cast[world.animals[i]], dt);
  stepWhale(cast.whale, time % 29, layout.sea.y);
  stepDolphin(cast.dolphin, time, width, world.splashes);
  stepVisitor(cast.visitor, time, width);
  stepJellyfish(cast.jellyfish, time);
  stepClownfish(cast.clownfish, time % 27, layout.anemone);
  stepCrab(cast.crab, time % 23);
  stepClam(cast.clam, (time + 6) % 22);
}
