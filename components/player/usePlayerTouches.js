import { createContext, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { nextHold } from "../../rules/hold.js";
import { liftContact, moveContact, pressContact } from "../../scenes/stage/contacts.js";

/** Gives HoldButton the player's `surface` (a ref), its `screen` size and `register`. */
export const HoldContext = createContext(null);

/**
 * Follows every finger on the player, for the scene and for the hold buttons alike: a hold can be
 * judged only by something that sees all the contacts. `register(name, area, onHeld)` adds a button.
 */
export default function usePlayerTouches(senses) {
  const hold = useSharedValue(null);
  const targets = useSharedValue([]);

  return useMemo(() => {
    const buttons = new Map();
    const publish = () => targets.set([...buttons].map(([name, { area }]) => ({ name, ...area })));
    const tell = (name, held) => buttons.get(name)?.onHeld(held);

    function register(name, area, onHeld) {
      buttons.set(name, { area, onHeld });
      publish();
      return () => {
        buttons.delete(name);
        publish();
      };
    }

    const judge = (touches, landed) => {
      "worklet";
      const before = hold.get();
      const after = nextHold(before, touches, landed, targets.get());
      if (after === before) return;
      hold.set(after);
      if (before !== null) scheduleOnRN(tell, before.target.name, false);
      if (after !== null) scheduleOnRN(tell, after.target.name, true);
    };

    const lift = ({ changedTouches, allTouches }) => {
      "worklet";
      changedTouches.forEach(({ id }) => liftContact(senses.get().contacts, id));
      judge(
        allTouches.filter(({ id }) => !changedTouches.some((gone) => gone.id === id)),
        [],
      );
    };

    const gesture = Gesture.Manual()
      .onTouchesDown(({ changedTouches, allTouches }) => {
        changedTouches.forEach(({ id, x, y }) => pressContact(senses.get().contacts, id, x, y));
        judge(allTouches, changedTouches);
      })
      .onTouchesMove(({ changedTouches, allTouches }) => {
        changedTouches.forEach(({ id, x, y }) => moveContact(senses.get().contacts, id, x, y));
        judge(allTouches, []);
      })
      .onTouchesUp((event, manager) => {
        lift(event);
        // A manual gesture stays open until it is told otherwise.
        if (event.numberOfTouches === 0) manager.fail();
      })
      .onTouchesCancelled(lift);

    return { gesture, register };
  }, [senses, hold, targets]);
}
