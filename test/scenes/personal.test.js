import { nightLayout } from "../../scenes/personal/just-us/layout.js";
import { arrangeName } from "../../scenes/personal/name/layout.js";
import { splitName } from "../../scenes/personal/name/splitName.js";
import { BORDER, openingFor } from "../../scenes/personal/photos/layout.js";
import { TURN_SECONDS } from "../../scenes/personal/photos/scene.js";
import { sceneSize } from "../../scenes/stage/run.js";
import { LANDSCAPE, PORTRAIT, simulate, STAGE, TABLET } from "../../scripts/scenes/playback.js";
import { worstFlashRate } from "../support/comfort.js";
import { film, requireScene } from "../support/scenes.js";
import { createUiRuntime } from "../support/worklets.js";

const SCREENS = [
  PORTRAIT,
  LANDSCAPE,
  TABLET,
  { width: 320, height: 568 },
  { width: 768, height: 1024 },
];
const LONG_NAME = "Maximiliana Wilhelmina-Josefin";

/** How far a box on a pin stays inside the screen. It is negative where a corner is cut off. */
function clearance(world, pin, { width, height }, radius) {
  const cos = Math.abs(Math.cos((pin.rotation * Math.PI) / 180));
  const sin = Math.abs(Math.sin((pin.rotation * Math.PI) / 180));
  const reach = (alongX, alongY) =>
    (width / 2 - radius) * alongX +
    (height / 2 - radius) * alongY +
    radius * Math.hypot(alongX, alongY);
  return Math.min(
    Math.min(pin.x, world.width - pin.x) - reach(pin.scaleX * cos, pin.scaleY * sin),
    Math.min(pin.y, world.height - pin.y) - reach(pin.scaleX * sin, pin.scaleY * cos),
  );
}

/** The indices of a frame's pixels within a box that is given in shares of the frame. */
function pixelsIn({ width, height }, left, top, right, bottom) {
  return Array.from({ length: width * height }, (_, at) => at).filter((at) => {
    const [x, y] = [((at % width) + 0.5) / width, (Math.floor(at / width) + 0.5) / height];
    return x > left && x < right && y > top && y < bottom;
  });
}

describe("name", () => {
  const scene = requireScene("name");
  const textsOf = (name) => arrangeName(splitName(name), PORTRAIT).map(({ text }) => text);

  it.each([
    ["Zoë", ["Z", "o", "ë"]],
    ["Ọ\u0300la", ["Ọ\u0300", "l", "a"]],
    ["Jo-Ly Η", ["J", "o", "-", "L", "y", "Η"]],
    ["李明", ["李", "明"]],
    ["A👩🏽‍🚀🇬🇧🇫🇷❤️", ["A", "👩🏽‍🚀", "🇬🇧", "🇫🇷", "❤️"]],
    ["ليلى", ["ليلى"]],
    ["نور الهدى", ["نور الهدى"]],
    ["נועה", ["נועה"]],
    ["प्रिया", ["प्रिया"]],
    ["น้ำผึ้ง", ["น้ำผึ้ง"]],
    ["\u200F", []],
  ])("splits %s only where its script allows", (name, pieces) => {
    expect(textsOf(name)).toEqual(pieces);
  });

  it("sets a long name in reading order, and breaks rows between its parts", () => {
    const rows = [];
    for (const { row, text } of arrangeName(splitName(LONG_NAME), PORTRAIT).sort(
      (a, b) => a.x - b.x,
    )) {
      rows[row] = (rows[row] ?? "") + text;
    }
    expect(rows).toEqual(["Maximiliana", "Wilhelmina-", "Josefin"]);
  });

  it.each([
    "J",
    "Jo",
    "Mila",
    "Charlotte",
    LONG_NAME,
    "W".repeat(30),
    "明".repeat(30),
    "ليلى",
    "ก".repeat(30),
    "عبد الرحمن بن محمد بن عبد الله",
  ])("bounces every piece of %s, and keeps it on screen through every act and tilt", (name) => {
    for (const screen of SCREENS) {
      const { world, frame, tilt } = simulate(scene, { screen, inputs: { name: splitName(name) } });
      const highest = world.places.map(() => 0);
      let least = Infinity;
      while (world.time < 66) {
        tilt(Math.sign(Math.sin(world.time * 0.7)), 0);
        frame(1 / 20);
        world.places.forEach((place, i) => {
          const radius = Math.min(place.width, place.height) / 2;
          least = Math.min(least, clearance(world, world.pins[i], place, radius));
          highest[i] = Math.max(highest[i], place.y - world.pins[i].y);
        });
      }
      expect(least).toBeGreaterThan(0);
      expect(Math.min(...highest)).toBeGreaterThan(50);
    }
  });

  it("does not flash with a long name, which has many more edges", async () => {
    const inputs = { name: splitName(LONG_NAME) };
    const { frames } = await film(scene, {
      seconds: 6,
      rate: 20,
      rough: true,
      inputs,
      previous: { time: 14 },
    });
    expect(worstFlashRate(frames, 20)).toBeLessThanOrEqual(3);
  });
});

describe("photos", () => {
  const scene = requireScene("photos");
  const showing = ({ pins }) => pins.flatMap(({ shown }, index) => (shown ? [index] : []));

  it.each([1, 2, 5, 12])("shows %i in their order, and they come and go off screen", (count) => {
    const { world, frame } = simulate(scene, { inputs: { aspects: Array(count).fill(2) } });
    const offScreen = (world.width + openingFor(2, world).width) / 2 + BORDER;
    const seen = [];
    let before = [];
    while (seen.length < 14) {
      frame(1 / 20);
      const now = showing(world);
      const arrived = now.filter((index) => !before.includes(index));
      for (const index of [...arrived, ...before.filter((gone) => !now.includes(gone))]) {
        expect(Math.abs(world.pins[index].x - world.width / 2)).toBeGreaterThan(offScreen);
      }
      seen.push(...arrived.map((index) => index % count));
      before = now;
    }
    expect(seen).toEqual(seen.map((_, turn) => turn % count));
  });

  it.each([9 / 16, 3 / 4, 1, 16 / 9, 6, 1 / 6])(
    "keeps the frame for an aspect of %f on screen",
    (aspect) => {
      for (const screen of SCREENS) {
        const { world, frame, play, tilt } = simulate(scene, {
          screen,
          inputs: { aspects: [aspect] },
        });
        const { width, height } = openingFor(aspect, world);
        const outside = { width: width + BORDER * 2, height: height + BORDER * 2 };
        let least = Infinity;
        tilt(1, 0);
        play(3);
        while (world.time < 10) {
          frame(1 / 20);
          least = Math.min(least, clearance(world, world.pins[0], outside, 0));
        }
        expect(least).toBeGreaterThan(0);
        expect(Math.max(width, height)).toBeGreaterThan(200);
      }
    },
  );

  it("keeps its place when the phone turns, and starts again when the photos change", () => {
    const inputs = { aspects: [1, 0.75, 1.5] };
    const before = simulate(scene, { inputs });
    before.play(TURN_SECONDS * 2.5);
    const after = (options) => {
      const simulation = simulate(scene, { previous: before.world, ...options });
      simulation.frame();
      return showing(simulation.world);
    };
    expect(after({ inputs, screen: LANDSCAPE })).toEqual([2]);
    expect(after({ inputs: { aspects: [1, 0.75, 1.5, 1] } })).toEqual([0]);
  });
});

describe("just-us", () => {
  it.each(SCREENS)(
    "is dim, with nothing behind the timer, at $width by $height",
    async (screen) => {
      const size = sceneSize(screen);
      const scale = size.width / screen.width / 3;
      const [frame] = (await film(requireScene("just-us"), { seconds: 1, rate: 1, screen, scale }))
        .frames;
      const { x, y, width, height } = nightLayout(size).timer;
      const behind = pixelsIn(
        frame,
        x / size.width,
        y / size.height,
        (x + width) / size.width,
        (y + height) / size.height,
      );
      expect(Math.max(...behind.map((at) => frame.light[at]))).toBeLessThan(0.035);
      expect(frame.light.reduce((sum, light) => sum + light) / frame.light.length).toBeLessThan(
        0.05,
      );
    },
  );
});

describe("mirror", () => {
  const scene = requireScene("mirror");
  const coveredShare = (frame, area) =>
    area.filter((at) => frame.pixels[at * 4 + 3] > 8).length / area.length;

  it.each(SCREENS)(
    "decorates the edge and leaves the middle clear at $width by $height",
    async (screen) => {
      const scale = sceneSize(screen).width / screen.width / 4;
      const { frames } = await film(scene, {
        seconds: 60,
        rate: 1,
        screen,
        scale,
        rough: true,
        inputs: { camera: true },
      });
      const middle = pixelsIn(frames[0], 0.27, 0.27, 0.73, 0.73);
      const whole = pixelsIn(frames[0], 0, 0, 1, 1);
      for (const frame of frames) {
        expect(coveredShare(frame, middle)).toBe(0);
        expect(coveredShare(frame, whole)).toBeGreaterThan(0.06);
      }
    },
  );

  it("fades its looking glass away when the camera starts, and back when it fails", () => {
    let previous = simulate(scene).world;
    for (const camera of [true, false]) {
      const { world, play } = simulate(scene, { previous, inputs: { camera } });
      play(0.4);
      expect(world.cover).toBeCloseTo(0.5);
      play(0.5);
      expect(world.cover).toBe(camera ? 0 : 1);
      previous = world;
    }
  });
});

it.each([
  ["name", { name: splitName(LONG_NAME) }],
  ["name", { name: splitName("ليلى") }],
  ["photos", { aspects: [0.75, 4] }],
])(
  "%s moves its pins the same way as serialised worklets, given the player's inputs",
  (id, inputs) => {
    const { create, step } = requireScene(id);
    const toUi = createUiRuntime();
    const direct = simulate({ create, step }, { inputs });
    const serialised = simulate(toUi({ create, step }), {
      inputs: toUi(inputs),
      stage: toUi(STAGE),
    });
    direct.play(12, 20);
    serialised.play(12, 20);
    expect(serialised.world.pins).toEqual(direct.world.pins);
  },
);
