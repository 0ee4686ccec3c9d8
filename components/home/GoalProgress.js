import { useTranslation } from "react-i18next";

import { formatTotal } from "../../i18n/format.js";
import { wholeMinutes } from "../../rules/goal.js";
import Feature from "../ui/Feature.js";
import GoalRing from "./GoalRing.js";

export const stageOf = (day) => (day.goalMet ? "met" : day.totalSec > 0 ? "going" : "fresh");

/** The ring, and the same in words. */
export default function GoalProgress({ day, fromSec, ringSize }) {
  const { t } = useTranslation();
  const left = day.goalMin - wholeMinutes(day.totalSec);
  return (
    <Feature
      large
      picture={<GoalRing day={day} fromSec={fromSec} size={ringSize} />}
      eyebrow={t("goal.title")}
      title={day.goalMet ? t("goal.met") : t("goal.toGo", { left })}
      caption={t(`home.caption.${stageOf(day)}`, { total: formatTotal(day.totalSec) })}
    />
  );
}
