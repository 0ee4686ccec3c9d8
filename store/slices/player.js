import { createSlice } from "@reduxjs/toolkit";

const IDLE = { timer: null, outcome: null };

const player = createSlice({
  name: "player",
  initialState: IDLE,
  reducers: {
    timerChanged: (_, { payload: timer }) => ({ timer, outcome: null }),
    /** The outcome is { session, unlockedIds }; `session` is null if it was too short to keep. */
    timerEnded: (_, { payload: outcome }) => ({ timer: null, outcome }),
    playerClosed: () => IDLE,
  },
});

export const { timerChanged, timerEnded, playerClosed } = player.actions;

export default player.reducer;
