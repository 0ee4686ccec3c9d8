import { findMilestone } from "../../data/milestones.js";
import { newlyReached } from "../../rules/milestones.js";
import { selectProgress, selectUnlocks } from "../selectors.js";
import { showToast } from "../slices/app.js";
import { milestonesUnlocked, sessionRemoved, sessionSaved } from "../slices/records.js";

/** Applies a change to the history, unlocks what it earns, and returns those milestones' ids. */
export const changeHistory =
  (action) =>
  (dispatch, getState, { clock }) => {
    dispatch(action);
    const ids = newlyReached(selectProgress(getState()), selectUnlocks(getState()));
    if (ids.length > 0) dispatch(milestonesUnlocked({ ids, at: clock.now() }));
    return ids;
  };

export const saveEditedSession = (session) => (dispatch) => {
  const ids = dispatch(changeHistory(sessionSaved(session)));
  const values = { count: ids.length, title: findMilestone(ids[0])?.title };
  dispatch(showToast("success", "sessionSaved", values));
};

export const deleteSession = (id) => (dispatch) => {
  dispatch(changeHistory(sessionRemoved(id)));
  dispatch(showToast("success", "sessionDeleted"));
};
