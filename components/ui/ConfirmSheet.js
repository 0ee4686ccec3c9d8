import { useTranslation } from "react-i18next";

import Button from "./Button.js";
import Sheet from "./Sheet.js";
import Text from "./Text.js";
import TextButton from "./TextButton.js";

/** Asks before something is lost. */
export default function ConfirmSheet({ title, message, confirm, cancel, onConfirm, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button danger title={confirm} onPress={onConfirm} />
      <TextButton title={cancel ?? t("common.cancel")} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
