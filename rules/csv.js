import Papa from "papaparse";

import { wallClock } from "./days.js";

const HEADER = ["date", "start_time", "end_time", "duration_seconds", "scenes", "source"];

/** Times are what the clock showed where each session happened. */
export function sessionsToCsv(sessions) {
  const data = sessions.map((session) => [
    session.localDate,
    wallClock(session.startedAt, session.utcOffsetMin),
    wallClock(session.endedAt, session.utcOffsetMin),
    session.durationSec,
    session.sceneIds,
    session.source,
  ]);
  return Papa.unparse({ fields: HEADER, data }, { escapeFormulae: true });
}
