"worklet";
// What a scene's `draw` puts recorded art on the canvas with.

export const SPRITE = 0;
export const GROUP = 1;
export const JOINT = 2;
export const CLOSE = 3;

const AT_REST = { time: 0 };
const EVEN_ODD = 1;

/** Saves the canvas and moves its origin. Balance it with `canvas.restore()`. */
export function enter(canvas, x, y, scaleX = 1, scaleY = 1, rotation = 0) {
  canvas.save();
  canvas.translate(x, y);
  if (rotation !== 0) canvas.rotate(rotation);
  if (scaleX !== 1 || scaleY !== 1) canvas.scale(scaleX, scaleY);
}

export function clipTo(canvas, outline) {
  canvas.clipPath(outline);
}

function enterJoint(canvas, joint, channels) {
  let x = 0;
  let y = 0;
  let rotation = 0;
  let scaleX = 1;
  let scaleY = 1;
  for (let i = 0; i < joint.moves.length; i++) {
    const move = joint.moves[i];
    let amount = move.channel === "sway" ? 1 : channels[move.channel] || 0;
    if (move.rate !== 0) amount *= Math.sin((channels.time * move.rate + move.phase) * Math.PI * 2);
    x += move.x * amount;
    y += move.y * amount;
    rotation += move.rotate * amount;
    scaleX += move.scaleX * amount;
    scaleY += move.scaleY * amount;
  }
  canvas.save();
  if (rotation !== 0) canvas.rotate(rotation, joint.x + x, joint.y + y);
  x += joint.x * (1 - scaleX);
  y += joint.y * (1 - scaleY);
  if (x !== 0 || y !== 0) canvas.translate(x, y);
  if (scaleX !== 1 || scaleY !== 1) canvas.scale(scaleX, scaleY);
}

function isHidden(joint, channels) {
  return (
    (joint.show !== null && !(channels[joint.show] > 0.5)) ||
    (joint.hide !== null && channels[joint.hide] > 0.5)
  );
}

function runSteps(canvas, steps, channels) {
  for (let i = 0; i < steps.length; i++) {
    const step = steps[i];
    if (step.op === SPRITE) {
      canvas.drawSprite(step, 1);
    } else if (step.op === CLOSE) {
      canvas.restore();
    } else if (step.op === GROUP) {
      enter(canvas, step.x, step.y, step.scaleX, step.scaleY, step.rotate);
      if (step.clip !== null) clipTo(canvas, step.clip);
    } else if (isHidden(step, channels)) {
      i = step.closesAt;
    } else {
      enterJoint(canvas, step, channels);
    }
  }
}

/**
 * Draws a part at the origin, its joints driven by `channels`, which holds at least `time`. Fading
 * a part without joints costs nothing; one with joints fades through a layer.
 */
export function drawPart(canvas, part, channels, alpha = 1) {
  if (alpha <= 0.01) return;
  if (part.steps.length === 1) {
    canvas.drawSprite(part.steps[0], alpha);
  } else if (alpha >= 0.99) {
    runSteps(canvas, part.steps, channels);
  } else {
    canvas.saveFaded(alpha, part.bounds);
    runSteps(canvas, part.steps, channels);
    canvas.restore();
  }
}

export function stretch(canvas, part, x, y, scaleX, scaleY, rotation = 0, alpha = 1) {
  enter(canvas, x, y, scaleX, scaleY, rotation);
  drawPart(canvas, part, AT_REST, alpha);
  canvas.restore();
}

export function place(canvas, part, x = 0, y = 0, scale = 1, rotation = 0, alpha = 1) {
  stretch(canvas, part, x, y, scale, scale, rotation, alpha);
}

export function placeAll(canvas, parts, x = 0) {
  for (let i = 0; i < parts.length; i++) place(canvas, parts[i], x);
}

/** Places jointed scenery. The world serves as `channels` for anything that only sways. */
export function animate(canvas, part, channels, x = 0, y = 0, scale = 1, rotation = 0) {
  enter(canvas, x, y, scale, scale, rotation);
  drawPart(canvas, part, channels, 1);
  canvas.restore();
}

/** Draws a character where and how its actor (see actor.js) stands. */
export function perform(canvas, part, actor) {
  const scaleX = actor.scale * actor.facing * (1 + actor.squash);
  const scaleY = actor.scale * (1 - actor.squash);
  enter(canvas, actor.x, actor.y - actor.lift, scaleX, scaleY, actor.rotation);
  drawPart(canvas, part, actor, actor.alpha);
  canvas.restore();
}

/** Only for an empty pen: CanvasKit answers this call with a copy of the pen, and never frees it. */
export function readyPen(pen) {
  return pen.setFillType(EVEN_ODD);
}

/** Paints what was traced on a pen this frame, and clears the pen. */
export function paintPen(canvas, pen, brush) {
  const traced = pen.detach();
  canvas.drawPath(traced, brush);
  traced.dispose();
  readyPen(pen);
}

/** Fills `outline`, or else the current clip, with a shader. `uniforms` is a flat array of numbers. */
export function paintShader(canvas, program, uniforms, outline = null) {
  const shader = program.effect.makeShader(uniforms);
  program.paint.setShader(shader);
  if (outline === null) canvas.drawPaint(program.paint);
  else canvas.drawPath(outline, program.paint);
  shader.dispose();
}
