"worklet";
// What happens when. Times are seconds into a round, which repeats.
import { lookAt } from "../../kit/actor.js";
import { DEGREES, mix, overshoot, progress, ramp, swell, wave } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";

export const ROUND = 64;
const HALF = ROUND / 2;
const HEADING = 20 / DEGREES;
const PUFF_EVERY = 0.32;
const EXHAUST = {
  looks: [0, 3],
  speed: [24, 40],
  aim: [0.2, 0.42],
  life: [1.8, 2.4],
  size: [0.7, 1.1],
  spin: 50,
};

function stepAstronaut({ astronaut, sites, rocket, saucer }, time) {
  const home = sites.astronaut;
  const somersault = ramp(time, 15, 22) - ramp(time, 53, 60);
  astronaut.x = home.x + wave(time, 3 / ROUND) * 16;
  astronaut.y = home.y + wave(time, 7 / ROUND) * 11;
  astronaut.rotation = wave(time, 5 / ROUND) * 11 + somersault * 360;
  astronaut.waving = swell(time, 3, 11, 1) + swell(time, 35, 40, 1);
  astronaut.cheer = astronaut.mouth = astronaut.waving + Math.sin(somersault * Math.PI);
  astronaut.joy = swell(somersault, 0.3, 0.98, 0.02);
  if (astronaut.waving > 0) {
    const friend = time < HALF ? rocket : saucer;
    lookAt(astronaut, friend.x, friend.y);
  }
}

/** The rocket hovers, draws back, blasts off the top of the screen, and comes round from below. */
function stepRocket({ rocket, exhaust, sites, height }, time, dt) {
  const home = sites.rocket;
  const length = 200 * home.scale;
  const climb =
    time < HALF
      ? progress(time, 23, 27) ** 2 * (home.y + length) - swell(time, 21.4, 24.4, 1.4) * 16
      : -((1 - progress(time, 38, 45)) ** 2) * (height - home.y + length);
  const rise = climb + wave(time, 10 / ROUND) * 8;
  rocket.x = home.x + rise * Math.tan(HEADING);
  rocket.y = home.y - rise;
  rocket.alpha = time < 27 || time > 38 ? 1 : 0;
  rocket.rotation = rocket.level = HEADING * DEGREES + wave(time, 0.125) * 5;
  rocket.boost = rocket.mouth = swell(time, 21.6, 46, 1.4);

  rocket.puffIn -= dt;
  if (rocket.puffIn > 0 || rocket.alpha === 0) return;
  rocket.puffIn = PUFF_EVERY;
  const tail = 112 * rocket.scale;
  burst(
    exhaust,
    EXHAUST,
    rocket.x - Math.sin(HEADING) * tail,
    rocket.y + Math.cos(HEADING) * tail,
    1,
  );
}

function stepComet({ comet, sites, width }, time) {
  const flown = time < 45 ? progress(time, 11, 21) : progress(time, 48, 58);
  const along = (flown - 0.5) * (width + 400 * comet.scale);
  comet.facing = time < 45 ? -1 : 1;
  comet.rotation = comet.facing * 6;
  comet.x = width / 2 + along * comet.facing;
  comet.y = sites.comet.y + along * 0.1;
  comet.alpha = flown > 0 && flown < 1 ? 1 : 0;
}

/** The saucer beams a baby star up from the ground, takes it for a ride, and sets it down again. */
function stepSaucer({ saucer, babyStar, sites, width }, time) {
  const home = sites.saucer;
  const away = swell(time, 44, 55, 4.5);
  const side = home.x < width / 2 ? -1 : 1;
  saucer.x = home.x + side * away * 260 + wave(time, 6 / ROUND) * 7;
  saucer.y = home.y - away * 60 + wave(time, 12 / ROUND) * 6;
  saucer.rotation = wave(time, 6 / ROUND, 0.25) * 5 + side * Math.sin(away * Math.PI) * 12;
  saucer.beam = swell(time, 8, 16.5, 1.5) + swell(time, 55, 63, 1.5);
  saucer.waving = swell(time, 2, 7, 1) + swell(time, 15, 19, 1) + swell(time, 36, 41, 1);
  saucer.cheer = saucer.mouth = saucer.waving;

  const lifted = swell(time, 9.5, 61.5, 5.5);
  babyStar.x = mix(home.x, saucer.x, lifted);
  babyStar.y = mix(sites.ground.y + 26, saucer.y + 58 * home.scale, lifted);
  babyStar.rotation = lifted * 360 + wave(time, 0.25) * 9;
}

function stepPlanets({ giant, earth, red, moon, comet, sites }, time) {
  giant.y = sites.giant.y + wave(time, 4 / ROUND) * 6;
  giant.rotation = wave(time, 3 / ROUND) * 4 - 13;
  giant.hula = giant.mouth = swell(time, 27, 34, 1.5);
  giant.joy = swell(time, 29, 33, 0.2);
  if (comet.alpha > 0) lookAt(giant, comet.x, comet.y);

  earth.rotation = wave(time, 5 / ROUND, 0.3) * 10;
  red.y = sites.red.y + wave(time, 8 / ROUND, 0.6) * 6;
  red.rotation = ramp(time, 46, 51) * 360 + wave(time, 6 / ROUND) * 10;
  red.joy = red.mouth = swell(time, 46, 52, 0.5);

  const across = wave(time, 4 / ROUND, 0.45);
  moon.nearness = wave(time, 4 / ROUND, 0.7);
  moon.x = earth.x + across * 84 * earth.scale;
  moon.y = earth.y + (moon.nearness * 52 - across * 22) * earth.scale;
}

function stepMoonlings({ moonlings }, time) {
  for (let i = 0; i < moonlings.length; i++) {
    const age = (time + 4 + i * 6) % (ROUND / 4);
    const risen = overshoot(progress(age, 0, 1.4)) * (1 - ramp(age, 12, 13.2));
    moonlings[i].risen = risen;
    moonlings[i].mouth = swell(age, 0.6, 3, 0.4);
  }
}

export function stepStory(world, dt) {
  const time = world.time % ROUND;
  stepRocket(world, time, dt);
  stepComet(world, time);
  stepSaucer(world, time);
  stepAstronaut(world, time);
  stepPlanets(world, time);
  stepMoonlings(world, time);
}
