import { useTranslation } from "react-i18next";

import DateTimeField from "../ui/DateTimeField.js";
import TextField from "../ui/TextField.js";

export default function ProfileFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("profile.name")}
        icon="happy-outline"
        placeholder={t("profile.namePlaceholder")}
        help={t("profile.nameHelp")}
        autoCapitalize="words"
        enterKeyHint="done"
        value={form.name}
        problem={form.nameProblem}
        onChangeText={form.setName}
      />
      <DateTimeField
        optional
        mode="date"
        label={t("profile.birthDate")}
        placeholder={t("profile.birthPlaceholder")}
        latest={form.today}
        value={form.birthDate}
        problem={form.birthProblem}
        onChange={form.setBirthDate}
      />
    </>
  );
}
