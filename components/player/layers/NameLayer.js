import { createSelector } from "@reduxjs/toolkit";
import { useMemo, useState } from "react";
import { StyleSheet, Text } from "react-native";

import { INK } from "../../../scenes/art/face.js";
import { arrangeName } from "../../../scenes/personal/name/layout.js";
import { splitName } from "../../../scenes/personal/name/splitName.js";
import { selectBabyName } from "../../../store/selectors.js";
import { type } from "../../../theme/index.js";
import Pinned, { PinBoard } from "./Pinned.js";
import { unitsOf } from "./units.js";

// Text is laid out in a box far larger than it needs, so that no font can make it wrap or clip.
const ELBOW_ROOM = 4;
// In ems. Small letters sit below the middle of their line.
const RAISED = 0.08;

export const selectNameInputs = createSelector([selectBabyName], (name) => ({
  name: splitName(name),
}));

function Lettering({ text, fontSize, room }) {
  const [width, setWidth] = useState(0);
  const transform = [
    { scale: width > room ? room / width : 1 },
    { translateY: -fontSize * RAISED },
  ];
  return (
    <Text
      allowFontScaling={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - fontSize / 2)}
      // Accents and swashes reach past a line's own box, and a phone cuts them off there.
      style={[styles.lettering, { fontSize, padding: fontSize / 4, transform }]}
    >
      {text}
    </Text>
  );
}

/** The name in the system's own text, which has every script, riding on the scene's balls. */
export default function NameLayer({ screen, world, inputs: { name } }) {
  const { size, unit } = useMemo(() => unitsOf(screen), [screen]);
  const pieces = useMemo(() => arrangeName(name, size), [name, size]);
  return (
    <PinBoard testID="name">
      {pieces.map((piece, index) => (
        <Pinned
          key={index}
          sceneId="name"
          width={piece.width * unit * ELBOW_ROOM}
          height={piece.type * unit * ELBOW_ROOM}
          {...{ world, screen, index }}
        >
          <Lettering text={piece.text} fontSize={piece.type * unit} room={piece.room * unit} />
        </Pinned>
      ))}
    </PinBoard>
  );
}

const styles = StyleSheet.create({
  lettering: {
    color: INK,
    fontFamily: type.title.fontFamily,
    includeFontPadding: false,
    userSelect: "none",
  },
});
