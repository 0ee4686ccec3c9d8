import { describeMilestone } from "../../components/milestones/wording.js";
import { GOAL_CHOICES } from "../../data/limits.js";
import { MILESTONES } from "../../data/milestones.js";
import { CATEGORIES } from "../../data/scenes.js";
import i18n from "../../i18n/index.js";
import texts from "../../locales/en/app.json";
import { ageOn } from "../../rules/age.js";
import { addDays, partOfDay } from "../../rules/days.js";
import { trends } from "../../rules/trends.js";
import { argumentsOf, membersOf, textsReturnedIn } from "./keys.js";

const AGES = Array.from({ length: 800 }, (_, days) =>
  ageOn(addDays("2027-01-07", days), "2027-01-07"),
);
const MEASURES = MILESTONES.map(({ measure }) => measure);
const STAGES = textsReturnedIn("components/home/GoalProgress.js");
const READING = "screens/settings/ReadingScreen.js";
const PAGES = membersOf(READING, "PAGES");
const SECTIONS = PAGES.flatMap((page) =>
  membersOf(READING, page).map((section) => [page, section]),
);

// Each computed key, with whatever the code can put in place of its stars.
const FAMILIES = {
  "*.lead": PAGES,
  "*.sections.*.text": SECTIONS,
  "*.sections.*.title": SECTIONS,
  "*.title": PAGES,
  "age.*": AGES.map(({ unit }) => unit),
  "editor.*": ["minutes", "seconds"],
  "goal.hints.*": GOAL_CHOICES,
  "history.change.*": membersOf("components/history/TrendsSection.js", "CHANGES"),
  "history.figures.*": Object.keys(trends(new Map(), "2027-01-07", 7).current),
  "history.legend.*": membersOf("components/history/ChartLegend.js", "STROKES"),
  "home.caption.*": STAGES,
  "home.greeting.*": ["08:00", "14:00", "20:00"].map(partOfDay),
  "home.mood.*": STAGES,
  "milestones.earned.*": MEASURES,
  "milestones.families.*": membersOf("screens/milestones/MilestonesScreen.js", "FAMILIES"),
  "milestones.target.*": MEASURES,
  "problems.*": textsReturnedIn("rules/validation.js"),
  "scenes.about.*": CATEGORIES,
  "scenes.categories.*": CATEGORIES,
  "settings.rotations.*": membersOf("components/settings/PlaySettings.js", "ROTATIONS"),
  "settings.toggles.*": membersOf("components/settings/PlaySettings.js", "TOGGLES"),
  "tabs.*": membersOf("navigation/linking.js", "TABS"),
  "toasts.*": argumentsOf("showToast", 1),
};

const fill = (pattern, parts) =>
  [parts].flat().reduce((key, part) => key.replace("*", part), pattern);
const nested = [...JSON.stringify(texts).matchAll(/\$t\(([\w.]+)/g)].map(([, key]) => key);
const USED = new Set(
  [...argumentsOf("t", 0), ...nested].flatMap(
    (key) => FAMILIES[key]?.map((parts) => fill(key, parts)) ?? key,
  ),
);

const keysUnder = (branch) =>
  Object.entries(branch).flatMap(([name, value]) =>
    typeof value === "string" ? name : keysUnder(value).map((key) => `${name}.${key}`),
  );
const withoutPlural = (key) => key.replace(/_(zero|one|other)$/, "");

test("every key that the code uses resolves", () => {
  const resolves = (key) => i18n.exists(key, { count: 2, returnObjects: key === "animalWords" });
  // A key with a star in it is a computed one that FAMILIES does not list yet.
  expect([...USED].filter((key) => !resolves(key))).toEqual([]);
});

test("every text is used", () => {
  expect(keysUnder(texts).filter((key) => !USED.has(withoutPlural(key)))).toEqual([]);
});

test("a plural lacks its singular only where the count is never 1", () => {
  const plurals = keysUnder(texts)
    .filter((key) => key.endsWith("_other"))
    .map(withoutPlural);
  const anyCount = plurals.filter((key) => !/^(age|milestones\.earned)\./.test(key));
  expect(anyCount.filter((key) => !i18n.exists(key, { count: 1 }))).toEqual([]);
  expect(AGES.filter(({ unit, count }) => !i18n.exists(`age.${unit}`, { count }))).toEqual([]);
  expect(MILESTONES.map(describeMilestone).join()).not.toContain("milestones.");
});
