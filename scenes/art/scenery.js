// Small things that many scenes have. Each is drawn around the origin.
import { circle, line, linear, part, path, repeat, soft } from "../kit/shapes.js";

/** About 110 wide. */
export function cloud(top = "#FFFFFF", bottom = "#E8F1FF") {
  const data = "M-44 16a17 17 0 0 1 3-33 26 26 0 0 1 47-9 20 20 0 0 1 30 13 15 15 0 0 1 4 29Z";
  return path(data, linear([top, bottom]));
}

/** A plump five-pointed star. */
export function star(radius, fill) {
  const corners = repeat(10, (index) => {
    const reach = radius * (index % 2 === 0 ? 0.84 : 0.44);
    const angle = (index * Math.PI) / 5;
    return `${(Math.sin(angle) * reach).toFixed(2)} ${(-Math.cos(angle) * reach).toFixed(2)}`;
  });
  return soft(`M${corners.join("L")}Z`, fill, radius * 0.32);
}

/** A four-pointed glint. */
export function sparkle(radius, fill) {
  const [r, w] = [radius, radius * 0.14];
  return path(
    `M0 ${-r}Q${w} ${-w} ${r} 0Q${w} ${w} 0 ${r}Q${-w} ${w} ${-r} 0Q${-w} ${-w} 0 ${-r}Z`,
    fill,
  );
}

/** About 40 wide. */
export function heart(fill) {
  return path("M0 17C-30-2-17-26 0-10C17-26 30-2 0 17Z", fill);
}

/** About 24 wide. */
export function flower(petal, middle = "#FFC93C") {
  const petals = repeat(5, (index) => {
    const angle = (index * Math.PI * 2) / 5;
    return circle(Math.sin(angle) * 7, -Math.cos(angle) * 7, 5, petal);
  });
  return part(petals, circle(0, 0, 4.2, middle));
}

export function grassTuft(colour) {
  return line("M0 0Q-2-8-8-11M0 0Q0-10 1-15M0 0Q3-7 9-9", colour, 3);
}
