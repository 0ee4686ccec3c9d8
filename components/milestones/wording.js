import i18n from "../../i18n/index.js";

/** What a milestone is given for. */
export function describeMilestone({ measure, threshold }) {
  return measure === "totalMinutes" && threshold >= 60
    ? i18n.t("milestones.earned.totalHours", { count: threshold / 60 })
    : i18n.t(`milestones.earned.${measure}`, { count: threshold });
}
