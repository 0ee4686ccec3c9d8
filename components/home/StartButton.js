import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectStartScene } from "../../store/selectors.js";
import usePlay from "../scenes/usePlay.js";
import Button from "../ui/Button.js";

export default function StartButton() {
  const { t } = useTranslation();
  const { id, title } = useSelector(selectStartScene);
  const play = usePlay();
  return <Button icon="play" title={t("home.start", { title })} onPress={() => play(id)} />;
}
