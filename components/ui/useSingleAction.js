import { useRef, useState } from "react";

/** Wraps an action so that, while it is still under way, a second tap does not start it again. */
export default function useSingleAction(action) {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run() {
    if (underWay.current) return;
    const result = action();
    if (!result?.then) return;
    underWay.current = true;
    setBusy(true);
    await result.finally(() => {
      underWay.current = false;
      setBusy(false);
    });
  }

  return [run, busy];
}
