import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import OnboardingStep from "../../components/onboarding/OnboardingStep.js";
import ReminderRow from "../../components/reminders/ReminderRow.js";
import Button from "../../components/ui/Button.js";
import RowGroup from "../../components/ui/RowGroup.js";
import TextButton from "../../components/ui/TextButton.js";
import { checkReminder } from "../../rules/validation.js";
import { finishOnboarding } from "../../store/thunks/profile.js";
import useOnboardingDraft from "./useOnboardingDraft.js";

export default function RemindersStepScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ reminders, ...answers }, change] = useOnboardingDraft();
  const times = reminders.filter(({ enabled }) => enabled).map(({ time }) => time);
  const finish = (reminderTimes) => dispatch(finishOnboarding({ ...answers, reminderTimes }));

  function save(changed) {
    const problem = checkReminder(changed, reminders);
    if (!problem)
      change({ reminders: reminders.map((old) => (old.id === changed.id ? changed : old)) });
    return problem;
  }

  const footer = (
    <>
      <Button
        icon="notifications"
        title={t("onboarding.turnOn")}
        disabled={times.length === 0}
        onPress={() => finish(times)}
      />
      <TextButton title={t("onboarding.skip")} onPress={() => finish([])} />
    </>
  );

  return (
    <OnboardingStep
      step={3}
      mood="curious"
      title={t("onboarding.remindersTitle")}
      lead={t("onboarding.remindersLead")}
      footer={footer}
    >
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} onSave={save} />
        ))}
      </RowGroup>
    </OnboardingStep>
  );
}
