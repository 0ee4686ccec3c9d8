import { CATEGORIES, findScene, SCENES } from "../../data/scenes.js";

const idsWhere = (holds) => SCENES.filter(holds).map(({ id }) => id);

test("there are exactly these 24, in these categories", () => {
  const listed = CATEGORIES.flatMap((name) => SCENES.filter(({ category }) => category === name));
  expect(SCENES).toHaveLength(24);
  expect(listed.map(({ category, id, title }) => `${category}/${id}: ${title}`)).toEqual([
    "contrast/bullseye: Bullseye",
    "contrast/stripes: Stripes",
    "contrast/checkerboard: Checkerboard",
    "contrast/dots: Dots",
    "contrast/faces: Friendly Faces",
    "contrast/ladybird: Follow the Ladybird",
    "animated/kaleidoscope: Kaleidoscope",
    "animated/lava-lamp: Lava Lamp",
    "animated/northern-lights: Northern Lights",
    "animated/spiral-tunnel: Spiral Tunnel",
    "worlds/forest: Forest",
    "worlds/ocean: Ocean",
    "worlds/railway: Railway",
    "interactive/bubbles: Bubbles",
    "interactive/ball-kick: Ball Kick",
    "interactive/animal-sounds: Animal Sounds",
    "personal/name: Bouncing Name",
    "personal/letters: Letters and Numbers",
    "personal/photos: Family Photos",
    "personal/just-us: Just Us",
    "seasonal/winter: Winter Holiday",
    "seasonal/halloween: Halloween",
    "seasonal/space: Outer Space",
    "mirror/mirror: Mirror",
  ]);
});

test("each trait belongs to the scenes that need it", () => {
  expect(idsWhere((scene) => scene.interactive)).toEqual(["bubbles", "ball-kick", "animal-sounds"]);
  expect(idsWhere((scene) => scene.needsCamera)).toEqual(["mirror"]);
  expect(idsWhere((scene) => scene.needsPhotos)).toEqual(["photos"]);
  expect(idsWhere((scene) => scene.soundAsset === null)).toEqual(["just-us"]);
});

test.each([null, undefined, "", "Dots", "constructor"])("%p is no scene", (id) => {
  expect(findScene(id)).toBeUndefined();
});
