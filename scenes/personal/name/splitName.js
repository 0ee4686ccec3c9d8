// Hermes has no Intl.Segmenter, so letters are told apart by code point.

// Latin, Greek, Cyrillic, Armenian, Georgian, symbols, Chinese, Japanese, Korean and emoji.
const SEPARABLE =
  /^[ -\u058F\u10A0-\u10FF\u1E00-\u2BFF\u3000-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\uFE00-\uFE0F\u{1F000}-\u{3FFFF}\u{E0020}-\u{E01EF}]*$/u;
// A flag or one character, with its accents, variation selectors, skin tone and joined emoji.
const LETTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:[\u0300-\u036F\u0483-\u0489\u20D0-\u20FF\u3099-\u309A\uFE00-\uFE0F\u{E0020}-\u{E01EF}]|[\u{1F3FB}-\u{1F3FF}]|\u200D.?)*/gu;
// Hebrew, Arabic, Devanagari and Thai marks that sit above or below a letter, and take no room.
const STACKED = /[\u0591-\u05BD\u064B-\u065F\u0941-\u0948\u094D\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g;
const DIRECTION_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const LONGEST_RUN = 12;

/** A generous guess at a letter's width in ems. The view shrinks any that turns out wider. */
function widthOf(letter) {
  if (letter.codePointAt(0) >= 0x2190) return 1.15;
  if (/^[MWmwÆŒæœЖШЩЮМжшщю]/.test(letter)) return 0.98;
  if (/^[Iijlrtf'’.-]/.test(letter)) return 0.45;
  return letter === letter.toLowerCase() ? 0.64 : 0.8;
}

/** A word too long for a row, in even parts. */
function runsOf(letters) {
  const count = Math.ceil(letters.length / LONGEST_RUN);
  const length = Math.ceil(letters.length / count);
  return Array.from({ length: count }, (_, i) => letters.slice(i * length, (i + 1) * length));
}

function separate(word) {
  return word
    .match(/[^-]+-*|-+/g)
    .flatMap((half) => runsOf(half.match(LETTER)))
    .map((letters, index) => ({
      startsWord: index === 0,
      pieces: letters.map((text) => ({ text, ems: widthOf(text) })),
    }));
}

function keepWhole(words) {
  const lines = [];
  for (const word of words) {
    const fits = lines.length > 0 && lines.at(-1).length + word.length < LONGEST_RUN;
    lines.push(fits ? `${lines.pop()} ${word}` : word);
  }
  return lines.map((text) => ({
    startsWord: true,
    pieces: [{ text, ems: 0.5 + [...text.replace(STACKED, "")].length * 0.5 }],
  }));
}

/**
 * A name as `runs` of `pieces` that each bounce by themselves; a row may break between runs. Where
 * letters join, stack or read from the right, the name is `whole`: each piece is a line of words,
 * which the system shapes and orders.
 */
export function splitName(name) {
  const words = name.replace(DIRECTION_MARKS, "").split(/\s+/).filter(Boolean);
  const whole = !words.every((word) => SEPARABLE.test(word));
  return { whole, runs: whole ? keepWhole(words) : words.flatMap(separate) };
}
