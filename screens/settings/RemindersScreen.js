import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ReminderRow from "../../components/reminders/ReminderRow.js";
import { useServices } from "../../components/ServicesContext.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Note from "../../components/ui/Note.js";
import Problem from "../../components/ui/Problem.js";
import RowGroup from "../../components/ui/RowGroup.js";
import Screen from "../../components/ui/Screen.js";
import Text from "../../components/ui/Text.js";
import TextButton from "../../components/ui/TextButton.js";
import { MAX_REMINDERS, SUGGESTED_REMINDER_TIMES } from "../../data/limits.js";
import { selectReminders, selectRemindersDenied } from "../../store/selectors.js";
import { openSystemSettings } from "../../store/thunks/outside.js";
import { removeReminder, saveReminder } from "../../store/thunks/reminders.js";

export default function RemindersScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { DateTimePicker } = useServices();
  const reminders = useSelector(selectReminders);
  const denied = useSelector(selectRemindersDenied);
  const [adding, setAdding] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const full = reminders.length >= MAX_REMINDERS;
  const freeTime = SUGGESTED_REMINDER_TIMES.find((time) =>
    reminders.every((other) => other.time !== time),
  );
  const save = (reminder) => dispatch(saveReminder(reminder));

  const footer = (
    <>
      {refusal?.code && refusal.reminders === reminders && <Problem code={refusal.code} />}
      <Button
        icon="add"
        title={t("reminders.add")}
        disabled={full}
        onPress={() => setAdding(true)}
      />
    </>
  );

  return (
    <Screen
      readOnly={reminders.length === 0}
      header={<BackHeader title={t("reminders.title")} />}
      footer={footer}
    >
      {denied && (
        <Note
          warning
          action={
            <TextButton
              raised
              title={t("settings.openSystem")}
              onPress={() => dispatch(openSystemSettings())}
            />
          }
        >
          {t("reminders.denied")}
        </Note>
      )}
      {reminders.length === 0 ? (
        <EmptyState mood="sleepy" message={t("reminders.empty")} />
      ) : (
        <>
          <Text tone="muted">{t("reminders.lead")}</Text>
          <RowGroup>
            {reminders.map((reminder) => (
              <ReminderRow
                key={reminder.id}
                reminder={reminder}
                onSave={save}
                onRemove={() => dispatch(removeReminder(reminder.id))}
              />
            ))}
          </RowGroup>
        </>
      )}
      {full && <Note>{t("reminders.limit")}</Note>}
      {adding && (
        <DateTimePicker
          mode="time"
          title={t("reminders.time")}
          value={freeTime}
          onPick={(time) => setRefusal({ code: save({ time }), reminders })}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
