import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import PhotoRow from "../../components/photos/PhotoRow.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import RowGroup from "../../components/ui/RowGroup.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import Text from "../../components/ui/Text.js";
import { MAX_PHOTOS } from "../../data/limits.js";
import { selectPhotos } from "../../store/selectors.js";
import { addPhotos } from "../../store/thunks/photos.js";

export default function PhotosScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const photos = useSelector(selectPhotos);
  const full = photos.length >= MAX_PHOTOS;
  return (
    <Screen
      readOnly={photos.length === 0}
      header={<BackHeader title={t("photos.title")} />}
      footer={
        <Button
          icon="add"
          title={t("photos.add")}
          disabled={full}
          onPress={() => dispatch(addPhotos())}
        />
      }
    >
      <Text tone="muted">{t("photos.lead")}</Text>
      {photos.length === 0 ? (
        <EmptyState message={t("photos.empty")} />
      ) : (
        <Section
          title={t("photos.count", { photos: photos.length, most: MAX_PHOTOS })}
          lead={full && t("photos.full")}
        >
          <RowGroup>
            {photos.map((photo, index) => (
              <PhotoRow key={photo.id} photo={photo} index={index} count={photos.length} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
