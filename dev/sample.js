import { SCENES } from "../data/scenes.js";
import { addDays, daysUpTo, momentOf } from "../rules/days.js";
import { measureProgress, newlyReached } from "../rules/milestones.js";
import { summariseDays } from "../rules/summaries.js";
import { between, chance, createRandom, pick } from "../scenes/kit/random.js";

const WEEKS = 6;
const HOURS = ["07", "10", "13", "15", "17"];
const DAYS_OFF = [12, 23, 24, 33];

function sampleSessions(days, everyHour, { clock, newId }) {
  const random = createRandom(11);
  const scene = () => SCENES[pick(random, SCENES.length)].id;
  return days.flatMap((localDate, index) => {
    const dayOff = DAYS_OFF.includes(days.length - 1 - index);
    const hours = HOURS.filter(
      (_, slot) => everyHour || (!dayOff && (slot < 2 || chance(random) < 0.55)),
    );
    return hours.map((hour) => {
      const { instant, offset } = momentOf(
        localDate,
        `${hour}:${10 + pick(random, 45)}`,
        clock.offsetAt,
      );
      const source = chance(random) < 0.12 ? "manual" : "timer";
      const length = (70 + (130 * index) / days.length) * between(random, 0.65, 1.35);
      const durationSec = source === "manual" ? Math.ceil(length / 60) * 60 : Math.round(length);
      const scenes =
        source === "manual" ? [] : chance(random) < 0.25 ? [scene(), scene()] : [scene()];
      return {
        id: newId(),
        startedAt: instant,
        endedAt: instant + durationSec * 1000,
        durationSec,
        sceneIds: [...new Set(scenes)].join(","),
        source,
        localDate,
        utcOffsetMin: offset,
      };
    });
  });
}

/** Unlocks as they would have come, judged at up to 200 points of the history. */
function sampleUnlocks(sessions, goalChanges) {
  const unlocks = [];
  const stride = Math.ceil(sessions.length / 200);
  for (let count = stride; count < sessions.length + stride; count += stride) {
    const sofar = sessions.slice(0, count);
    const ids = newlyReached(measureProgress(sofar, summariseDays(sofar, goalChanges)), unlocks);
    unlocks.push(
      ...ids.map((milestoneId) => ({ milestoneId, unlockedAt: sofar.at(-1).endedAt, seen: true })),
    );
  }
  return unlocks.with(-1, { ...unlocks.at(-1), seen: false });
}

function sampleTables(count, services) {
  const now = services.clock.now();
  const today = services.clock.dayOf(now);
  const days = daysUpTo(today, count ? Math.ceil(count / HOURS.length) + 1 : WEEKS * 7);
  const sessions = sampleSessions(days, count > 0, services)
    .filter(({ endedAt }) => endedAt < now)
    .slice(-count);
  const goalChanges = [
    { localDate: addDays(today, -WEEKS * 7), dailyGoalMin: 5 },
    { localDate: addDays(today, -15), dailyGoalMin: 10 },
  ];
  const switches = {
    keepScreenOn: true,
    soundOn: true,
    hapticsOn: true,
    motionOn: true,
    onboardingDone: true,
  };
  return {
    profile: [
      {
        id: services.newId(),
        name: "Mila",
        birthDate: addDays(today, -74),
        createdAt: sessions[0].startedAt,
      },
    ],
    settings: [
      {
        id: "singleton",
        dailyGoalMin: 10,
        rotationLock: "off",
        lastSceneId: "bubbles",
        ...switches,
      },
    ],
    favourites: ["bubbles", "animal-sounds", "northern-lights", "railway"].map(
      (sceneId, index) => ({ sceneId, addedAt: sessions[0].startedAt + index }),
    ),
    goalChanges,
    sessions,
    unlocks: sampleUnlocks(sessions, goalChanges),
  };
}

/**
 * `?sample` fills an empty database with six weeks of history, and `?sample=2000` with that many
 * sessions. Data that is already there is left alone.
 */
export async function addSampleIfAsked(services) {
  const asked = new URLSearchParams(location.search).get("sample");
  if (asked === null || (await services.database.load()).settings.length > 0) return;
  const tables = sampleTables(Math.max(0, parseInt(asked, 10) || 0), services);
  await services.database.write(
    Object.entries(tables).map(([table, put]) => ({ table, put, remove: [] })),
  );
}
