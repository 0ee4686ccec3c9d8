"worklet";
// What happens when. Times are seconds into a round, which repeats.
import { lookAt } from "../../kit/actor.js";
import { mix, overshoot, progress, ramp, swell, wave } from "../../kit/motion.js";
import { hop } from "../staging.js";

const ROUND = 60;
const PEEKABOO_EVERY = ROUND / 2;

/** First it hides behind its hands; later behind the big pumpkin, peeping out before it springs up. */
function stepGhost({ ghost, sites }, time) {
  const age = time % PEEKABOO_EVERY;
  const side = time < PEEKABOO_EVERY ? 1 : -1;
  const { x, y, scale } = sites.big;
  const hidden = ramp(age, 13, 15.4) * (1 - overshoot(ramp(age, 21, 23)));
  const peep = swell(age, 16, 20.4, 1.1);
  ghost.scale = scale * mix(0.9, 0.62, hidden);
  ghost.x = x + ((1 - hidden) * wave(time, 0.1) * 16 + peep * side * 58) * scale;
  ghost.y = y + (mix(-218 + wave(time, 0.25) * 7, -66, hidden) - peep * 78) * scale;
  ghost.rotation = (1 - hidden) * wave(time, 0.1, 0.25) * 6 + peep * side * 24;
  ghost.shy = swell(age, 3, 7.4, 0.9);
  ghost.boo = ghost.mouth = swell(age, 6.9, 10, 0.6) + swell(age, 21.4, 25, 0.7);
  ghost.joy = swell(age, 3.5, 7, 0.1) + swell(age, 8.8, 10.4, 0.1) + swell(age, 23.4, 25.4, 0.1);
}

/** The kitten flies off to the right, crosses the moon far away, and comes home from the left. */
function stepKitten({ kitten, sites, width }, time) {
  const home = sites.kitten;
  const margin = 150 * home.scale;
  kitten.far = time >= 29 && time < 40;
  if (kitten.far) {
    const flown = progress(time, 29, 40);
    kitten.x = mix(width + margin * 0.6, -margin * 0.6, flown);
    kitten.y =
      sites.moon.y + 116 * sites.moon.scale + ((kitten.x - sites.moon.x) / width) ** 2 * -150;
    kitten.rotation = mix(-10, 10, flown);
  } else {
    const leaving = time < 29 ? progress(time, 26, 29) ** 2 : 0;
    const arriving = time >= 40 ? (1 - progress(time, 43, 50)) ** 2 : 0;
    kitten.x = home.x + leaving * (width + margin - home.x) - arriving * (home.x + margin);
    kitten.x -= swell(time, 24.8, 27.4, 1.2) * 14;
    kitten.y = home.y - leaving * 70 - Math.sqrt(arriving) * 150 * ramp(arriving, 0, 0.2);
    kitten.rotation = arriving * 12 - leaving * 16;
  }
  kitten.facing = kitten.far ? -1 : 1;
  kitten.scale = home.scale * (kitten.far ? 0.56 : 1);
  kitten.lift = 6 + wave(time, 0.2) * 6;
  kitten.paw = swell(time, 7, 11.5, 0.9) + swell(time, 32, 38, 0.9);
  kitten.waving = kitten.mouth = kitten.paw;
}

function stepBat({ bat, sites }, time) {
  const loop = ramp(time % (ROUND / 2), 15, 20.5);
  const radius = 30 * bat.scale;
  bat.x = sites.bat.x + wave(time, 1 / 12) * 22 + wave(loop, 1) * radius;
  bat.y = sites.bat.y + wave(time, 1 / 6) * 10 + (1 - wave(loop, 1, 0.25)) * radius;
  bat.rotation = loop * 360 + wave(time, 1 / 12, 0.25) * 8;
  bat.lift = wave(bat.time, 1) * 3;
  bat.mouth = swell(loop, 0, 1, 0.1);
}

function stepPumpkins({ pumpkins }, time) {
  for (let i = 0; i < pumpkins.length; i++) {
    const age = time - (time < 30 ? 10 : 55) - i * 0.7;
    hop(pumpkins[i], age, 0.9, i === 0 ? 16 : 60);
    pumpkins[i].mouth = swell(age, -0.2, 1.6, 0.4);
    pumpkins[i].rotation = swell(time, 36, 43, 1.5) * wave(time, 0.4, i * 0.15) * 6;
  }
}

function stepSpider({ spider, sites, tiltX }, time) {
  spider.thread = (34 + swell(time, 28, 42, 4) * 72 + wave(time, 0.3) * 4) * sites.oak.scale;
  spider.swing = wave(time, 0.25) * 5 - tiltX * 22;
}

export function stepStory(world) {
  const time = world.time % ROUND;
  stepGhost(world, time);
  stepKitten(world, time);
  stepBat(world, time);
  stepPumpkins(world, time);
  stepSpider(world, time);
  // The moon dozes until the kitten comes by.
  world.moon.joy = 1 - swell(time, 29.5, 44, 0.2);
  world.moon.mouth = swell(time, 35, 39, 0.5);
  if (world.kitten.far) lookAt(world.moon, world.kitten.x, world.kitten.y);
  world.wind = 8 + swell(time, 42, 51, 3) * 80;
}
