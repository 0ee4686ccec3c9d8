"worklet";
import { createActor, stepActor } from "../../kit/actor.js";
import { arc, drift, swell, wave, wobble, wrap } from "../../kit/motion.js";
import { laugh } from "../routine.js";
import { ARRIVES, BRIDGE_AT, DEPARTS, LAP_LENGTH, STATION_AT } from "./journey.js";

const SEATS = [
  { kind: "giraffe", wagon: 0, x: -4, y: -84, scale: 1 },
  { kind: "elephant", wagon: 1, x: 50, y: -86, scale: 1.05 },
  { kind: "lion", wagon: 1, x: -54, y: -86, scale: 1.05 },
  { kind: "koala", wagon: 2, x: 0, y: -86, scale: 1.08 },
];
const ONLOOKERS = [
  { kind: "sheep", at: -10 },
  { kind: "frog", at: BRIDGE_AT },
  { kind: "fawn", at: 1040 },
  { kind: "bear", at: STATION_AT - 90 },
  { kind: "horse", at: 2250 },
  { kind: "rabbit", at: 2860 },
];

export function createTravellers(seed, { balloon, train, verge }) {
  const standing = {
    y: (verge.y - train.y) / train.scale,
    scale: verge.scale / train.scale,
    facing: -1,
  };
  return {
    engine: createActor(seed * 31),
    driver: createActor(seed * 31 + 1, { x: -62, y: -104, scale: 0.88 }),
    balloonist: createActor(seed * 31 + 2, { home: balloon, scale: balloon.scale }),
    passengers: SEATS.map((seat, index) => createActor(seed * 31 + 3 + index, seat)),
    onlookers: ONLOOKERS.map((who, index) =>
      createActor(seed * 31 + 9 + index, Object.assign({}, who, standing)),
    ),
  };
}

// Riders take turns to wave, and all cheer when the train pulls in.
function stepRider(rider, turn, clock, dt) {
  stepActor(rider, dt);
  const ownClock = wrap(clock - turn * 3.6 + 1, 0, 18);
  rider.cheer = swell(clock, ARRIVES + turn * 0.2, ARRIVES + 4, 0.6);
  rider.wave = swell(ownClock, 0, 6, 0.7) * (1 - rider.cheer);
  rider.joy = rider.mouth = Math.max(rider.cheer, swell(ownClock, 2.5, 5, 0.3));
  rider.rotation =
    wobble(clock - ARRIVES + 0.6, 0.7, 1.5) * 6 - wobble(clock - DEPARTS - 1, 0.6, 1.5) * 6;
}

function stepOnlooker(onlooker, distance, dt) {
  stepActor(onlooker, dt);
  const clock = onlooker.time % 6;
  onlooker.x = wrap(onlooker.at - distance, -LAP_LENGTH / 2, LAP_LENGTH / 2);
  onlooker.wave = swell(clock, 0, 5, 0.7);
  onlooker.air = arc(clock, 1, 1.7) + arc(clock, 1.9, 2.6);
  onlooker.lift = onlooker.air * 18 * onlooker.scale;
  onlooker.squash = swell(clock, 0.5, 1.1, 0.3) * 0.08 + wobble(clock - 2.6, 1.6, 4) * 0.08;
  laugh(onlooker, clock, 0.9, 3);
}

export function stepTravellers(world, clock, dt) {
  const { engine, driver, balloonist, passengers, onlookers, time } = world;
  stepActor(engine, dt);
  laugh(engine, clock % 24, (DEPARTS % 24) - 2, (DEPARTS % 24) + 1);
  stepRider(driver, 0, clock, dt);
  for (let i = 0; i < passengers.length; i++) stepRider(passengers[i], i + 1, clock, dt);
  for (let i = 0; i < onlookers.length; i++) stepOnlooker(onlookers[i], world.distance, dt);

  stepRider(balloonist, 2.5, clock, dt);
  balloonist.x = balloonist.home.x + drift(time * 0.14, 0) * balloonist.home.reach;
  balloonist.y = balloonist.home.y + wave(time, 0.07) * 10 * balloonist.scale;
  balloonist.rotation = wave(time, 0.13) * 3;
}
