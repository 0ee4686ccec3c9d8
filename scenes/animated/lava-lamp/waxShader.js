// Six metaballs, three to a vector, in a lit liquid. Each adds a bell-shaped weight that is 1 on
// its own outline, and there is wax wherever the weights pass 1 together. The same weights blend
// the balls' normals, so that light runs smoothly over a neck between two of them.
export const WAX = `
uniform float3 liquidTop;
uniform float3 liquidBottom;
uniform float3 waxEdge;
uniform float3 waxCore;
uniform float3 xA; uniform float3 xB;
uniform float3 yA; uniform float3 yB;
uniform float3 perWidthA; uniform float3 perWidthB;
uniform float3 perHeightA; uniform float3 perHeightB;
uniform float3 firmnessA; uniform float3 firmnessB;
uniform float bottom;

half4 main(float2 p) {
  float3 acrossA = (p.x - xA) * perWidthA;
  float3 acrossB = (p.x - xB) * perWidthB;
  float3 downA = (p.y - yA) * perHeightA;
  float3 downB = (p.y - yB) * perHeightB;
  float3 weightA = max(1.0 + (1.0 - acrossA * acrossA - downA * downA) * firmnessA, 0.0);
  float3 weightB = max(1.0 + (1.0 - acrossB * acrossB - downB * downB) * firmnessB, 0.0);
  weightA *= weightA; weightA *= weightA;
  weightB *= weightB; weightB *= weightB;
  float field = dot(weightA + weightB, float3(1.0)) + 0.0001;

  float heat = p.y / bottom;
  float3 colour = mix(mix(liquidTop, liquidBottom, heat * heat), waxEdge, min(field, 1.0) * 0.34);
  if (field > 0.95) {
    float2 normal = float2(
      dot(weightA, acrossA) + dot(weightB, acrossB),
      dot(weightA, downA) + dot(weightB, downB)) / field;
    float2 offCore = normal - float2(-0.08, 0.26);
    float2 offShine = normal - float2(-0.42, -0.58);
    float thin = min(dot(offCore, offCore) * 0.8, 0.1 + 1.3 * inversesqrt(field));
    float3 wax = mix(waxCore, waxEdge, saturate(thin + 0.2 - heat * 0.2));
    float shine = saturate(1.0 - dot(offShine, offShine) * 26.0) * saturate((0.92 - heat) * 12.0);
    wax = mix(wax, float3(1.0), 0.8 * shine);
    colour = mix(colour, wax, saturate((field - 0.95) * 12.0));
  }
  return half4(colour, 1.0);
}`;
