"worklet";
import { clamp, mix } from "../../kit/motion.js";

const LARGEST_TYPE = 96;
// In ems.
const BALL = 1.42;
const CUSHION = 1.8;
const LETTER_MARGIN = 0.3;
const WORD_MARGIN = 0.7;
const SPACE = 0.4;

/** The name bounces between `mat` and `ceiling`, within `span` about the middle. */
export function ringLayout({ width, height }) {
  const upright = height > width;
  const wide = width > 680;
  const scale = upright ? clamp(height / 540, 0.9, 1.55) : wide ? 1.3 : 0.92;
  const inset = upright ? 30 + scale * 46 : wide ? 86 : 54;
  return {
    mat: height - (upright ? 30 + scale * 160 : wide ? 76 : 104),
    ceiling: height > 760 ? 130 : 88,
    span: width - (upright ? 30 : wide ? 310 : 170),
    seats: [inset, width - inset].map((x) => ({
      x,
      y: height - (upright ? 26 : 14) * scale,
      scale,
    })),
  };
}

function wrapRows(name, emsAcross) {
  const rows = [];
  for (const run of name.runs) {
    const margin = name.whole ? WORD_MARGIN : LETTER_MARGIN;
    const cells = run.pieces.map(({ text, ems }) => ({ text, ems, width: ems + margin, gap: 0 }));
    const width = cells.reduce((sum, cell) => sum + cell.width, 0);
    const gap = run.startsWord ? SPACE : 0;
    const row = rows[rows.length - 1];
    if (row && !name.whole && row.width + gap + width <= emsAcross) {
      cells[0].gap = gap;
      row.cells = row.cells.concat(cells);
      row.width += gap + width;
    } else {
      rows.push({ cells, width });
    }
  }
  return rows;
}

function shortOfRound(row) {
  return row.cells.reduce((sum, cell) => sum + Math.max(0, BALL - cell.width), 0);
}

/** The largest type at which the name fits and has room left to bounce. */
function fitRows(name, ring, rowEms) {
  const tallest = (ring.mat - ring.ceiling) * 0.66;
  for (let type = LARGEST_TYPE; ; type *= 0.97) {
    const rows = wrapRows(name, ring.span / type);
    const fits = rows.every((row) => row.width * type <= ring.span);
    if (fits && rows.length * rowEms * type <= tallest) {
      // A short name gives up a little size, so that its letters ride on round balls.
      const round = Math.min(...rows.map((row) => ring.span / (row.width + shortOfRound(row))));
      return { rows, type: round >= 50 ? Math.min(type, round) : type };
    }
  }
}

/**
 * Where each piece of a name (splitName.js) rests, in reading order: its centre, `width` and
 * `height`, its `type` size, and the `room` across that its text may take.
 */
export function arrangeName(name, size) {
  const ring = ringLayout(size);
  const rowEms = name.whole ? CUSHION : BALL;
  const { rows, type } = fitRows(name, ring, rowEms);
  const spare = rows.map((row) => (ring.span / type - row.width) / (shortOfRound(row) || 1e-6));
  const roundness = clamp(Math.min(...spare), 0, 1);
  const height = rowEms * type;
  return rows.flatMap(({ cells }, row) => {
    const widths = cells.map(({ width }) => mix(width, Math.max(width, BALL), roundness) * type);
    const across = cells.reduce((sum, { gap }, i) => sum + gap * type + widths[i], 0);
    const y = ring.mat - (rows.length - row - 0.5) * height;
    let right = (size.width - across) / 2;
    return cells.map(({ text, ems, gap }, i) => {
      const width = widths[i];
      const room = Math.max(Math.min(ems, name.whole ? ems : 1) * type, width * 0.72);
      right += gap * type + width;
      return { text, x: right - width / 2, y, width, height, row, type, room };
    });
  });
}
