"worklet";

/** The top of the hill that the ladybird walks over. */
export function groundAt({ width, height }, x) {
  const across = (x - width / 2) / (width / 2);
  const summit = height > width ? height * 0.5 + 140 : height - 78;
  return summit + across * across * (12 + width * 0.018);
}
