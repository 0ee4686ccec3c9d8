import { useState } from "react";
import { useSelector } from "react-redux";

import { MAX_SESSION_SEC } from "../../data/limits.js";
import { wholeMinutes } from "../../rules/goal.js";
import { draftSession, findOverlap, startTimeOf } from "../../rules/sessions.js";
import { checkDuration, checkStart, parseDuration } from "../../rules/validation.js";
import { selectSessions } from "../../store/selectors.js";
import { useServices } from "../ServicesContext.js";

const FIRST_OFFER_SEC = 180;

const asTyped = (total) => ({ minutes: String(wholeMinutes(total)), seconds: String(total % 60) });
const startOf = (session) => ({ day: session.localDate, time: startTimeOf(session) });

/** The editor's state. Without `original` it adds a session, which unless told otherwise just ended. */
export default function useSessionForm(original) {
  const { clock, newId } = useServices();
  const sessions = useSelector(selectSessions);
  const firstSec = original?.durationSec ?? FIRST_OFFER_SEC;
  const [typed, setTyped] = useState(asTyped(firstSec));
  const [start, setStart] = useState(original ? startOf(original) : null);
  const [tried, setTried] = useState(false);

  const durationSec = parseDuration(typed.minutes, typed.seconds);
  const durationProblem = checkDuration(durationSec, !original);
  const fields = { original, start, durationSec: durationProblem ? 0 : durationSec };
  const draftNow = () => draftSession(fields, clock.now(), clock.offsetAt);
  const draft = draftNow();
  const startProblem =
    draft.startedAt === original?.startedAt ? null : checkStart(draft.startedAt, clock.now());
  // Half-typed lengths are too short all the time; those complaints wait for Save.
  const worthSaying = tried || !(durationSec <= MAX_SESSION_SEC);

  return {
    typed,
    durationSec,
    start: start ?? startOf(draft),
    justNow: start === null,
    changed: original ? draft !== original : start !== null || durationSec !== firstSec,
    durationProblem: worthSaying ? durationProblem : null,
    startProblem,
    overlap: durationProblem ? undefined : findOverlap(draft, sessions),
    type: (changes) => setTyped({ ...typed, ...changes }),
    setDuration: (seconds) => setTyped(asTyped(seconds)),
    setStart,
    /** The session to save, or null while the form shows why not. */
    validate() {
      setTried(true);
      return durationProblem || startProblem ? null : { id: newId(), ...draftNow() };
    },
  };
}
