import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useStore } from "react-redux";

import DurationSection from "../../components/history/DurationSection.js";
import StartSection from "../../components/history/StartSection.js";
import useSessionForm from "../../components/history/useSessionForm.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Button from "../../components/ui/Button.js";
import ConfirmSheet from "../../components/ui/ConfirmSheet.js";
import Screen from "../../components/ui/Screen.js";
import Text from "../../components/ui/Text.js";
import TextButton from "../../components/ui/TextButton.js";
import useEditorExit from "../../components/ui/useEditorExit.js";
import { selectSessions } from "../../store/selectors.js";
import { deleteSession, saveEditedSession } from "../../store/thunks/sessions.js";

/** Adds a session, or given its `id` changes or deletes one. */
export default function SessionEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const store = useStore();
  const dispatch = useDispatch();
  const [original] = useState(() =>
    selectSessions(store.getState()).find(({ id }) => id === params.id),
  );
  const [deleting, setDeleting] = useState(false);
  const form = useSessionForm(original);
  const { finish, question } = useEditorExit(form.changed);

  function save() {
    const session = form.validate();
    if (session) finish(() => dispatch(saveEditedSession(session)));
  }

  return (
    <Screen
      header={<BackHeader title={t(original ? "editor.editTitle" : "history.add")} />}
      footer={<Button title={t("common.save")} onPress={save} />}
    >
      {!original && <Text tone="muted">{t("editor.addLead")}</Text>}
      <DurationSection form={form} onSubmit={save} />
      <StartSection form={form} isNew={!original} />
      {original && (
        <TextButton
          tone="danger"
          icon="trash-outline"
          title={t("editor.delete")}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          title={t("editor.deleteTitle")}
          message={t("editor.deleteMessage")}
          confirm={t("editor.deleteConfirm")}
          onConfirm={() => finish(() => dispatch(deleteSession(original.id)))}
          onClose={() => setDeleting(false)}
        />
      )}
      {question}
    </Screen>
  );
}
