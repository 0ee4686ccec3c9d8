import { createSelector } from "@reduxjs/toolkit";

import { MILESTONES } from "../data/milestones.js";
import { DEFAULT_SCENE_ID, findScene } from "../data/scenes.js";
import { wholeMinutes } from "../rules/goal.js";
import { measureProgress } from "../rules/milestones.js";
import { timeline } from "../rules/sessions.js";
import { isPaused } from "../rules/sessionTimer.js";
import { currentStreak } from "../rules/streak.js";
import { summariseDays, summaryOf } from "../rules/summaries.js";
import { dailySeries, trends } from "../rules/trends.js";

export const selectStatus = (state) => state.app.status;
export const selectToday = (state) => state.app.today;
export const selectPartOfDay = (state) => state.app.partOfDay;
export const selectToast = (state) => state.app.toast;
export const selectRemindersDenied = (state) => state.app.reminderPermission === "denied";

export const selectOnboardingDraft = (state) => state.onboarding;

export const selectTimer = (state) => state.player.timer;
export const selectIsTiming = (state) => selectTimer(state) !== null;
export const selectIsPaused = (state) => selectIsTiming(state) && isPaused(selectTimer(state));
export const selectOutcome = (state) => state.player.outcome;

export const selectProfile = (state) => state.records.profile;
export const selectBabyName = (state) => state.records.profile?.name ?? "";
export const selectSettings = (state) => state.records.settings;
export const selectOnboarded = (state) => state.records.settings.onboardingDone;
export const selectReminders = (state) => state.records.reminders;
export const selectSessions = (state) => state.records.sessions;
export const selectHasSessions = (state) => selectSessions(state).length > 0;
export const selectCheckpoint = (state) => state.records.checkpoint;
export const selectUnlocks = (state) => state.records.unlocks;
export const selectUnseenCount = (state) => selectUnlocks(state).filter(({ seen }) => !seen).length;

const selectGoalChanges = (state) => state.records.goalChanges;
const argument = (_, value) => value;

const selectDays = createSelector([selectSessions, selectGoalChanges], summariseDays);

export const selectDay = createSelector([argument, selectDays, selectGoalChanges], summaryOf);
export const selectTodaySummary = (state) => selectDay(state, selectToday(state));
/** The day that the running session will count towards. */
export const selectSessionDay = (state) =>
  selectDay(state, selectCheckpoint(state)?.localDate ?? selectToday(state));
export const selectStreak = createSelector([selectDays, selectToday], currentStreak);
export const selectProgress = createSelector([selectSessions, selectDays], measureProgress);
export const selectTimeline = createSelector([selectSessions, selectDays], timeline);
export const selectTrends = createSelector([selectDays, selectToday, argument], trends);
export const selectSeries = createSelector(
  [selectDays, selectGoalChanges, selectToday, argument],
  dailySeries,
);

/** What a locked milestone would be built on: the streak and the day in hand, not past records. */
export const selectStanding = createSelector(
  [selectProgress, selectStreak, selectTodaySummary],
  (progress, streak, today) => ({ ...progress, streak, dayMinutes: wholeMinutes(today.totalSec) }),
);

/** Every milestone, with its `unlock` if it has one. */
export const selectMilestones = createSelector([selectUnlocks], (unlocks) =>
  MILESTONES.map((milestone) => ({
    ...milestone,
    unlock: unlocks.find(({ milestoneId }) => milestoneId === milestone.id),
  })),
);

export const selectLatestMilestone = createSelector([selectMilestones], (milestones) =>
  milestones
    .filter(({ unlock }) => unlock)
    .sort((a, b) => a.unlock.unlockedAt - b.unlock.unlockedAt)
    .at(-1),
);

/** Oldest first. */
export const selectFavouriteScenes = createSelector(
  [(state) => state.records.favourites],
  (favourites) => favourites.flatMap(({ sceneId }) => findScene(sceneId) ?? []),
);

export const selectStartScene = (state) =>
  findScene(selectSettings(state).lastSceneId) ??
  selectFavouriteScenes(state)[0] ??
  findScene(DEFAULT_SCENE_ID);

/** In order. A photo whose file has gone has no `uri`. */
export const selectPhotos = createSelector(
  [(state) => state.records.photos, (state) => state.app.photoUris],
  (photos, uris) => photos.map((photo) => ({ ...photo, uri: uris[photo.localUri] })),
);
