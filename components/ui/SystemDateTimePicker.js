import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { USES_24_HOURS } from "../../i18n/format.js";
import { dayAt, momentOf, timeAt } from "../../rules/days.js";
import { useServices } from "../ServicesContext.js";
import Button from "./Button.js";
import Sheet from "./Sheet.js";

/** Days and times here have no zone. This turns them to and from Dates in the zone of `offsetAt`. */
function datesIn(offsetAt, { mode, latest }) {
  function toDate(text) {
    const [day, time] = mode === "date" ? [text, "12:00"] : ["2000-01-01", text];
    return new Date(momentOf(day, time, offsetAt).instant);
  }
  return {
    optionsFor: (value) => ({ mode, value: toDate(value), maximumDate: latest && toDate(latest) }),
    read: (date) => (mode === "date" ? dayAt : timeAt)(date.getTime(), offsetAt(date.getTime())),
  };
}

function AndroidDialog(props) {
  const { mode, value, onPick, onClose } = props;
  // Android's calendar reads its last day in the phone's zone, whichever zone the library is given.
  const { optionsFor, read } = datesIn(useServices().clock.offsetAt, props);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...optionsFor(value),
      is24Hour: USES_24_HOURS,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_, date) {
        onClose();
        onPick(read(date));
      },
    }),
  );
  useEffect(() => {
    open();
    // This rejects when the activity has gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
  }, [mode]);
  return null;
}

function WheelSheet(props) {
  const { title, value, onPick, onClose } = props;
  const { optionsFor, read } = datesIn(() => 0, props);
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
        {...optionsFor(chosen)}
        timeZoneName="UTC"
        display="spinner"
        onValueChange={(_, date) => setChosen(read(date))}
        style={{ alignSelf: "center" }}
      />
    </Sheet>
  );
}

/** The phone's own picker, open for as long as it is mounted. */
export default function SystemDateTimePicker(props) {
  return Platform.OS === "android" ? <AndroidDialog {...props} /> : <WheelSheet {...props} />;
}
