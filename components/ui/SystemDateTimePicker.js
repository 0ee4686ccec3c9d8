import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { USES_24_HOURS } from "../../i18n/format.js";
import { dayAt, timeAt } from "../../rules/days.js";
import Button from "./Button.js";
import Sheet from "./Sheet.js";

// Days and times here have no zone, so the picker is told to work in UTC.
const toDate = (mode, value) =>
  new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
const fromDate = (mode, date) => (mode === "date" ? dayAt : timeAt)(date.getTime(), 0);

const optionsFor = ({ mode, latest }, value) => ({
  mode,
  value: toDate(mode, value),
  maximumDate: latest && toDate(mode, latest),
  timeZoneName: "UTC",
});

function AndroidDialog(props) {
  const { mode, value, onPick, onClose } = props;
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...optionsFor(props, value),
      is24Hour: USES_24_HOURS,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_, date) {
        onClose();
        onPick(fromDate(mode, date));
      },
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}

function WheelSheet(props) {
  const { mode, title, value, onPick, onClose } = props;
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(value);

  function finish() {
    onClose();
    onPick(chosen);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={t("common.done")} onPress={finish} />}
    >
      <NativePicker
        {...optionsFor(props, chosen)}
        display="spinner"
        onValueChange={(_, date) => setChosen(fromDate(mode, date))}
        style={{ alignSelf: "center" }}
      />
    </Sheet>
  );
}

/** The phone's own picker, open for as long as it is mounted. */
export default function SystemDateTimePicker(props) {
  return Platform.OS === "android" ? <AndroidDialog {...props} /> : <WheelSheet {...props} />;
}
