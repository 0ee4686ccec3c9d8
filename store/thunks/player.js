import { MAX_SESSION_SEC, MIN_SESSION_SEC } from "../../data/limits.js";
import {
  CHECKPOINT_SEC,
  elapsedSec,
  pauseTimer,
  resumeTimer,
  sessionFrom,
  startTimer,
  withScene,
} from "../../rules/sessionTimer.js";
import { selectCheckpoint, selectSettings, selectTimer } from "../selectors.js";
import { showToast } from "../slices/app.js";
import { timerChanged, timerEnded } from "../slices/player.js";
import { checkpointSet, sessionSaved, settingsChanged } from "../slices/records.js";
import { changeHistory } from "./sessions.js";

/** A thunk that does nothing unless a session is running. */
const whileTiming = (act) => () => (dispatch, getState, services) => {
  const timer = selectTimer(getState());
  if (timer) act({ dispatch, state: getState(), services, timer, reading: services.clock.read() });
};

const keepTimer =
  (timer) =>
  (dispatch, _, { clock }) => {
    dispatch(timerChanged(timer));
    dispatch(checkpointSet(sessionFrom(timer, clock.read())));
  };

/** Swaps the checkpoint for the session and its unlocks, in one save. */
const settle = (session) => (dispatch) => {
  dispatch(checkpointSet(null));
  if (session.durationSec < MIN_SESSION_SEC) {
    dispatch(showToast("info", "tooShort"));
    return { session: null, unlockedIds: [] };
  }
  return { session, unlockedIds: dispatch(changeHistory(sessionSaved(session))) };
};

/** Starts a session on the scene, or carries the running one over to it. */
export const playScene =
  (sceneId) =>
  (dispatch, getState, { clock, newId }) => {
    const reading = clock.read();
    const utcOffsetMin = clock.offsetAt(reading.wall);
    const timer =
      selectTimer(getState()) ?? startTimer({ id: newId(), sceneId, utcOffsetMin }, reading);
    dispatch(keepTimer(withScene(timer, sceneId)));
    dispatch(settingsChanged({ lastSceneId: sceneId }));
  };

export const endSession = whileTiming(({ dispatch, timer, reading }) => {
  dispatch(timerEnded(dispatch(settle(sessionFrom(timer, reading)))));
});

/** Called every second. */
export const tickSession = whileTiming(({ dispatch, state, services, timer, reading }) => {
  const seconds = elapsedSec(timer, reading);
  const period = (at) => Math.floor(at / CHECKPOINT_SEC);
  if (seconds >= MAX_SESSION_SEC) {
    dispatch(endSession());
    if (selectSettings(state).soundOn) services.sound.chime();
  } else if (period(seconds) > period(selectCheckpoint(state).durationSec)) {
    dispatch(keepTimer(timer));
  }
});

export const pauseSession = whileTiming(({ dispatch, timer, reading }) => {
  dispatch(keepTimer(pauseTimer(timer, reading)));
});

export const resumeSession = whileTiming(({ dispatch, timer, reading }) => {
  const resumed = resumeTimer(timer, reading);
  dispatch(resumed ? timerChanged(resumed) : endSession());
});

/** Saves what an earlier run of the app had timed when it was killed. */
export const recoverSession = () => (dispatch, getState) => {
  const checkpoint = selectCheckpoint(getState());
  if (checkpoint && dispatch(settle(checkpoint)).session) {
    dispatch(showToast("success", "recovered", { seconds: checkpoint.durationSec }));
  }
};
