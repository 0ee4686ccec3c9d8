import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ProfileFields from "../../components/profile/ProfileFields.js";
import useProfileForm from "../../components/profile/useProfileForm.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Button from "../../components/ui/Button.js";
import Screen from "../../components/ui/Screen.js";
import useEditorExit from "../../components/ui/useEditorExit.js";
import { selectProfile } from "../../store/selectors.js";
import { saveProfile } from "../../store/thunks/profile.js";

export default function ProfileScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useProfileForm(useSelector(selectProfile));
  const { finish, question } = useEditorExit(form.changed);

  function save() {
    const profile = form.validate();
    if (profile) finish(() => dispatch(saveProfile(profile)));
  }

  return (
    <Screen
      header={<BackHeader title={t("profile.title")} />}
      footer={<Button title={t("common.save")} onPress={save} />}
    >
      <ProfileFields form={form} />
      {question}
    </Screen>
  );
}
