// The stained glass behind the jewels: rings of petals, each overlapping the next. A point is first
// folded into the 30° between two mirrors.
export const ROSETTE = `
uniform float3 root;
uniform float3 first;
uniform float3 second;
uniform float growth;
uniform float pointed;

half4 main(float2 point) {
  const float2 SIXTY = float2(-0.8660254, 0.5);
  const float2 THIRTY = float2(-0.5, 0.8660254);
  float2 p = abs(point);
  p -= max(dot(p, SIXTY), 0.0) * (2.0 * SIXTY);
  p -= max(dot(p, THIRTY), 0.0) * (2.0 * THIRTY);
  float radius = length(p) + 0.01;

  // Two sets of petals, one along each mirror. Whichever ends sooner lies on top.
  float across = p.y / radius * 2.0;
  float2 aside = float2(across, 1.0 - across);
  float2 curve = mix(aside * aside, aside, pointed);
  float2 along = fract(sqrt(radius + 30.0) * 0.2 - growth + float2(0.0, 0.5) + curve * 0.72);
  float top = max(along.x, along.y);

  float3 glass = mix(first, second, saturate((along.y - along.x) * 150.0 + 0.5));
  float3 colour = mix(root, glass, top * top * (0.95 + 0.4 * min(along.x, along.y)));
  float2 toEdge = abs(along - 0.5);
  float leading = saturate(max(toEdge.x, toEdge.y) * 130.0 - 63.2);
  return half4(mix(saturate(colour), float3(0.72, 0.76, 1.0), leading * 0.8), 1.0);
}`;
