import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { formatTime } from "../../i18n/format.js";
import { addDays } from "../../rules/days.js";
import { startTimeOf } from "../../rules/sessions.js";
import { selectToday } from "../../store/selectors.js";
import Chips from "../ui/Chips.js";
import DateTimeField from "../ui/DateTimeField.js";
import Note from "../ui/Note.js";
import Section from "../ui/Section.js";

export default function StartSection({ form, isNew }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { start, setStart, overlap } = form;
  const setDay = (day) => setStart(day === "now" ? null : { ...start, day });
  const shortcuts = [
    { value: "now", label: t("editor.justNow") },
    { value: today, label: t("days.today") },
    { value: addDays(today, -1), label: t("days.yesterday") },
  ];
  return (
    <Section title={t("editor.when")}>
      {isNew && (
        <Chips
          fill
          label={t("editor.when")}
          options={shortcuts}
          value={form.justNow ? "now" : start.day}
          onChange={setDay}
        />
      )}
      <DateTimeField
        mode="date"
        label={t("editor.date")}
        value={start.day}
        latest={today}
        onChange={setDay}
      />
      <DateTimeField
        mode="time"
        label={t("editor.time")}
        value={start.time}
        problem={form.startProblem}
        onChange={(time) => setStart({ ...start, time })}
      />
      {overlap && <Note>{t("editor.overlap", { time: formatTime(startTimeOf(overlap)) })}</Note>}
    </Section>
  );
}
