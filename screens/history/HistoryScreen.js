import { memo, useCallback, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ChartCard from "../../components/history/ChartCard.js";
import DayHeading from "../../components/history/DayHeading.js";
import SessionRow from "../../components/history/SessionRow.js";
import TrendsSection from "../../components/history/TrendsSection.js";
import StartButton from "../../components/home/StartButton.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Later, { useLater } from "../../components/ui/Later.js";
import Screen from "../../components/ui/Screen.js";
import Segments from "../../components/ui/Segments.js";
import TabTitle from "../../components/ui/TabTitle.js";
import TextButton from "../../components/ui/TextButton.js";
import { selectHasSessions, selectTimeline } from "../../store/selectors.js";
import { exportCsv } from "../../store/thunks/outside.js";

const PERIODS = [7, 30];

const NO_ROWS = [];

// A row that has moved must be measured afresh, or the list loses its bearings and loads every row.
const keyExtractor = (entry, index) => `${index}:${entry.id ?? entry.localDate}`;

const History = memo(function History({ rows, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSessions = useSelector(selectHasSessions);
  const [days, setDays] = useState(PERIODS[0]);
  const edit = useCallback((id) => navigation.navigate("SessionEditor", { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) =>
      item.id ? <SessionRow session={item} onPress={edit} /> : <DayHeading day={item} />,
    [edit],
  );

  const add = { icon: "add", title: t("history.add"), onPress: () => edit(null) };
  const title = (
    <TabTitle
      title={t("tabs.History")}
      action={
        <TextButton
          raised
          icon="share-outline"
          title={t("history.export")}
          onPress={() => dispatch(exportCsv())}
        />
      }
    />
  );

  if (!hasSessions) {
    return (
      <Screen inTabs>
        {title}
        <EmptyState mood="sleepy" message={t("history.empty")}>
          <StartButton />
          <TextButton {...add} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      inTabs
      footer={<Button {...add} />}
      list={{
        data: rows,
        renderItem,
        keyExtractor,
        initialNumToRender: 4,
        windowSize: 5,
        strictMode: true,
      }}
    >
      {title}
      <Segments
        label={t("history.period")}
        options={PERIODS.map((count) => ({ value: count, label: t("units.days", { count }) }))}
        value={days}
        onChange={setDays}
      />
      <ChartCard days={days} />
      <Later>
        <TrendsSection days={days} />
      </Later>
    </Screen>
  );
});

/** The list starts below the fold, so it can follow the figures. */
export default function HistoryScreen({ navigation }) {
  const due = useLater();
  const rows = useDeferredValue(useSelector((state) => (due ? selectTimeline(state) : NO_ROWS)));
  return <History rows={rows} navigation={navigation} />;
}
