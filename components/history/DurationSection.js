import { useTranslation } from "react-i18next";

import { formatTotal, speakLength } from "../../i18n/format.js";
import Chips from "../ui/Chips.js";
import Grid from "../ui/Grid.js";
import Problem from "../ui/Problem.js";
import Section from "../ui/Section.js";
import TextField from "../ui/TextField.js";

const PRESETS_SEC = [60, 120, 180, 300, 600];

export default function DurationSection({ form, onSubmit }) {
  const { t } = useTranslation();
  const presets = PRESETS_SEC.map((value) => ({
    value,
    label: formatTotal(value),
    spoken: speakLength(value),
  }));
  return (
    <Section title={t("editor.howLong")}>
      <Chips
        fill
        label={t("editor.howLong")}
        options={presets}
        value={form.durationSec}
        onChange={form.setDuration}
      />
      <Grid columns={2}>
        {["minutes", "seconds"].map((unit) => (
          <TextField
            key={unit}
            label={t(`editor.${unit}`)}
            inputMode="decimal"
            selectTextOnFocus
            value={form.typed[unit]}
            invalid={Boolean(form.durationProblem)}
            onChangeText={(text) => form.type({ [unit]: text })}
            onSubmitEditing={onSubmit}
          />
        ))}
      </Grid>
      {form.durationProblem && <Problem code={form.durationProblem} />}
    </Section>
  );
}
