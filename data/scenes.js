// The scene catalogue. Each scene's code is in scenes/<category>/<id>/scene.js.

export const CATEGORIES = [
  "contrast",
  "animated",
  "worlds",
  "interactive",
  "personal",
  "seasonal",
  "mirror",
];

export const DEFAULT_SCENE_ID = "bullseye";

const scene = (category, id, title, keywords, traits) => ({
  id,
  title,
  category,
  interactive: category === "interactive",
  needsCamera: false,
  needsPhotos: false,
  soundAsset: id,
  searchKeywords: keywords.split(", "),
  ...traits,
});

export const SCENES = [
  scene("contrast", "bullseye", "Bullseye", "black and white, rings, circles, newborn"),
  scene("contrast", "stripes", "Stripes", "black and white, lines, waves, newborn"),
  scene("contrast", "checkerboard", "Checkerboard", "black and white, squares, chequers, newborn"),
  scene("contrast", "dots", "Dots", "black and white, spots, circles, newborn"),
  scene("contrast", "faces", "Friendly Faces", "black and white, smile, newborn"),
  scene("contrast", "ladybird", "Follow the Ladybird", "ladybug, tracking, head turning"),
  scene("animated", "kaleidoscope", "Kaleidoscope", "colours, pattern, symmetry"),
  scene("animated", "lava-lamp", "Lava Lamp", "wax, blobs, glow, calm"),
  scene("animated", "northern-lights", "Northern Lights", "aurora, night, snow, calm"),
  scene("animated", "spiral-tunnel", "Spiral Tunnel", "swirl, colours, depth"),
  scene("worlds", "forest", "Forest", "woodland, trees, animals"),
  scene("worlds", "ocean", "Ocean", "sea, fish, underwater, animals"),
  scene("worlds", "railway", "Railway", "train, steam engine, animals"),
  scene("interactive", "bubbles", "Bubbles", "pop, touch, fish"),
  scene("interactive", "ball-kick", "Ball Kick", "football, soccer, goal, touch"),
  scene("interactive", "animal-sounds", "Animal Sounds", "farm, cow, moo, touch"),
  scene("personal", "name", "Bouncing Name", "baby name, letters"),
  scene("personal", "letters", "Letters and Numbers", "alphabet, abc, 123, counting"),
  scene("personal", "photos", "Family Photos", "pictures, frames, faces", { needsPhotos: true }),
  scene("personal", "just-us", "Just Us", "timer, face to face, quiet", { soundAsset: null }),
  scene("seasonal", "winter", "Winter Holiday", "snow, snowman, christmas"),
  scene("seasonal", "halloween", "Halloween", "pumpkin, ghost, autumn"),
  scene("seasonal", "space", "Outer Space", "rocket, planets, stars, astronaut"),
  scene("mirror", "mirror", "Mirror", "camera, reflection, sparkles", { needsCamera: true }),
];

const BY_ID = new Map(SCENES.map((entry) => [entry.id, entry]));

/** Undefined for an id that is not in the catalogue. */
export const findScene = (id) => BY_ID.get(id);
