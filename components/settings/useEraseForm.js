import { useState } from "react";
import { useTranslation } from "react-i18next";

import { checkConfirmation } from "../../rules/validation.js";
import Button from "../ui/Button.js";
import TextField from "../ui/TextField.js";

/** The typed confirmation: a `field` for the page and a `button` for its footer. */
export default function useEraseForm(onConfirmed) {
  const { t } = useTranslation();
  const word = t("erase.word");
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState(null);

  function submit() {
    const found = checkConfirmation(typed, word);
    setProblem(found);
    return found ? undefined : onConfirmed();
  }

  function type(text) {
    setTyped(text);
    setProblem(null);
  }

  return {
    field: (
      <TextField
        label={t("erase.prompt", { word })}
        icon="trash-outline"
        autoCapitalize="characters"
        value={typed}
        problem={problem}
        onChangeText={type}
      />
    ),
    button: <Button danger title={t("erase.confirm")} onPress={submit} />,
  };
}
