import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "./ConfirmSheet.js";

/**
 * How a form is left. `finish(save)` saves once and goes back; leaving any other way with unsaved
 * changes raises `question`, which the screen renders.
 */
export default function useEditorExit(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (finished.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  function leave(how) {
    if (finished.current) return;
    finished.current = true;
    how();
  }

  const finish = (save) =>
    leave(() => {
      save();
      navigation.goBack();
    });

  const question = heldAction && (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirm={t("discard.confirm")}
      cancel={t("discard.cancel")}
      onConfirm={() => leave(() => navigation.dispatch(heldAction))}
      onClose={() => setHeldAction(null)}
    />
  );

  return { finish, question };
}
