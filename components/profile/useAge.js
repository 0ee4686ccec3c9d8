import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ageOn } from "../../rules/age.js";
import { selectProfile, selectToday } from "../../store/selectors.js";

/** The baby's age in words, or null without a birth date. */
export default function useAge() {
  const { t } = useTranslation();
  const birthDate = useSelector(selectProfile)?.birthDate;
  const today = useSelector(selectToday);
  if (!birthDate) return null;
  const { unit, count } = ageOn(today, birthDate);
  return t(`age.${unit}`, { count });
}
