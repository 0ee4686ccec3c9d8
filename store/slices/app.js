// What is known only while the app runs.
import { createSlice } from "@reduxjs/toolkit";

const setter = (field) => (state, action) => {
  state[field] = action.payload;
};

const app = createSlice({
  name: "app",
  initialState: {
    /** "opening", "ready" or "damaged". */
    status: "opening",
    today: null,
    partOfDay: null,
    /** "granted", "denied" or "undetermined". */
    reminderPermission: "undetermined",
    /** Where each photo file that exists can be shown from, by file name. */
    photoUris: {},
    /** { tone, key, values }, where `key` is under `toasts` in the translations. */
    toast: null,
  },
  reducers: {
    statusChanged: setter("status"),
    todayChanged(state, { payload: { today, partOfDay } }) {
      state.today = today;
      state.partOfDay = partOfDay;
    },
    reminderPermissionChanged: setter("reminderPermission"),
    photoFilesListed: setter("photoUris"),
    toastChanged: setter("toast"),
  },
});

export const {
  statusChanged,
  todayChanged,
  reminderPermissionChanged,
  photoFilesListed,
  toastChanged,
} = app.actions;

/** `tone` is "success", "info" or "error". */
export const showToast = (tone, key, values) => toastChanged({ tone, key, values });

export default app.reducer;
