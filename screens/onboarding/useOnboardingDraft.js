import { useDispatch, useSelector } from "react-redux";

import { selectOnboardingDraft } from "../../store/selectors.js";
import { draftChanged } from "../../store/slices/onboarding.js";

export default function useOnboardingDraft() {
  const dispatch = useDispatch();
  return [useSelector(selectOnboardingDraft), (changes) => dispatch(draftChanged(changes))];
}
