import Sheet from "../../components/ui/Sheet.js";
import Calendar from "./Calendar.js";
import TimeSheet from "./TimeSheet.js";

/** Stands in for the phone's own date and time pickers. */
export default function DateTimePicker({ mode, title, value, latest, onPick, onClose }) {
  function finish(picked) {
    onClose();
    onPick(picked);
  }

  if (mode === "time")
    return <TimeSheet title={title} value={value} onPick={finish} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar value={value} latest={latest} onPick={finish} />
    </Sheet>
  );
}
