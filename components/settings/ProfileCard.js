import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectBabyName } from "../../store/selectors.js";
import { spacing } from "../../theme/index.js";
import { AVATAR, AVATAR_BOX } from "../art/decorations.js";
import Drawing from "../art/Drawing.js";
import useAge from "../profile/useAge.js";
import Card from "../ui/Card.js";
import Feature from "../ui/Feature.js";

export default function ProfileCard({ onPress }) {
  const { t } = useTranslation();
  const name = useSelector(selectBabyName);
  const age = useAge();
  return (
    <Card
      label={t("settings.profileLabel", { name })}
      onPress={onPress}
      style={{ padding: spacing.lg }}
    >
      <Feature
        large
        leadsOn
        picture={<Drawing art={AVATAR} box={AVATAR_BOX} width={64} />}
        title={name}
        caption={age ?? t("settings.editProfile")}
      />
    </Card>
  );
}
