// The answers given so far, so that going back and forth between the steps loses none.
import { createSlice } from "@reduxjs/toolkit";

import { DEFAULT_GOAL_MIN, SUGGESTED_REMINDER_TIMES } from "../../data/limits.js";
import { recordsErased } from "./records.js";

const BLANK = {
  name: "",
  birthDate: null,
  dailyGoalMin: DEFAULT_GOAL_MIN,
  reminders: SUGGESTED_REMINDER_TIMES.map((time, id) => ({ id, time, enabled: id === 0 })),
};

const onboarding = createSlice({
  name: "onboarding",
  initialState: BLANK,
  reducers: { draftChanged: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) => builder.addCase(recordsErased, () => BLANK),
});

export const { draftChanged } = onboarding.actions;

export default onboarding.reducer;
