import { useMemo } from "react";

import { PORTRAIT_BOX, sealPortrait } from "./decorations.js";
import Drawing from "./Drawing.js";

export default function MascotPortrait({ mood, width }) {
  const art = useMemo(() => sealPortrait(mood), [mood]);
  return <Drawing art={art} box={PORTRAIT_BOX} width={width} />;
}
