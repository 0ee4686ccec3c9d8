// The night sky with three curtains of light, one to each place of a vector. A curtain is bright
// at its hem and fades upwards in rays. The hem is a wave that is itself pushed sideways by a wave,
// which bunches it into folds. The origin is the middle of the horizon, and the sky is 1 high.
// On water the hem has less `crispness` and the light less `brightness`.
export const aurora = (crispness, brightness) => `
uniform float3 low;
uniform float3 middle;
uniform float3 high;
uniform float3 crown;
uniform float3 sweep;
uniform float3 ripple;
uniform float3 shimmer;
uniform float3 strength;

half4 main(float2 p) {
  float up = -p.y;
  float x = p.x * (1.0 + up * 0.22);
  float3 fold = sin(x * float3(15.0, 12.0, 17.0) + up * 3.5 + ripple);
  float3 along = x + fold * 0.062;
  float3 swing = sin(along * float3(5.2, 4.3, 6.0) + sweep);
  float3 above = up - float3(0.33, 0.54, 0.77) - swing * float3(0.085, 0.11, 0.06) - fold * 0.016;

  float3 fine = abs(fract((x + fold * 0.03) * float3(19.0, 15.0, 23.0) + shimmer) - 0.5);
  float3 broad = abs(fract(along * float3(7.3, 5.7, 8.9) - shimmer) - 0.5);
  float3 rays = fine + broad;
  float3 tail = saturate(1.0 - above / (0.24 + 0.24 * rays));
  float3 hem = saturate(above * ${crispness.toFixed(1)} + 1.0);
  float3 lit = hem * hem * tail * (strength + 0.2 * fold);
  float3 core = lit * tail * tail * (0.75 + 0.4 * rays);
  float3 haze = saturate(1.0 - abs(above) * 4.0);
  float3 light = core + haze * haze * 0.14;

  float3 sky = mix(float3(0.09, 0.3, 0.55), float3(0.04, 0.05, 0.22), saturate(up * 1.5));
  sky += low * light.x + middle * light.y + high * light.z + crown * dot(lit, 1.0 - tail);
  return half4(saturate(sky) * float3(${brightness}, ${brightness}, 0.5 + 0.5 * ${brightness}), 1.0);
}`;
