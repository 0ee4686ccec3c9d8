// Everything behind the crowd.
import { cheeks, INK, smile } from "../../../art/face.js";
import { cloud } from "../../../art/scenery.js";
import {
  circle,
  glow,
  group,
  joint,
  line,
  linear,
  mirrored,
  part,
  path,
  rect,
  repeat,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { PARTY_COLOURS } from "./party.js";

const FLAG_SPACING = 33;

function sun(x, y, scale) {
  return group(
    { x, y, scale },
    circle(0, 0, 84, glow("#FFF6C9"), { opacity: 0.85 }),
    circle(0, 0, 34, volume("#FFE680", "#FBBF3B")),
    mirrored(line("M7-3q5.5-7 11 0", INK, 2.4)),
    cheeks(20, 7, 7.5),
    smile(0, 8, 13),
  );
}

function driftingCloud(x, y, scale, phase) {
  const moves = { sway: { x: 18, rate: 0.025, phase }, tiltX: { x: -12 * scale } };
  return joint(moves, group({ x, y, scale }, cloud()));
}

function treetop(x, y, scale, leaves) {
  const crown = "M-46 60V8A24 24 0 0 1-32-26 33 33 0 0 1 28-30 26 26 0 0 1 46 10V60Z";
  return group({ x, y, scale }, path(crown, leaves));
}

function trees(width, horizon) {
  const count = Math.ceil(width / 92) + 1;
  const far = linear(["#B2E6CB", "#93D6BC"]);
  const near = volume("#86D6A0", "#47AE82");
  return group(
    { clip: rect(-1, 0, width + 2, horizon - 12) },
    repeat(count, (i) => treetop(i * 92 - 30, horizon - 44 - ((i * 7) % 3) * 9, 1.05, far)),
    repeat(count, (i) => treetop(i * 92 + 12, horizon - 16 - ((i * 5) % 3) * 7, 1.08, near)),
  );
}

/** A string of flags from `left` to `right`, which sags and lifts in the breeze. */
function garland(left, right, y, sag) {
  const span = right - left;
  const count = Math.round(span / FLAG_SPACING);
  const flag = (i) => {
    const t = (i + 0.5) / count;
    const rotate = (Math.atan((4 * sag * (1 - 2 * t)) / span) * 180) / Math.PI;
    const cloth = soft("M-10 2H10L0 22Z", linear(PARTY_COLOURS[i % PARTY_COLOURS.length]), 4);
    return group({ x: left + span * t, y: y + 4 * sag * t * (1 - t), rotate }, cloth);
  };
  return joint(
    { at: [left, y], sway: { scaleY: 0.05, rate: 0.25, phase: left / 500 } },
    repeat(count, flag),
    line(`M${left} ${y}q${span / 2} ${sag * 2} ${span} 0`, "#FFFFFF", 2),
  );
}

export function park({ width }, layout) {
  const horizon = layout.tiers[0].y;
  const tallSky = horizon > 215;
  const wide = width > 540;
  const clouds = tallSky
    ? [driftingCloud(84, horizon - 172, 0.9, 0), driftingCloud(width - 30, horizon - 90, 0.6, 0.4)]
    : [
        driftingCloud(width * 0.27, horizon - 124, 0.62, 0),
        driftingCloud(width * 0.8, horizon - 118, 0.7, 0.4),
      ];
  return {
    sky: part(
      rect(-1, -1, width + 2, horizon + 30, linear(["#72C4FA", [0.8, "#E2F6FF"]])),
      tallSky && sun(width * 0.68, horizon - 172, 0.92),
    ),
    clouds: part(clouds),
    park: trees(width, horizon + 16),
    bunting: wide
      ? part(garland(-6, width / 2 - 50, -2, 16), garland(width / 2 + 50, width + 6, -2, 16))
      : part(garland(-8, width + 8, tallSky ? horizon - 156 : 4, tallSky ? 30 : 26)),
  };
}
