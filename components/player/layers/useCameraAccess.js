import { useEffect, useRef, useState } from "react";

import { useServices } from "../../ServicesContext.js";

/**
 * "unknown", "allowed", "denied" or "failed", and its setter. It asks once, and only looks each time
 * that play resumes: on Android the dialog itself pauses play, so asking again would never end.
 */
export default function useCameraAccess(playing) {
  const { camera } = useServices();
  const [access, setAccess] = useState("unknown");
  const firstAnswer = useRef(null);

  useEffect(() => {
    if (!playing) return undefined;
    let current = true;
    const look = () => camera.isAllowed();
    const answer =
      firstAnswer.current?.then(look, look) ?? look().then((allowed) => allowed || camera.ask());
    firstAnswer.current ??= answer;
    answer.then(
      (allowed) => current && setAccess(allowed ? "allowed" : "denied"),
      () => current && setAccess("failed"),
    );
    return () => {
      current = false;
    };
  }, [camera, playing]);

  return [access, setAccess];
}
