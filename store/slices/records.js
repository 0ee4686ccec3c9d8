// Everything that is stored. Each key is a table, which the save queue keeps in step.
import { createSlice, original } from "@reduxjs/toolkit";

import { DEFAULT_GOAL_MIN } from "../../data/limits.js";
import { withGoalChange } from "../../rules/goal.js";

const NO_RECORDS = {
  profile: null,
  settings: {
    id: "singleton",
    dailyGoalMin: DEFAULT_GOAL_MIN,
    keepScreenOn: true,
    rotationLock: "off",
    soundOn: true,
    hapticsOn: true,
    motionOn: true,
    lastSceneId: null,
    onboardingDone: false,
  },
  goalChanges: [],
  reminders: [],
  favourites: [],
  sessions: [],
  checkpoint: null,
  photos: [],
  unlocks: [],
};

const without = (rows, id) => rows.filter((row) => row.id !== id);

// Immer does not look inside a frozen list, which spares it a walk over a long history.
const history = (sessions) => Object.freeze(sessions);

function renumber(photos) {
  photos.forEach((photo, index) => {
    photo.sortOrder = index;
  });
}

const records = createSlice({
  name: "records",
  initialState: NO_RECORDS,
  reducers: {
    recordsLoaded: (_, { payload: tables }) => ({
      ...tables,
      profile: tables.profile[0] ?? null,
      settings: tables.settings[0] ?? NO_RECORDS.settings,
      checkpoint: tables.checkpoint[0] ?? null,
      sessions: history(tables.sessions),
    }),
    recordsErased: () => NO_RECORDS,

    profileSaved(state, { payload }) {
      state.profile = { ...state.profile, ...payload };
    },
    settingsChanged(state, { payload }) {
      Object.assign(state.settings, payload);
    },
    goalSet(state, { payload: change }) {
      state.settings.dailyGoalMin = change.dailyGoalMin;
      state.goalChanges = withGoalChange(state.goalChanges, change);
    },

    reminderSaved(state, { payload: reminder }) {
      state.reminders = [...without(state.reminders, reminder.id), reminder];
      state.reminders.sort((a, b) => (a.time < b.time ? -1 : 1));
    },
    reminderScheduled(state, { payload: { id, notificationId } }) {
      const reminder = state.reminders.find((row) => row.id === id);
      if (reminder) reminder.notificationId = notificationId;
    },
    reminderRemoved(state, { payload: id }) {
      state.reminders = without(state.reminders, id);
    },

    favouriteToggled(state, { payload: favourite }) {
      const others = state.favourites.filter((row) => row.sceneId !== favourite.sceneId);
      state.favourites = others.length < state.favourites.length ? others : [...others, favourite];
    },

    sessionSaved(state, { payload: session }) {
      const sessions = without(original(state).sessions, session.id);
      const before = sessions.findLastIndex((other) => other.startedAt <= session.startedAt);
      sessions.splice(before + 1, 0, session);
      state.sessions = history(sessions);
    },
    sessionRemoved(state, { payload: id }) {
      state.sessions = history(without(original(state).sessions, id));
    },
    checkpointSet(state, { payload }) {
      state.checkpoint = payload;
    },

    photoAdded(state, { payload: photo }) {
      state.photos.push({ ...photo, sortOrder: state.photos.length });
    },
    photoMoved(state, { payload: { id, to } }) {
      const from = state.photos.findIndex((photo) => photo.id === id);
      if (from === -1 || to < 0) return;
      state.photos.splice(to, 0, ...state.photos.splice(from, 1));
      renumber(state.photos);
    },
    photoRemoved(state, { payload: id }) {
      state.photos = without(state.photos, id);
      renumber(state.photos);
    },

    milestonesUnlocked(state, { payload: { ids, at } }) {
      state.unlocks.push(
        ...ids.map((milestoneId) => ({ milestoneId, unlockedAt: at, seen: false })),
      );
    },
    milestonesSeen(state) {
      for (const unlock of state.unlocks) unlock.seen = true;
    },
  },
});

export const {
  recordsLoaded,
  recordsErased,
  profileSaved,
  settingsChanged,
  goalSet,
  reminderSaved,
  reminderScheduled,
  reminderRemoved,
  favouriteToggled,
  sessionSaved,
  sessionRemoved,
  checkpointSet,
  photoAdded,
  photoMoved,
  photoRemoved,
  milestonesUnlocked,
  milestonesSeen,
} = records.actions;

export default records.reducer;
