// Each ball is a printed skin that turns with it, and light that stays put.
import {
  circle,
  ellipse,
  glow,
  line,
  outline,
  part,
  radial,
  rgbOf,
  shader,
} from "../../../kit/shapes.js";
import { DRAWN_RADIUS } from "../balls.js";

const ink = (colour) => `half3(${rgbOf(colour)})`;

/**
 * `print` is SkSL that gives the colour at `p`, a point on the unturned unit sphere. It lays one
 * colour over another with `cover`, where a distance over the sphere is negative.
 */
const skinOf = (print) =>
  shader(`
    // SkSL reads a pose by columns, which gives its inverse.
    uniform float3x3 unturn;
    uniform float pixelsPerUnit;
    const float TAU = 6.2831853;

    half3 cover(half3 under, half3 over, float outside, float blur) {
      return mix(under, over, saturate(0.5 - outside / blur));
    }

    half3 colourAt(float3 p, float blur) {${print}}

    half4 main(float2 at) {
      float2 seen = at / ${DRAWN_RADIUS};
      float nearness = sqrt(max(1 - dot(seen, seen), 0.01));
      float blur = inversesqrt(nearness) / (pixelsPerUnit * ${DRAWN_RADIUS});
      return half4(colourAt(unturn * float3(seen, nearness), blur), 1);
    }`);

// Pentagons sit on the twelve corners of an icosahedron, and seams run along its edges.
const FOOTBALL = `
  const float3 CORNER = float3(0, 0.525731, 0.850651);
  const float3 OPPOSITE = CORNER * float3(1, -1, 1);
  p = abs(p);
  float3 folded = dot(p.yzx, CORNER) > dot(p, CORNER) ? p.yzx : p;
  if (dot(p.zxy, CORNER) > dot(folded, CORNER)) folded = p.zxy;
  float3 next = dot(folded, CORNER.yzx) > dot(folded, CORNER.zxy) ? CORNER.yzx : CORNER.zxy;
  if (dot(folded, OPPOSITE) > dot(folded, next)) next = OPPOSITE;
  float3 side = normalize(cross(CORNER, next));
  float3 onSeam = abs(folded * float3x3(cross(side, CORNER), side, CORNER));
  half3 leather = cover(half3(1), ${ink("#A9B5D3")}, onSeam.y - 0.016, blur);
  return cover(leather, ${ink("#24335F")}, dot(onSeam, float3(0.776, 0.564, -0.284)), blur);`;

const BEACH_BALL = `
  float fromAxis = length(p.xy);
  float thirds = fract(atan(p.x, -p.y) / TAU - 0.373) * 3;
  half3 stripe = thirds < 1 ? ${ink("#FF4F5E")} : thirds < 2 ? ${ink("#2F86F2")} : ${ink("#FFC72E")};
  float pastSide = (abs(fract(thirds) - 0.5) - 0.3) * TAU / 3 * fromAxis;
  return cover(${ink("#FFFBF2")}, stripe, max(pastSide, 0.238 - fromAxis), blur);`;

// A blunt star faces along each axis, with spots between them.
const TOY = `
  float3 size = abs(p);
  float2 face = size.z > max(size.x, size.y) ? p.xy : size.y > size.x ? p.zx : p.yz;
  float fromTip = abs(fract(atan(face.x, -face.y) * 5 / TAU + 0.5) - 0.5) * TAU / 5;
  float2 arm = length(face) * float2(cos(fromTip), sin(fromTip));
  float pastStar = max(dot(arm, float2(0.79, 0.613)) - 0.393, dot(arm, float2(0.406, 0.914)) - 0.239);
  half3 starred = cover(${ink("#A45CF0")}, ${ink("#FFE373")}, pastStar, blur);
  return cover(starred, ${ink("#FFD3F0")}, distance(size, float3(0.57735)) - 0.158, blur);`;

function ball(print, shade) {
  const shading = radial(
    [[0.45, `${shade}00`], [0.88, `${shade}52`], `${shade}42`],
    [0.38, 0.3],
    0.74,
  );
  const light = part(
    circle(0, 0, DRAWN_RADIUS - 0.1, shading),
    ellipse(-19, -26, 26, 20, glow("#FFFFFF", 0.1), { rotate: -35, opacity: 0.55 }),
    line("M-41-19A45 45 0 0 1-21-40", "#FFFFFFCC", 5),
  );
  return { skin: skinOf(print), rim: outline(circle(0, 0, DRAWN_RADIUS - 0.3)), light };
}

export function balls() {
  return [ball(FOOTBALL, "#3B559E"), ball(BEACH_BALL, "#6B4580"), ball(TOY, "#35127A")];
}
