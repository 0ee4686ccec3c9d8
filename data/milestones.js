// The 26 milestones. `measure` names the figure of rules/milestones.js that must reach `threshold`.

const family = (kind, levels) =>
  Object.entries(levels).map(([threshold, title], level) => ({
    id: `${kind}-${threshold}`,
    title,
    kind,
    measure: kind,
    threshold: Number(threshold),
    level,
  }));

const special = (id, title, measure, threshold) => ({
  id,
  title,
  kind: "special",
  measure,
  threshold,
  level: 0,
});

export const MILESTONES = [
  ...family("sessions", {
    1: "First Session",
    10: "Little Sprout",
    25: "Growing Strong",
    50: "In Bud",
    100: "In Full Bloom",
    200: "Little Garden",
    365: "Mighty Oak",
  }),
  ...family("streak", {
    3: "3-Day Streak",
    7: "A Week of Sunshine",
    14: "Fortnight Glow",
    21: "Happy Habit",
    30: "Rainbow Month",
    60: "Endless Summer",
  }),
  ...family("totalMinutes", {
    15: "Lift-Off",
    30: "Up and Away",
    60: "First Hour",
    120: "Cloud Hopper",
    180: "High Flyer",
    300: "Rocket Tummy",
    600: "Over the Moon",
    900: "Planet Spotter",
    1200: "Shooting Star",
    1800: "Superstar",
  }),
  ...family("dayMinutes", { 30: "Half Hour Hero" }),
  special("explorer", "Explorer", "scenesUsed", 10),
  special("pro", "Tummy Time Pro", "goalDays", 7),
];

export const findMilestone = (id) => MILESTONES.find((milestone) => milestone.id === id);
