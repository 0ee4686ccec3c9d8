import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectFavouriteScenes } from "../../store/selectors.js";
import { toggleFavourite } from "../../store/thunks/profile.js";
import { centred, makeStyles, radius, TARGET, usePalette } from "../../theme/index.js";
import Icon from "../ui/Icon.js";
import Touchable from "../ui/Touchable.js";
import SceneTile from "./SceneTile.js";

// The heart lies on the card but is its sibling, so that a screen reader stops at each.
function SceneCard({ scene, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const dispatch = useDispatch();
  const loved = useSelector((state) => selectFavouriteScenes(state).includes(scene));
  return (
    <View style={styles.holder}>
      <SceneTile raised scene={scene} onPress={onPress} />
      <Touchable
        role="checkbox"
        aria-checked={loved}
        label={t("scenes.favourite", { title: scene.title })}
        onPress={() => dispatch(toggleFavourite(scene.id))}
        style={styles.heart}
      >
        <View style={styles.disc}>
          <Icon
            name={loved ? "heart" : "heart-outline"}
            size={19}
            colour={loved ? palette.tints.rose[1] : palette.muted}
          />
        </View>
      </Touchable>
    </View>
  );
}

export default memo(SceneCard);

const useStyles = makeStyles((palette) => ({
  holder: { flexGrow: 1 },
  heart: { ...centred, position: "absolute", top: 4, right: 4, width: TARGET, height: TARGET },
  disc: {
    ...centred,
    width: 32,
    height: 32,
    borderRadius: radius.full,
    backgroundColor: palette.card,
    boxShadow: "0px 1px 4px rgba(14, 23, 48, 0.25)",
  },
}));
