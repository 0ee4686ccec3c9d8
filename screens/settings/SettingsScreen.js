import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import PlaySettings from "../../components/settings/PlaySettings.js";
import ProfileCard from "../../components/settings/ProfileCard.js";
import SettingsRow from "../../components/settings/SettingsRow.js";
import Later from "../../components/ui/Later.js";
import Note from "../../components/ui/Note.js";
import RowGroup from "../../components/ui/RowGroup.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import TabTitle from "../../components/ui/TabTitle.js";
import { MAX_PHOTOS } from "../../data/limits.js";
import { selectPhotos, selectReminders, selectSettings } from "../../store/selectors.js";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { dailyGoalMin } = useSelector(selectSettings);
  const remindersOn = useSelector(selectReminders).filter(({ enabled }) => enabled).length;
  const photos = useSelector(selectPhotos).length;
  const open = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <Screen inTabs>
      <TabTitle title={t("tabs.Settings")} />
      <ProfileCard onPress={open("Profile")} />
      <Section title={t("settings.routine")}>
        <RowGroup>
          <SettingsRow
            icon="flag"
            tint="sky"
            label={t("goal.title")}
            value={t("units.minutes", { count: dailyGoalMin })}
            onPress={open("Goal")}
          />
          <SettingsRow
            icon="notifications"
            tint="cream"
            label={t("reminders.title")}
            value={t("settings.remindersOn", { count: remindersOn })}
            onPress={open("Reminders")}
          />
          <SettingsRow
            icon="images"
            tint="mint"
            label={t("photos.title")}
            value={t("photos.count", { photos, most: MAX_PHOTOS })}
            onPress={open("Photos")}
          />
        </RowGroup>
      </Section>
      <Later>
        <Section title={t("settings.play")}>
          <PlaySettings />
        </Section>
        <Section title={t("settings.about")}>
          <RowGroup>
            <SettingsRow
              icon="bulb"
              tint="cream"
              label={t("guidance.title")}
              onPress={open("Reading", { page: "guidance" })}
            />
            <SettingsRow
              icon="shield-checkmark"
              tint="mint"
              label={t("privacy.title")}
              onPress={open("Reading", { page: "privacy" })}
            />
          </RowGroup>
          <Note icon="heart-outline">{t("common.safety")}</Note>
        </Section>
        <Section title={t("settings.data")}>
          <RowGroup>
            <SettingsRow
              danger
              icon="trash"
              tint="rose"
              label={t("erase.title")}
              onPress={open("Erase")}
            />
          </RowGroup>
        </Section>
      </Later>
    </Screen>
  );
}
