import { useNavigation } from "@react-navigation/native";
import { createSelector } from "@reduxjs/toolkit";
import { Image } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useSelector } from "react-redux";

import { CORNER, frameCount, openingFor } from "../../../scenes/personal/photos/layout.js";
import { selectPhotos } from "../../../store/selectors.js";
import Pinned, { PinBoard } from "./Pinned.js";
import Prompt from "./Prompt.js";
import { unitsOf } from "./units.js";

const UNREADABLE = 0;

const selectPresentPhotos = createSelector([selectPhotos], (photos) =>
  photos.filter(({ uri }) => uri),
);

export const selectPhotoInputs = createSelector(
  [(state) => selectPresentPhotos(state).length > 0],
  (measuring) => ({ measuring }),
);

// Uncached, so that no copy of a photo outlives its removal.
const Photo = ({ uri, ...props }) => <Image source={uri} cachePolicy="none" {...props} />;

/** The photos that load, in order, each with its `aspect`. Null until all of them have been tried. */
function useAlbum(photos) {
  const [aspects, setAspects] = useState({});
  const album = useMemo(() => {
    if (!photos.every(({ id }) => id in aspects)) return null;
    return photos
      .map((photo) => ({ ...photo, aspect: aspects[photo.id] }))
      .filter(({ aspect }) => aspect > UNREADABLE);
  }, [photos, aspects]);
  const note = (id, aspect) => setAspects((known) => ({ ...known, [id]: aspect }));
  return { album, note, untried: photos.filter(({ id }) => !(id in aspects)) };
}

/** How many frames the scene has shown. It changes every ten seconds. */
function useTurn(world) {
  const [turn, setTurn] = useState(0);
  useAnimatedReaction(
    () => (world.get()?.pinsFor === "photos" ? world.get().turn : 0),
    (now, before) => {
      if (now !== before) scheduleOnRN(setTurn, now);
    },
  );
  return turn;
}

/** The family's photos, riding in the scene's frames. Only the one showing and the next are loaded. */
export default function PhotosLayer({ screen, world, playing, tell }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useSelector(selectPresentPhotos);
  const { album, note, untried } = useAlbum(photos);
  const turn = useTurn(world);
  const { size, unit } = unitsOf(screen);
  const hanging = album?.length
    ? [turn, turn + 1].map((next) => next % frameCount(album.length))
    : [];

  useEffect(() => {
    if (album === null || photos.length === 0) return undefined;
    return tell({ measuring: false, aspects: album.map(({ aspect }) => aspect) });
  }, [album, photos, tell]);

  return (
    <>
      <PinBoard testID="photos">
        {untried.map(({ id, uri }) => (
          <Photo
            key={id}
            uri={uri}
            onLoad={({ source }) => note(id, source.width / source.height)}
            onError={() => note(id, UNREADABLE)}
            style={styles.trial}
          />
        ))}
        {hanging.map((index) => {
          const { id, uri, aspect } = album[index % album.length];
          const opening = openingFor(aspect, size);
          const box = { width: opening.width * unit, height: opening.height * unit };
          return (
            <Pinned key={index} sceneId="photos" {...{ world, screen, index }} {...box}>
              <Photo
                uri={uri}
                contentFit="contain"
                onError={() => note(id, UNREADABLE)}
                style={[box, { borderRadius: CORNER * unit }]}
              />
            </Pinned>
          );
        })}
      </PinBoard>
      {playing && album?.length === 0 && (
        <Prompt
          screen={screen}
          icon="images-outline"
          label={t("photos.add")}
          hint={t("player.addPhotosHint")}
          onHold={() => navigation.navigate("Photos")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trial: { position: "absolute", width: 96, height: 96, opacity: 0 },
});
