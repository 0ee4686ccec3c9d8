// Four padded ribbons that wind away to a light. The origin is the far end, and the tunnel's rings
// slide away from it by `bend` for each unit of their radius, so that the tunnel seems to curve.
export const WALLS = `
uniform float3 first;
uniform float3 second;
uniform float3 third;
uniform float3 fourth;
uniform float3 shade;
uniform float2 bend;
uniform float flow;

half4 main(float2 point) {
  float lean = dot(point, bend);
  float squeeze = 1.0 - dot(bend, bend);
  float radius = (sqrt(lean * lean + squeeze * dot(point, point)) - lean) / squeeze + 0.01;
  float2 p = point - bend * radius;
  float turn = atan(p.y, p.x) * 0.15915494;
  float depth = log(radius) * 0.62 - flow;

  float winding = fract(depth + turn) * 4.0;
  float across = fract(winding);
  float3 colour = winding < 2.0 ? (winding < 1.0 ? first : second) : (winding < 3.0 ? third : fourth);

  float2 stud = float2((fract(turn * 30.0 - depth * 2.0) - 0.5) * 0.52, across - 0.42);
  colour += 0.2 * saturate((0.075 - length(stud)) * radius * 0.35);

  // Each ribbon is lit on the side that faces the light, and tucks under the one in front of it.
  float crest = saturate(1.0 - abs(across - 0.17) * 4.5);
  float tuck = across * across;
  float shadow = max(tuck * tuck * 0.8, 1.0 - across * min(radius * 0.25, 30.0));
  colour = mix(colour + crest * crest * (0.45 - 0.3 * crest), shade, shadow * 0.85);

  float haze = 1.0 / (1.0 + radius * radius * 0.00032);
  return half4(mix(colour, float3(1.0, 0.88, 0.6) + haze * float3(0.0, 0.14, 0.4), saturate(haze * 1.3 - 0.06)), 1.0);
}`;
