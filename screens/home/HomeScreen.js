import { useSelector } from "react-redux";

import FavouritesRow from "../../components/home/FavouritesRow.js";
import Groundwork from "../../components/home/Groundwork.js";
import HomeHeader from "../../components/home/HomeHeader.js";
import LatestMilestoneCard from "../../components/home/LatestMilestoneCard.js";
import StartButton from "../../components/home/StartButton.js";
import TodayCard from "../../components/home/TodayCard.js";
import TodayHero from "../../components/home/TodayHero.js";
import usePlay from "../../components/scenes/usePlay.js";
import Screen from "../../components/ui/Screen.js";
import { selectTodaySummary } from "../../store/selectors.js";

export default function HomeScreen({ navigation }) {
  const day = useSelector(selectTodaySummary);
  const play = usePlay();
  return (
    <Screen inTabs footer={<StartButton />}>
      <HomeHeader />
      <TodayHero day={day} />
      <TodayCard day={day} />
      <FavouritesRow onPlay={play} />
      <LatestMilestoneCard onPress={() => navigation.navigate("Milestones")} />
      <Groundwork />
    </Screen>
  );
}
