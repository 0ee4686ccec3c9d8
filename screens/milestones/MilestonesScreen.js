import { useFocusEffect } from "@react-navigation/native";
import { memo, useCallback, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import MilestoneTile from "../../components/milestones/MilestoneTile.js";
import Grid, { useColumns } from "../../components/ui/Grid.js";
import Later from "../../components/ui/Later.js";
import ProgressBar from "../../components/ui/ProgressBar.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import TabTitle from "../../components/ui/TabTitle.js";
import { selectMilestones, selectStanding } from "../../store/selectors.js";
import { milestonesSeen } from "../../store/slices/records.js";
import { spacing } from "../../theme/index.js";

const FAMILIES = ["sessions", "streak", "totalMinutes", "special"];

const familyOf = ({ kind }) => (kind === "dayMinutes" ? "special" : kind);

const Collection = memo(function Collection({ milestones, navigation }) {
  const { t } = useTranslation();
  const standing = useSelector(selectStanding);
  const unlocked = milestones.filter(({ unlock }) => unlock).length;
  const columns = Math.min(useColumns(105), 4);
  const open = useCallback((id) => navigation.navigate("MilestoneCard", { id }), [navigation]);

  return (
    <Screen inTabs readOnly={unlocked === 0}>
      <TabTitle
        title={t("tabs.Milestones")}
        lead={t("milestones.lead", { unlocked, total: milestones.length })}
      />
      <ProgressBar share={unlocked / milestones.length} />
      {FAMILIES.map((family, index) => (
        <Later key={family} unless={index === 0}>
          <Section title={t(`milestones.families.${family}`)}>
            <Grid columns={columns} gap={spacing.sm}>
              {milestones
                .filter((milestone) => familyOf(milestone) === family)
                .map((milestone) => (
                  <MilestoneTile
                    key={milestone.id}
                    milestone={milestone}
                    reached={milestone.unlock ? null : standing[milestone.measure]}
                    onPress={open}
                  />
                ))}
            </Grid>
          </Section>
        </Later>
      ))}
    </Screen>
  );
});

/** New ones keep their mark until the parent leaves, and losing it does not hold up the next tab. */
export default function MilestonesScreen({ navigation }) {
  const dispatch = useDispatch();
  const milestones = useDeferredValue(useSelector(selectMilestones));
  useFocusEffect(useCallback(() => () => dispatch(milestonesSeen()), [dispatch]));
  return <Collection milestones={milestones} navigation={navigation} />;
}
