import { between, chance, createRandom } from "../../scenes/kit/random.js";
import { MAX_CONTACTS } from "../../scenes/stage/contacts.js";

/**
 * The roughest handling a scene has to bear: ten fingers that each slap about twice a second and
 * drag between slaps, on a phone shaken four times a second. Call the result before every frame.
 */
export function roughHandling(simulation, seed) {
  const random = createRandom(seed);
  const { width, height } = simulation.screen;
  const fingers = Array.from({ length: MAX_CONTACTS }, () => ({ down: false, x: 0, y: 0 }));
  let clock = 0;

  return (seconds) => {
    clock += seconds;
    simulation.tilt(Math.sign(Math.sin(clock * 25)), Math.sign(Math.cos(clock * 25)));
    fingers.forEach((finger, id) => {
      if (chance(random) < seconds * 4) {
        finger.down = !finger.down;
        finger.x = between(random, 0, width);
        finger.y = between(random, 0, height);
        if (finger.down) simulation.press(id, finger.x, finger.y);
        else simulation.lift(id);
      } else if (finger.down) {
        finger.x += Math.cos(id) * 300 * seconds;
        finger.y += Math.sin(id) * 300 * seconds;
        simulation.move(id, finger.x, finger.y);
      }
    });
  };
}
