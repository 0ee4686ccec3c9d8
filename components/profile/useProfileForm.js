import { useState } from "react";
import { useSelector } from "react-redux";

import { checkBirthDate, checkName } from "../../rules/validation.js";
import { selectToday } from "../../store/selectors.js";

/** The state behind ProfileFields. `validate` returns { name, birthDate }, or null and shows why. */
export default function useProfileForm(initial) {
  const today = useSelector(selectToday);
  const [name, setName] = useState(initial.name);
  const [birthDate, setBirthDate] = useState(initial.birthDate);
  const [tried, setTried] = useState(false);
  const nameProblem = checkName(name);
  const birthProblem = birthDate === initial.birthDate ? null : checkBirthDate(birthDate, today);

  return {
    today,
    name,
    birthDate,
    setName,
    setBirthDate,
    birthProblem,
    nameProblem: tried || nameProblem !== "nameMissing" ? nameProblem : null,
    changed: name !== initial.name || birthDate !== initial.birthDate,
    validate() {
      setTried(true);
      return nameProblem || birthProblem ? null : { name, birthDate };
    },
  };
}
