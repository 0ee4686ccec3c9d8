import { heart, sparkle, star } from "../../art/scenery.js";
import { drift } from "../../kit/motion.js";
import { enter, paintShader } from "../../kit/place.js";
import { circle, glow, shader, volume } from "../../kit/shapes.js";
import { posed } from "../../kit/world.js";
import { blendPalettes, paletteTable } from "../palettes.js";
import { FRIENDS } from "./friends.js";
import { createTravellers, drawTravellers, stepTravellers } from "./travellers.js";
import { WALLS } from "./walls.js";

// Four ribbons and their shadow. They stay cool, so that the warm friends stand out.
const PALETTES = paletteTable([
  ["#7A4BE8", "#2F86F5", "#1FC4CF", "#C65CE6", "#24127A"],
  ["#2B5BE0", "#17A8E0", "#35CF9E", "#6F7BFA", "#0C2370"],
  ["#0E93B5", "#2DBE86", "#8FD14F", "#2C8BEF", "#07405E"],
  ["#5A5FEF", "#38B4F2", "#F07AB8", "#9A5CF0", "#2A1678"],
  ["#9440DB", "#6C74F7", "#FA8A82", "#E055B4", "#45106B"],
]);
const PALETTE_SECONDS = 18;
const BEND = 15;
const FLOW = 17;
// The ring of this radius stays centred on the screen, wherever the far end goes.
const MOUTH_RADIUS = 400;

export function art() {
  return {
    walls: shader(WALLS),
    friends: FRIENDS.map((friend) => friend()),
    shadow: circle(0, 14, 88, glow("#160B52", 0.35), { opacity: 0.36 }),
    trinkets: [
      star(18, volume("#FFF6B8", "#FFC53D")),
      sparkle(16, "#FFFFFF"),
      heart(volume("#FFD3E0", "#FF7FA8")),
    ],
  };
}

export function step(world, dt) {
  "worklet";
  const { width, height, time, uniforms } = world;
  // A turning spiral reads as a zoom too, so calm walls neither flow nor turn.
  const advance = world.calm ? 0 : dt;
  world.travelled += advance;
  world.farX = width / 2 + drift(world.travelled * 0.21, 1) * width * 0.11 + world.tiltX * 70;
  world.farY = height / 2 + drift(world.travelled * 0.17, 2) * height * 0.11 + world.tiltY * 70;
  world.bendX = uniforms[BEND] = (width / 2 - world.farX) / MOUTH_RADIUS;
  world.bendY = uniforms[BEND + 1] = (height / 2 - world.farY) / MOUTH_RADIUS;
  uniforms[FLOW] = (world.travelled * 0.07) % 1;
  blendPalettes(uniforms, PALETTES, time / PALETTE_SECONDS);
  stepTravellers(world.travellers, world, dt, advance);
}

export function create(size, seed) {
  "worklet";
  const uniforms = new Array(FLOW + 1).fill(0);
  return posed({ travelled: 0, uniforms, travellers: createTravellers(seed) }, size, step);
}

export function draw(canvas, world, art) {
  "worklet";
  enter(canvas, world.farX, world.farY);
  paintShader(canvas, art.walls, world.uniforms);
  canvas.restore();
  drawTravellers(canvas, world.travellers, art);
}
