"worklet";
// What happens when. Times are seconds into a round, which repeats with other toys in the present.
import { lookAt } from "../../kit/actor.js";
import { mix, overshoot, progress, ramp, swell, wave } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { hop } from "../staging.js";

const ROUND = 64;
const PRESENT_EVERY = ROUND / 2;
const TOYS = 3;
const SPARKS = {
  looks: [0, 2],
  speed: [70, 130],
  life: [1.8, 2.6],
  size: [0.7, 1.2],
  gravity: 40,
  drag: 0.8,
  spin: 90,
  aim: [0.56, 0.94],
};

function stepSnowman({ snowman, penguin }, time) {
  const age = time % (ROUND / 2);
  snowman.reach = swell(age, 2, 8.6, 1.1);
  snowman.tip = swell(age, 3.1, 7.5, 1.2);
  snowman.waving = swell(age, 23, 28, 1);
  snowman.mouth = Math.max(snowman.tip, snowman.waving);
  snowman.joy = swell(age, 5.4, 7, 0.2);
  if (snowman.waving > 0) lookAt(snowman, penguin.x, penguin.y);
}

function stepPenguin({ penguin, sites, tiltX }, time) {
  const home = sites.penguin;
  const lap = (time / ROUND) * 6;
  const age = time % (ROUND / 2);
  penguin.x = home.x + (wave(lap, 1) * 48 + tiltX * 16) * sites.pond.scale;
  penguin.y = home.y + wave(lap, 1, 0.25) * 15 * sites.pond.scale;
  penguin.rotation = wave(lap, 1, 0.35) * 8;
  penguin.gazeX = wave(lap, 1, 0.25);
  penguin.glide = swell(age, 8, 13.5, 1.2);
  penguin.spread = swell(age, 22.8, 25, 0.6);
  penguin.skate = 1 - Math.max(penguin.glide, penguin.spread);
  penguin.joy = swell(age, 23, 26, 0.2);
  hop(penguin, age - 23, 1.4, 46);
}

function stepReindeer({ reindeer, robin }, time) {
  reindeer.prance = swell(time, 18, 22.5, 1) + swell(time, 58, 63, 1);
  reindeer.act = reindeer.walk = reindeer.mouth = reindeer.prance;
  reindeer.shine = Math.max(reindeer.prance, swell(time, 32, 41, 2));
  reindeer.joy = swell(time, 33, 35.5, 0.2);
  if (robin.fly > 0) lookAt(reindeer, robin.x, robin.y + 120);
}

/** The robin flies from the snowman's hat to the reindeer's back, and home again. */
function stepRobin({ robin, snowman, reindeer }, time) {
  const away = ramp(time, 27, 32) - ramp(time, 50, 55);
  const arc = Math.sin(away * Math.PI);
  robin.x = mix(snowman.x - 4 * snowman.scale, reindeer.x - 56 * reindeer.scale, away) + arc * 60;
  robin.y = mix(snowman.y - 240 * snowman.scale, reindeer.y - 96 * reindeer.scale, away);
  // It has to flutter up whenever the hat is raised from under it.
  const startled = swell(time, 2.4, 8.4, 1);
  robin.x -= startled * 34 * snowman.scale;
  robin.lift = arc * 60 + startled * 16 + (1 - away) * snowman.breath * 1.5;
  robin.fly = robin.flap = startled + swell(time, 26.6, 32.3, 0.5) + swell(time, 49.6, 55.3, 0.5);
  robin.rotation = robin.lookX * 7;
}

function stepPresent(world, dt) {
  const { present, time } = world;
  const age = time % PRESENT_EVERY;
  present.toy = Math.floor(time / PRESENT_EVERY) % TOYS;
  present.rotation = swell(age, 8, 10.4, 0.6) * wave(age, 1.3) * 5;
  present.open = swell(age, 10.4, 21, 1.3);
  present.ajar = present.open > 0 ? 1 : 0;
  present.toss = Math.sin(present.open * Math.PI);
  present.out = overshoot(ramp(age, 11.2, 13)) * (1 - ramp(age, 18.6, 19.9));
  present.waving = present.mouth = swell(age, 12, 18.5, 0.8);
  if (age >= 11.7 && age - dt < 11.7) {
    burst(world.sparks, SPARKS, present.x, present.y - 90 * present.scale, 9, 20);
  }
}

function stepSleigh({ sleigh, sites, width }, time) {
  const flown = progress((time + 11.5) % ROUND, 0, 28);
  const margin = 180 * sleigh.scale;
  sleigh.x = mix(-margin, width + margin, flown);
  sleigh.y = sites.sleigh.y + 10 - flown * 10 + wave(flown, 2) * 7;
  sleigh.rotation = wave(flown, 2, 0.25) * 3 - 5;
  sleigh.alpha = flown < 1 ? 1 : 0;
}

export function stepStory(world, dt) {
  const time = world.time % ROUND;
  stepSnowman(world, time);
  stepPenguin(world, time);
  stepRobin(world, time);
  stepReindeer(world, time);
  stepSleigh(world, time);
  stepPresent(world, dt);
}
