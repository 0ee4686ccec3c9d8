import { CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { DUSK } from "../../../scenes/mirror/mirror/lookingGlass.js";
import { openSystemSettings } from "../../../store/thunks/outside.js";
import { overScene } from "../overScene.js";
import Prompt from "./Prompt.js";
import useCameraAccess from "./useCameraAccess.js";

// Android reports nothing while it waits for a camera that another app holds.
const PATIENCE_MS = 10_000;

/** A preview only. It has no ref, so nothing can take a picture or record through it. */
function FrontCamera({ onReady, onFail }) {
  const [ready, setReady] = useState(false);
  const giveUp = useEffectEvent(onFail);
  const announce = useEffectEvent(onReady);

  useEffect(() => {
    if (ready) return void announce();
    const timeout = setTimeout(() => giveUp(), PATIENCE_MS);
    return () => clearTimeout(timeout);
  }, [ready]);

  return (
    <CameraView
      facing="front"
      onCameraReady={() => setReady(true)}
      onMountError={onFail}
      style={styles.camera}
    />
  );
}

/** The camera behind the canvas. Unmounting it is the only way to release it on every system. */
export default function MirrorLayer({ screen, playing, tell }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [access, setAccess] = useCameraAccess(playing);
  const [started, setStarted] = useState(false);
  const reflecting = started && access === "allowed";

  useEffect(() => (reflecting ? tell({ camera: true }) : undefined), [reflecting, tell]);

  function fail() {
    setStarted(false);
    setAccess("failed");
  }

  return (
    <>
      <View style={[overScene.behind, styles.backing]}>
        {playing && access === "allowed" && (
          <FrontCamera onReady={() => setStarted(true)} onFail={fail} />
        )}
      </View>
      {playing && ["denied", "failed"].includes(access) && (
        <Prompt
          screen={screen}
          message={t(access === "denied" ? "player.cameraDenied" : "player.cameraFailed")}
          icon="settings-outline"
          label={t("player.openSettings")}
          hint={t("player.openSettingsHint")}
          onHold={() => dispatch(openSystemSettings())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backing: { backgroundColor: DUSK },
  camera: { flex: 1 },
});
