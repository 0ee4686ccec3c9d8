import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import GoalChoices from "../../components/profile/GoalChoices.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Note from "../../components/ui/Note.js";
import Screen from "../../components/ui/Screen.js";
import { selectSettings } from "../../store/selectors.js";
import { setGoal } from "../../store/thunks/profile.js";

export default function GoalScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { dailyGoalMin } = useSelector(selectSettings);
  return (
    <Screen header={<BackHeader title={t("goal.title")} />}>
      <GoalChoices value={dailyGoalMin} onChange={(minutes) => dispatch(setGoal(minutes))} />
      <Note>{t("goal.changeNote")}</Note>
    </Screen>
  );
}
