import { useTranslation } from "react-i18next";

import OnboardingStep from "../../components/onboarding/OnboardingStep.js";
import GoalChoices from "../../components/profile/GoalChoices.js";
import Button from "../../components/ui/Button.js";
import Note from "../../components/ui/Note.js";
import { tidyName } from "../../rules/validation.js";
import useOnboardingDraft from "./useOnboardingDraft.js";

export default function GoalStepScreen({ navigation }) {
  const { t } = useTranslation();
  const [draft, change] = useOnboardingDraft();
  return (
    <OnboardingStep
      step={2}
      mood="delighted"
      title={t("onboarding.goalTitle", { name: tidyName(draft.name) })}
      lead={t("onboarding.goalLead")}
      footer={
        <Button title={t("common.continue")} onPress={() => navigation.navigate("RemindersStep")} />
      }
    >
      <GoalChoices
        value={draft.dailyGoalMin}
        onChange={(dailyGoalMin) => change({ dailyGoalMin })}
      />
      <Note icon="heart-outline">{t("common.safety")}</Note>
    </OnboardingStep>
  );
}
