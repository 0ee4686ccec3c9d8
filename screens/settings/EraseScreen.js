import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import useEraseForm from "../../components/settings/useEraseForm.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Note from "../../components/ui/Note.js";
import Screen from "../../components/ui/Screen.js";
import Text from "../../components/ui/Text.js";
import TextButton from "../../components/ui/TextButton.js";
import { selectHasSessions } from "../../store/selectors.js";
import { deleteAllData } from "../../store/thunks/lifecycle.js";
import { exportCsv } from "../../store/thunks/outside.js";

export default function EraseScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSessions = useSelector(selectHasSessions);
  const { field, button } = useEraseForm(() => dispatch(deleteAllData()));
  return (
    <Screen header={<BackHeader title={t("erase.title")} />} footer={button}>
      <Text>{t("erase.warning")}</Text>
      {field}
      {hasSessions && (
        <Note
          action={
            <TextButton
              raised
              icon="share-outline"
              title={t("history.export")}
              onPress={() => dispatch(exportCsv())}
            />
          }
        >
          {t("erase.keepCopy")}
        </Note>
      )}
    </Screen>
  );
}
