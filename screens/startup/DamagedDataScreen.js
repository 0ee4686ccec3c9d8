import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import useEraseForm from "../../components/settings/useEraseForm.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Screen from "../../components/ui/Screen.js";
import TabTitle from "../../components/ui/TabTitle.js";
import Text from "../../components/ui/Text.js";
import TextButton from "../../components/ui/TextButton.js";
import { resetDatabase, retryOpening } from "../../store/thunks/lifecycle.js";

/** Shown when the database will not open. Only the parent's typed word ever removes it. */
export default function DamagedDataScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [resetting, setResetting] = useState(false);
  const { field, button } = useEraseForm(() => dispatch(resetDatabase()));

  const footer = (
    <>
      {resetting ? (
        button
      ) : (
        <Button
          icon="refresh"
          title={t("damaged.retry")}
          onPress={() => dispatch(retryOpening())}
        />
      )}
      <TextButton
        tone={resetting ? "accent" : "danger"}
        title={t(resetting ? "common.cancel" : "damaged.reset")}
        onPress={() => setResetting(!resetting)}
      />
    </>
  );

  return (
    <Screen readOnly={!resetting} footer={footer}>
      {resetting ? (
        <>
          <TabTitle title={t("erase.title")} lead={t("erase.warning")} />
          {field}
        </>
      ) : (
        <EmptyState mood="sleepy" message={t("damaged.title")}>
          <Text tone="muted" centre>
            {t("damaged.lead")}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
