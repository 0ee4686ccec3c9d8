import { useTranslation } from "react-i18next";

import OnboardingStep from "../../components/onboarding/OnboardingStep.js";
import ProfileFields from "../../components/profile/ProfileFields.js";
import useProfileForm from "../../components/profile/useProfileForm.js";
import Button from "../../components/ui/Button.js";
import useOnboardingDraft from "./useOnboardingDraft.js";

export default function BabyStepScreen({ navigation }) {
  const { t } = useTranslation();
  const [draft, change] = useOnboardingDraft();
  const form = useProfileForm(draft);

  function goOn() {
    const profile = form.validate();
    if (!profile) return;
    change(profile);
    navigation.navigate("GoalStep");
  }

  return (
    <OnboardingStep
      step={1}
      mood="curious"
      title={t("onboarding.profileTitle")}
      lead={t("onboarding.profileLead")}
      footer={<Button title={t("common.continue")} onPress={goOn} />}
    >
      <ProfileFields form={form} />
    </OnboardingStep>
  );
}
