import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { photoMoved } from "../../store/slices/records.js";
import { removePhoto } from "../../store/thunks/photos.js";
import { centred, cover, makeStyles, radius, row, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import Icon from "../ui/Icon.js";
import IconButton from "../ui/IconButton.js";

export default function PhotoRow({ photo, index, count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { accessibility } = useServices();
  const place = index + 1;

  function move(step) {
    dispatch(photoMoved({ id: photo.id, to: index + step }));
    accessibility.announce(t("photos.moved", { place: place + step, total: count }));
  }

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t(photo.uri ? "photos.photo" : "photos.missing", { place, total: count })}
        style={styles.frame}
      >
        <Icon name="image-outline" size={28} />
        {photo.uri && (
          <Image alt="" accessibilityLabel="" source={photo.uri} cachePolicy="none" style={cover} />
        )}
      </View>
      <IconButton
        icon="arrow-up"
        tone="accent"
        label={t("photos.earlier", { place })}
        disabled={index === 0}
        onPress={() => move(-1)}
      />
      <IconButton
        icon="arrow-down"
        tone="accent"
        label={t("photos.later", { place })}
        disabled={place === count}
        onPress={() => move(1)}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t("photos.remove", { place })}
        onPress={() => dispatch(removePhoto(photo))}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { ...row, paddingVertical: spacing.md },
  frame: {
    ...centred,
    flexShrink: 1,
    width: 128,
    height: 96,
    marginRight: "auto",
    borderRadius: radius.md,
    backgroundColor: palette.soft,
    overflow: "hidden",
  },
}));
