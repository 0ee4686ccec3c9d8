import { INK } from "../../art/face.js";
import { word, wordWidth } from "../../art/lettering.js";
import { group, joint, part, rect, soft } from "../../kit/shapes.js";
import { BUBBLE } from "./speech.js";

// Mid tones, because a row of dark letters on white would be a high-contrast grating.
const COLOURS = {
  cow: "#68AEFF",
  sheep: "#B89BFC",
  duck: "#52B5E6",
  cat: "#DE8CEF",
  dog: "#85A9FF",
  pig: "#FF83AC",
  horse: "#FF8C49",
  rooster: "#FF897C",
  owl: "#C596F9",
  frog: "#FC81C7",
};
const LETTER_HEIGHT = 31;
const WEIGHT = 21;
const LEADING = 1.4;
const PADDING = 17;
const ONE_LINE_HEIGHT = 64;
const ROOM = BUBBLE.width - PADDING * 2;
const SMALLEST_ON_ONE_LINE = 21;

const widest = (lines) => Math.max(...lines.map((text) => wordWidth(text, 1)));

/** The lines of a word, broken after a hyphen or space if it is long, and their letters' height. */
export function setWord(text) {
  const breaks = [...text.matchAll(/[- ]/g)].map(({ index }) => [
    text.slice(0, index + 1).trim(),
    text.slice(index + 1),
  ]);
  const fits = ROOM / widest([text]) >= SMALLEST_ON_ONE_LINE;
  const [lines] = fits ? [[text]] : [[text], ...breaks].sort((a, b) => widest(a) - widest(b));
  const tallest = Math.min(LETTER_HEIGHT, (BUBBLE.height - PADDING) / lines.length / LEADING);
  return { lines, height: Math.min(tallest, ROOM / widest(lines)) };
}

function bubble(text, colour) {
  const { lines, height } = setWord(text);
  const across = Math.min(BUBBLE.width, widest(lines) * height + PADDING * 2.6);
  const down = lines.length > 1 ? BUBBLE.height : ONE_LINE_HEIGHT;
  const balloon = (fill, rim) => [
    joint({ tail: { rotate: 1 } }, soft("M-13 20H13Q8 40 0 47Q-4 38-13 20Z", fill, rim)),
    rect(-across / 2, -down / 2, across, down, fill, {
      radius: 30,
      stroke: fill,
      strokeWidth: rim,
    }),
  ];
  return part(
    balloon("#FFFFFF", 8),
    balloon(colour, 1),
    lines.map((letters, row) =>
      group(
        { y: (row - (lines.length - 1) / 2) * height * LEADING },
        word(letters, height, INK, WEIGHT),
      ),
    ),
  );
}

export function speechArt(words) {
  const bubbles = Object.entries(COLOURS).map(([kind, colour]) => [
    kind,
    bubble(words[kind], colour),
  ]);
  return { bubbles: Object.fromEntries(bubbles) };
}
