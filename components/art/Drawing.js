import { memo, useId } from "react";
import { View } from "react-native";
import {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from "react-native-svg";

const percent = (fraction) => `${fraction * 100}%`;

function gradientOf({ gradient, stops, from, to, centre, radius }, id) {
  const children = stops.map((stop, index) => {
    const [offset, colour] = Array.isArray(stop) ? stop : [index / (stops.length - 1), stop];
    const opacity = parseInt(colour.slice(7) || "ff", 16) / 255;
    return (
      <Stop key={index} offset={offset} stopColor={colour.slice(0, 7)} stopOpacity={opacity} />
    );
  });
  if (gradient === "linear") {
    const [x1, y1, x2, y2] = [...from, ...to].map(percent);
    return <LinearGradient key={id} {...{ id, x1, y1, x2, y2, children }} />;
  }
  const [cx, cy, r] = [...centre, radius].map(percent);
  return <RadialGradient key={id} {...{ id, cx, cy, r, children }} />;
}

function geometryOf({ kind, data, box, radius, rotate }, key, props) {
  if (kind === "path") return <Path key={key} d={data} {...props} />;
  const [cx, cy] = [box.x + box.width / 2, box.y + box.height / 2];
  const turned = { ...props, ...(rotate && { transform: `rotate(${rotate} ${cx} ${cy})` }) };
  if (kind === "rect") return <Rect key={key} {...box} rx={radius} {...turned} />;
  return <Ellipse key={key} cx={cx} cy={cy} rx={box.width / 2} ry={box.height / 2} {...turned} />;
}

function translate(art, prefix) {
  const definitions = new Map();

  function refer(source, define) {
    if (!definitions.has(source))
      definitions.set(source, define(source, `${prefix}${definitions.size}`));
    return `url(#${definitions.get(source).key})`;
  }

  const clipOf = (shape, id) => (
    <ClipPath key={id} id={id}>
      {geometryOf(shape)}
    </ClipPath>
  );
  const paintOf = (fill) => (fill?.gradient ? refer(fill, gradientOf) : (fill ?? "none"));

  function element(node, key, inherited) {
    if (node.show) return null;
    const opacity = inherited * (node.opacity ?? 1);
    if (!node.children) {
      const stroke = node.stroke && {
        stroke: paintOf(node.stroke),
        strokeOpacity: opacity,
        strokeWidth: node.strokeWidth,
        strokeDasharray: node.dash,
        strokeLinecap: "round",
        strokeLinejoin: "round",
      };
      return geometryOf(node, key, { fill: paintOf(node.fill), fillOpacity: opacity, ...stroke });
    }
    const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1, clip } = node;
    const children = node.children.map((child, index) => element(child, index, opacity));
    const inside = clip ? (
      <G key={key} clipPath={refer(clip, clipOf)}>
        {children}
      </G>
    ) : (
      children
    );
    if (!x && !y && !rotate && scale * scaleX === 1 && scale * scaleY === 1) return inside;
    const transform = `translate(${x} ${y}) rotate(${rotate}) scale(${scale * scaleX} ${scale * scaleY})`;
    return (
      <G key={key} transform={transform}>
        {inside}
      </G>
    );
  }

  return { picture: element(art, 0, 1), definitions: [...definitions.values()] };
}

/** Shows art made with scenes/kit/shapes.js as SVG, at rest. `box` is [x, y, width, height]. */
function Drawing({ art, box, width }) {
  const { picture, definitions } = translate(art, useId().replace(/\W/g, ""));
  const size = { width, height: (width * box[3]) / box[2] };
  return (
    <View aria-hidden style={size}>
      <Svg {...size} viewBox={box.join(" ")}>
        <Defs>{definitions}</Defs>
        {picture}
      </Svg>
    </View>
  );
}

export default memo(Drawing);
