"worklet";
// What a touch does, and what the farm does when there are none.
import { lookAt } from "../../kit/actor.js";
import { burst } from "../../kit/particles.js";
import { HABITS } from "./habits.js";
import { sow } from "./meadow.js";
import { quietFor, startCall } from "./voice.js";

const HALF_WIDTH = 95;
const HIT_MARGIN = 34;
const REST_UNDER_DRAG = 0.8;
const PAT_SECONDS = 0.4;
const TWINKLES = 3;
const TWINKLE_GAP = { landed: 0.15, dragged: 0.4 };
const IDLE_SECONDS = 4;
const SELF_PLAY_GAP = 5;

const HALO = { looks: [0, 1], speed: [0, 0], life: [0.45, 0.45], size: [1, 1] };
const STARS = {
  looks: [1, 3],
  speed: [50, 110],
  life: [0.6, 0.9],
  size: [0.7, 1.1],
  drag: 2.5,
  spin: 120,
};
const HEARTS = {
  looks: [4, 2],
  speed: [50, 100],
  life: [0.7, 1],
  size: [0.7, 1.1],
  drag: 1.5,
  gravity: -40,
  aim: [0.6, 0.9],
};

/** The nearest animal whose outline, and a wide margin round it, holds the point. */
function animalAt(world, x, y) {
  let found = null;
  let nearest = 1;
  for (let i = 0; i < world.animals.length; i++) {
    const animal = world.animals[i];
    const halfWidth = HALF_WIDTH * animal.scale;
    if (animal.x < -halfWidth || animal.x > world.width + halfWidth) continue;
    const halfHeight = (HABITS[animal.kind].height * animal.scale) / 2;
    const across = (x - animal.x) / (halfWidth + HIT_MARGIN);
    const down = (y - (animal.y - animal.lift - halfHeight)) / (halfHeight + HIT_MARGIN);
    const distance = across * across + down * down;
    if (distance < nearest) {
      nearest = distance;
      found = animal;
    }
  }
  return found;
}

function pat(world, animal, touch, emit) {
  burst(world.sparks, HEARTS, touch.x, touch.y, touch.landed ? 3 : 1, 18);
  if (animal.patAge > PAT_SECONDS) animal.patAge = 0;
  if (quietFor(animal) >= (touch.landed ? 0 : REST_UNDER_DRAG))
    startCall(world, animal, true, emit);
}

function miss(world, touch, emit) {
  burst(world.sparks, STARS, touch.x, touch.y, touch.landed ? 5 : 1, 16);
  if (world.sinceTwinkle < (touch.landed ? TWINKLE_GAP.landed : TWINKLE_GAP.dragged)) return;
  sow(world, touch.x, touch.y);
  emit(`twinkle-${world.twinkle}`, true);
  world.twinkle = (world.twinkle + 1) % TWINKLES;
  world.sinceTwinkle = 0;
}

export function answerTouches(world, input, emit) {
  world.sinceTwinkle += input.realDt;
  for (let i = 0; i < input.touchCount; i++) {
    const touch = input.touches[i];
    for (let j = 0; j < world.animals.length; j++) {
      const watcher = world.animals[j];
      // A gaze is reckoned from the feet, so the point is lowered by the height of the eyes.
      lookAt(watcher, touch.x, touch.y + HABITS[watcher.kind].height * watcher.scale * 0.7);
    }
    if (touch.landed) burst(world.sparks, HALO, touch.x, touch.y, 1);
    const animal = animalAt(world, touch.x, touch.y);
    if (animal === null) miss(world, touch, emit);
    else pat(world, animal, touch, emit);
  }
}

/** Left alone, whoever has been quiet longest speaks up, and the others turn to listen. */
export function playAlone(world, input, emit) {
  world.sinceCall += input.realDt;
  if (input.idle < IDLE_SECONDS || world.sinceCall < SELF_PLAY_GAP) return;
  let speaker = null;
  for (let i = 0; i < world.animals.length; i++) {
    const animal = world.animals[i];
    if (animal.doing !== "staying") continue;
    if (speaker === null || animal.callAge > speaker.callAge) speaker = animal;
  }
  startCall(world, speaker, false, emit);
  for (let i = 0; i < world.animals.length; i++) lookAt(world.animals[i], speaker.x, speaker.y);
}
