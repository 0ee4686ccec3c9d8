import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectSettings } from "../../store/selectors.js";
import { settingsChanged } from "../../store/slices/records.js";
import { row, spacing } from "../../theme/index.js";
import IconDisc from "../ui/IconDisc.js";
import RowGroup from "../ui/RowGroup.js";
import Segments from "../ui/Segments.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";
import SettingsRow from "./SettingsRow.js";

const TOGGLES = {
  soundOn: { icon: "musical-notes", tint: "lavender" },
  hapticsOn: { icon: "hand-left", tint: "rose" },
  motionOn: { icon: "move", tint: "mint" },
  keepScreenOn: { icon: "sunny", tint: "cream" },
};
const ROTATIONS = ["off", "portrait", "landscape"];

export default function PlaySettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const change = (changes) => dispatch(settingsChanged(changes));
  return (
    <RowGroup>
      {Object.entries(TOGGLES).map(([name, look]) => (
        <SettingsRow
          key={name}
          {...look}
          label={t(`settings.toggles.${name}`)}
          on={settings[name]}
          onPress={() => change({ [name]: !settings[name] })}
        />
      ))}
      <View style={styles.rotation}>
        <View style={styles.label}>
          {!useLayout().cramped && <IconDisc name="phone-landscape" size={36} />}
          <Text variant="label">{t("settings.rotationLock")}</Text>
        </View>
        <Segments
          label={t("settings.rotationLock")}
          options={ROTATIONS.map((value) => ({ value, label: t(`settings.rotations.${value}`) }))}
          value={settings.rotationLock}
          onChange={(rotationLock) => change({ rotationLock })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rotation: { gap: spacing.md, paddingVertical: spacing.md },
  label: { ...row, gap: spacing.md },
});
