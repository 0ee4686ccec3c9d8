"worklet";
import { stepActor } from "../../kit/actor.js";
import { DEGREES, progress, ramp, swell, wave, wobble } from "../../kit/motion.js";
import { laugh } from "../acting.js";
import { groundAt } from "./layout.js";

const MARGIN = 126;
const PAUSE_SECONDS = 3;

const STRETCH = 0;
const FLY = 1;
const STROLL = 2;
const SKIP = 3;
// An odd number, so that each is seen in both directions.
const CROSSINGS = [STRETCH, FLY, STROLL, SKIP, FLY];

export function stepLadybird(world, dt) {
  const { ladybird, width, height } = world;
  const span = width - MARGIN * 2;
  const seconds = 6 + span / 110;
  const clock = world.time + seconds * 0.25;
  const count = Math.floor(clock / (seconds + PAUSE_SECONDS));
  const age = clock % (seconds + PAUSE_SECONDS);
  const way = count % 2 === 0 ? 1 : -1;
  const manner = CROSSINGS[count % CROSSINGS.length];
  const moving = swell(age, 0, seconds, 1.4);
  const aloft = manner === FLY ? swell(age, 1, seconds - 0.4, 2.6) : 0;
  const stretching = manner === STRETCH ? swell(age, seconds * 0.4, seconds * 0.4 + 4.4, 1.4) : 0;
  const skipping = manner === SKIP ? moving * wave(age, 0.35) ** 2 : 0;

  const x = width / 2 - (way * span * Math.cos(progress(age, 0, seconds) * Math.PI)) / 2;
  const slope = (groundAt(world, x + 1) - groundAt(world, x)) * DEGREES;
  ladybird.x = x;
  ladybird.y = groundAt(world, x);
  ladybird.lift = aloft * (height * 0.09 + wave(age, 0.35) * 8) + skipping * 34;
  // She turns to face the baby at each end, and while her wings are open.
  ladybird.open = manner === FLY ? swell(age, 0, seconds + 1, 1.4) : stretching;
  ladybird.rotation = slope * (1 - ramp(ladybird.open, 0, 0.4)) + aloft * way * 7;
  ladybird.heading = way * moving * (1 - ladybird.open * 0.92);
  ladybird.walking = moving * (1 - ramp(aloft, 0, 0.3) * 0.7);
  const landing = manner === FLY ? wobble(age - seconds + 0.6, 0.8, 2) : 0;
  ladybird.squash = landing * 0.1 - skipping * 0.04 + ladybird.breath * 0.012;

  ladybird.gazeX = ladybird.heading;
  stepActor(ladybird, dt);
  laugh(ladybird, age - seconds + 1);
  ladybird.mouth = Math.max(ladybird.mouth, ladybird.open * 0.9);
}
