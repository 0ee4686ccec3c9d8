import { contactShadow } from "../../../art/face.js";
import { star } from "../../../art/scenery.js";
import { mix } from "../../../kit/motion.js";
import {
  brush,
  circle,
  glow,
  group,
  line,
  linear,
  mirrored,
  part,
  path,
  rect,
  repeat,
} from "../../../kit/shapes.js";
import { POST_RADIUS, STAR_SPACING, STARS_IN_ROW, starX } from "../layout.js";
import { createNet, NET_COLUMNS, NET_ROWS } from "../net.js";

const CORD = "#FFFFFFA6";
const CORD_WIDTH = 1.7;

/** The cords that cut something into `count` strips. `trace` draws one, a share of the way across. */
function cords(count, trace) {
  return repeat(count - 1, (i) => trace((i + 1) / count)).join("");
}

/** The sides and roof of the net, which never move. */
export function goalSides(layout) {
  const { centre, goalHalf, crossbar, goalLine } = layout;
  const { right, top, bottom } = createNet(layout);
  const back = right - centre;
  const side =
    cords(
      NET_ROWS,
      (t) => `M${back} ${mix(top, bottom, t)}L${goalHalf} ${mix(crossbar, goalLine, t)}`,
    ) +
    cords(
      2,
      (t) =>
        `M${mix(back, goalHalf, t) - 2} ${mix(top, crossbar, t)}V${mix(bottom, goalLine, t) - 2}`,
    );
  const roof = cords(
    NET_COLUMNS,
    (t) => `M${mix(-back, back, t)} ${top}L${mix(-goalHalf, goalHalf, t)} ${crossbar}`,
  );
  return group(
    { x: centre },
    rect(-goalHalf, bottom, goalHalf * 2, goalLine - bottom, linear(["#1D6A7E4D", "#1D6A7E1A"])),
    path(
      `M${-goalHalf} ${goalLine}V${crossbar}H${goalHalf}V${goalLine}L${back} ${bottom}H${-back}Z`,
      "#5B8FE3",
    ),
    rect(-back, top, back * 2, bottom - top, linear(["#629DEE", "#78B4F7"])),
    line(roof, CORD, CORD_WIDTH),
    mirrored(
      line(side, CORD, CORD_WIDTH),
      line(
        `M0 ${top}H${back}L${goalHalf} ${crossbar + 2}M${back} ${top}V${bottom}M0 ${bottom}H${back}L${goalHalf} ${goalLine - 2}`,
        "#D5E4FB",
        3,
      ),
    ),
  );
}

// A darker board would make the row of stars a regular high-contrast pattern.
function starBoard(layout) {
  const width = STARS_IN_ROW * STAR_SPACING + 14;
  const socket = (slot) => group({ x: starX(layout, slot), y: layout.starsY }, star(12, "#7455CF"));
  return [
    rect(layout.centre - width / 2, layout.starsY - 21, width, 41, linear(["#9677EE", "#A587F5"]), {
      radius: 20,
      stroke: "#FFFFFF",
      strokeWidth: 4,
    }),
    repeat(STARS_IN_ROW, socket),
  ];
}

/** In three pieces, which leave out the empty goal mouth. */
function goalFrame(layout) {
  const { centre, goalHalf, crossbar, goalLine } = layout;
  const [left, right] = [centre - goalHalf, centre + goalHalf];
  const frame = `M${left} ${goalLine - 2}V${crossbar + 12}q0-12 12-12H${right - 12}q12 0 12 12V${goalLine - 2}`;
  const whole = [
    [left, right].map((x) => contactShadow(x + 2, goalLine + 4, 22)),
    line(frame, "#C9D8F4", POST_RADIUS * 2 + 1),
    group({ x: -1.3, y: -1.5 }, line(frame, "#FFFFFF", POST_RADIUS * 2 - 3)),
    starBoard(layout),
  ];
  const postTop = crossbar + 20;
  const post = (x) => rect(x - 24, postTop, 52, goalLine + 16 - postTop);
  const top = rect(left - 12, 0, goalHalf * 2 + 24, postTop + 2);
  return [post(left), post(right), top].map((clip) => group({ clip }, whole));
}

export function goal(layout) {
  const { left, right, top, bottom } = createNet(layout);
  const down = cords(NET_COLUMNS, (t) => `M${mix(left, right, t)} ${top}V${bottom}`);
  const across = cords(NET_ROWS, (t) => `M${left} ${mix(top, bottom, t)}H${right}`);
  return {
    goalFrame: goalFrame(layout),
    stillNet: part(line(down, CORD, CORD_WIDTH), line(across, CORD, CORD_WIDTH)),
    cord: brush(CORD, { strokeWidth: CORD_WIDTH }),
    netPocket: part(circle(0, 0, 66, glow("#FFFFFF", 0.45), { opacity: 0.35 })),
  };
}
