// Handing over to other apps.
import { sessionsToCsv } from "../../rules/csv.js";
import { selectSessions, selectToday } from "../selectors.js";
import { showToast } from "../slices/app.js";

const share =
  (makeFile) =>
  async (dispatch, _, { sharing }) => {
    try {
      await sharing.share(await makeFile());
    } catch {
      dispatch(showToast("error", "shareFailed"));
    }
  };

export const exportCsv = () => async (dispatch, getState) => {
  const sessions = selectSessions(getState());
  if (sessions.length === 0) {
    dispatch(showToast("info", "nothingToExport"));
    return;
  }
  const name = `liftling-sessions-${selectToday(getState())}.csv`;
  await dispatch(
    share(() => ({
      name,
      content: sessionsToCsv(sessions),
      encoding: "utf8",
      mimeType: "text/csv",
    })),
  );
};

/** `capture` resolves with the card as a base64 PNG. */
export const shareMilestoneCard = (milestoneId, capture) =>
  share(async () => ({
    name: `liftling-${milestoneId}.png`,
    content: await capture(),
    encoding: "base64",
    mimeType: "image/png",
  }));

export const openSystemSettings = () => (dispatch, _, services) =>
  services.openSystemSettings().catch(() => dispatch(showToast("error", "settingsFailed")));
